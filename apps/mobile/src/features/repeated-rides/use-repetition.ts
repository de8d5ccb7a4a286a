import { shiftDay, weekdayOf } from '@vtc/core/calendar/calendar-day';
import { laterOf } from '@vtc/core/calendar/earlier-and-later';
import type { Instant } from '@vtc/core/calendar/instant';
import { dayAt } from '@vtc/core/calendar/time-zone';
import { duplicateOf } from '@vtc/core/orders/copy-ride';
import type { BookingOrder } from '@vtc/core/orders/order';
import { planRepeats, Repetition } from '@vtc/core/repeated-rides/plan-repeats';
import { countOf } from '@vtc/core/text/count-of';
import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import type { Action } from '../../data/use-action';
import { useNow } from '../../data/use-now';
import { useSave } from '../../data/use-save';
import { useCheckedForm } from '../../forms/use-draft-form';
import { openTab } from '../../navigation/navigate';
import { usePorts } from '../../session/contexts';
import { useToast } from '../../ui/toast';
import { createOrderCommand } from '../orders/commands';
import { useProfile } from '../profile/use-profile';
import { useClientAgenda } from './use-client-agenda';

export interface RepetitionForm {
  control: Control<z.input<typeof Repetition>, unknown, Repetition>;
  /** Undefined until the client's rides have been read. */
  plan: ReturnType<typeof planRepeats> | undefined;
}

export function useRepetition(order: BookingOrder): RepetitionForm {
  const { timeZone } = useProfile();
  const now = useNow();
  const start = dayAt(laterOf(order.scheduledAt, now), timeZone);
  const { control } = useCheckedForm(Repetition, {
    weekdays: [weekdayOf(dayAt(order.scheduledAt, timeZone))],
    until: shiftDay(start, { months: 1 }),
    rebooksCancelled: false,
  });
  const repetition = Repetition.safeParse(useWatch({ control })).data;
  const agenda = useClientAgenda(order.clientId);
  return { control, plan: repetition && agenda && planRepeats(order, repetition, agenda) };
}

/** Books the same ride at each of the times: all of them, or none. */
export function useBookRepeats(order: BookingOrder): Action<Instant[]> {
  const { clock, newId } = usePorts();
  const toast = useToast();
  return useSave(
    (save, times: Instant[]) => {
      const copy = { ...duplicateOf(order), bookedAt: clock.now() };
      const requests = times.map((scheduledAt) => ({
        body: { ...copy, id: newId(), scheduledAt },
      }));
      return save(createOrderCommand, ...requests);
    },
    {
      onDone(_, times) {
        toast(countOf(times.length, 'course créée', 'courses créées'));
      },
      navigateOnDone: () => openTab('Orders', { filter: 'upcoming' }),
    },
  );
}
