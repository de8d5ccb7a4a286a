import { PickupAlertsScreen } from './pickup-alerts-screen';

export const pickupAlertScreens = { PickupAlerts: PickupAlertsScreen };
