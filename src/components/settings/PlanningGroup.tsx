import type { ReactElement } from 'react';

import { ReminderRow } from '@/components/reminders/ReminderRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { formatClockTime, formatWeekdayName } from '@/domain/date-format';
import { MAX_CATCH_UP_DAYS, MAX_DAY_END_HOUR, MIN_CATCH_UP_DAYS } from '@/domain/limits';
import { ISO_WEEKDAYS } from '@/domain/local-date';
import { formatCount } from '@/domain/number-format';

import { SettingRow } from './SettingRow';

function listIntegers(minValue: number, maxValue: number): number[] {
  return Array.from({ length: maxValue - minValue + 1 }, (_, index) => minValue + index);
}

const WEEK_START_OPTIONS = ISO_WEEKDAYS.map((value) => ({ value, label: formatWeekdayName(value) }));
const CATCH_UP_OPTIONS = listIntegers(MIN_CATCH_UP_DAYS, MAX_CATCH_UP_DAYS).map((value) => ({
  value,
  label: formatCount(value, 'day'),
}));
const DAY_END_OPTIONS = listIntegers(0, MAX_DAY_END_HOUR).map((value) => ({
  value,
  label: value === 0 ? 'Midnight' : formatClockTime(value),
}));

export function PlanningGroup(): ReactElement {
  return (
    <ListGroup title="Planning">
      <SettingRow
        name="weekStart"
        icon="calendarDays"
        label="Week starts on"
        description="The first day of the week in calendars and in History."
        options={WEEK_START_OPTIONS}
      />
      <SettingRow
        name="defaultCatchUpDays"
        icon="trendingUp"
        label="Catch-up window"
        description="How many writing days Catch up suggests at first."
        options={CATCH_UP_OPTIONS}
      />
      <SettingRow
        name="dayEndHour"
        icon="moon"
        label="My day ends at"
        description="Words you log after midnight and before this hour count for the day before. Saved logs keep their dates."
        options={DAY_END_OPTIONS}
      />
      <ReminderRow />
    </ListGroup>
  );
}
