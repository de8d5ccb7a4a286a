import { DeviceToken } from '../../notifications/notification';
import { Done, type Routes } from '../route';

export const notificationRoutes = {
  registerDeviceToken: {
    method: 'PUT',
    path: '/v1/device-tokens',
    summary: 'Send the driver’s notifications to this phone, and no other account’s.',
    body: DeviceToken,
    answer: Done,
  },
  removeDeviceToken: {
    method: 'POST',
    path: '/v1/device-tokens/remove',
    summary: 'Stop notifying a phone that has signed out. Only that phone knows its token.',
    access: 'public',
    body: DeviceToken,
    answer: Done,
  },
} as const satisfies Routes;

export const notificationProblems = {};
