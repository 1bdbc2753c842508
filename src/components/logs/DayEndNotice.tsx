import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { describeDayEnd } from '@/domain/day-end-text';
import { useAppState, useServices } from '@/hooks/use-app';

/** Between midnight and the day-end hour, names the date that "Today" stands for. */
export function DayEndNotice(): ReactElement | null {
  const { clock } = useServices();
  const dayEndHour = useAppState((state) => state.settings.dayEndHour);
  const message = describeDayEnd(clock.getLocalDateTime(), dayEndHour);
  return message === null ? null : <Notice icon="moon" message={message} />;
}
