import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorText } from '@/components/ui/ErrorText';
import { SheetContent } from '@/components/ui/SheetContent';
import { useSubmit } from '@/hooks/use-submit';

import { NextReminderPreview } from './NextReminderPreview';
import { TimePicker } from './TimePicker';

const DEFAULT_REMINDER_TIME = '19:00';

interface ReminderFormProps {
  /** Null while the reminder is off. */
  storedTime: string | null;
  onSave: (reminderTime: string | null) => Promise<void>;
  onClose: () => void;
}

export function ReminderForm({ storedTime, onSave, onClose }: ReminderFormProps): ReactElement {
  const [time, setTime] = useState(storedTime ?? DEFAULT_REMINDER_TIME);
  // Kept from the opening, so that the buttons do not change while the sheet closes.
  const [wasEnabled] = useState(storedTime !== null);
  const { submit, errorMessage } = useSubmit(
    async (reminderTime: string | null) => {
      await onSave(reminderTime);
      onClose();
    },
    { isSingleUse: true },
  );

  return (
    <SheetContent
      title="Daily reminder"
      footer={
        <>
          <ErrorText message={errorMessage} isCentered />
          <ButtonRow>
            {wasEnabled && <Button label="Turn off" variant="secondary" onPress={() => submit(null)} />}
            <Button label={wasEnabled ? 'Save time' : 'Turn on reminder'} onPress={() => submit(time)} />
          </ButtonRow>
        </>
      }
    >
      <AppText color="textMuted">Your goal, once a day. It skips days off and goals you have met.</AppText>
      {/* The preview's height varies with the time. Above the picker, it does not move the buttons. */}
      <NextReminderPreview reminderTime={time} />
      <TimePicker value={time} onChange={setTime} />
    </SheetContent>
  );
}
