import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../data/use-local-query';
import { useNow } from '../../data/use-now';
import { useProfile } from '../profile/use-profile';
import { type Agenda, readAgenda } from './read-agenda';

export function useAgenda(): UseQueryResult<Agenda> {
  const now = useNow();
  const { timeZone } = useProfile();
  return useLocalQuery(['agenda', now, timeZone], (db) => readAgenda(db, now, timeZone));
}
