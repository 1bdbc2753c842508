import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { formatRelativeDate } from '@/domain/date-format';
import { formatReminderTime } from '@/domain/reminder-time';
import { buildReminders, REMINDER_DAY_COUNT } from '@/domain/reminders';
import { useAppState, useServices } from '@/hooks/use-app';

/** The first notification that `reminderTime` would give. */
export function NextReminderPreview({ reminderTime }: { reminderTime: string }): ReactElement {
  const now = useServices().clock.getLocalDateTime();
  const projects = [...useAppState((state) => state.projectsById).values()];
  const dayEndHour = useAppState((state) => state.settings.dayEndHour);
  const [reminder] = buildReminders({ projects, now, dayEndHour, reminderTime });

  if (!reminder) {
    const message = `No goal is due in the next ${REMINDER_DAY_COUNT} days. Reminders start when one is.`;
    return <Notice icon="bell" message={message} />;
  }
  const title = `${formatRelativeDate(reminder.date, now.date)} at ${formatReminderTime(reminderTime)}`;
  return <Notice icon="bell" title={title} message={reminder.body} />;
}
