import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function CalendarFeedScreen(): ReactNode {
  return <Screen title="CalendarFeed">{null}</Screen>;
}
