import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import { dayAt } from '@vtc/core/calendar/time-zone';
import type { Profile } from '@vtc/core/profile/profile';
import { createContext, useMemo } from 'react';
import { useNow } from '../../data/use-now';
import { useProvided } from '../../session/contexts';

export const ProfileContext = createContext<Profile | null>(null);

/** Every screen past onboarding has it. */
export const useProfile = (): Profile => useProvided(ProfileContext);

export function useToday(): CalendarDay {
  const now = useNow();
  const { timeZone } = useProfile();
  return useMemo(() => dayAt(now, timeZone), [now, timeZone]);
}
