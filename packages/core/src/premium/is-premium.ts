import type { Instant } from '../calendar/instant';

export function isPremium(driver: { premiumUntil: Instant | null }, now: Instant): boolean {
  return driver.premiumUntil !== null && now < driver.premiumUntil;
}
