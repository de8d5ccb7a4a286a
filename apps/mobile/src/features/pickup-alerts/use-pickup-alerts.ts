export function usePickupAlerts(): void {}
