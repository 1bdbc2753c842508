import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { formatReminderTime } from '@/domain/reminder-time';

import { PermissionNotice } from './PermissionNotice';
import { ReminderForm } from './ReminderForm';
import { useReminderSetting } from './use-reminder-setting';

/** The Settings row of the daily reminder, with a notice under it while the system blocks notifications. */
export function ReminderRow(): ReactElement {
  const { reminderTime, permission, saveReminderTime } = useReminderSetting();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  const isBlocked = reminderTime !== null && permission !== null && permission !== 'granted';
  const timeText = reminderTime === null ? 'Off' : formatReminderTime(reminderTime);
  return (
    <>
      <ListRow
        icon="bell"
        label="Daily reminder"
        value={isBlocked ? 'Paused' : timeText}
        onPress={() => setIsSheetOpen(true)}
      />
      {isBlocked && (
        <PermissionNotice
          timeText={timeText}
          isRequestable={permission === 'requestable'}
          onRequest={() => saveReminderTime(reminderTime)}
        />
      )}
      <Sheet isOpen={isSheetOpen} onClose={closeSheet}>
        <ReminderForm storedTime={reminderTime} onSave={saveReminderTime} onClose={closeSheet} />
      </Sheet>
    </>
  );
}
