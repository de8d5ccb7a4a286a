import { systemClock } from '@vtc/core/calendar/clock';
import type { Ports } from '../ports/ports';
import { nativeAlarms } from './native-alarms';
import { nativeContacts } from './native-contacts';
import { NativeDatePicker } from './native-date-picker';
import { nativeFilePicker } from './native-file-picker';
import { nativeImagePicker } from './native-image-picker';
import { NativePdfView } from './native-pdf-view';
import { nativePurchases } from './native-purchases';
import { nativePush } from './native-push';
import { nativeSecrets } from './native-secrets';
import { nativeSharing } from './native-sharing';
import { portablePorts } from './portable-ports';

export function nativePorts(serverUrl: string): Ports {
  return {
    ...portablePorts,
    serverUrl,
    fetch,
    clock: systemClock,
    secrets: nativeSecrets,
    sharing: nativeSharing,
    purchases: nativePurchases,
    push: nativePush,
    alarms: nativeAlarms,
    contacts: nativeContacts,
    filePicker: nativeFilePicker,
    imagePicker: nativeImagePicker,
    DatePicker: NativeDatePicker,
    PdfView: NativePdfView,
  };
}
