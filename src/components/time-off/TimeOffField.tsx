import type { ReactElement } from 'react';

import type { FormSectionProps } from '@/components/project-form/form-section';
import { Field } from '@/components/ui/Field';
import { getFormDeadline } from '@/domain/project-form';
import { getLatestDeadline } from '@/domain/project-schema';

import { TimeOffEditor } from './TimeOffEditor';

/** The time off section of the project form. */
export function TimeOffField({ values, errors, onChange }: FormSectionProps): ReactElement {
  const { startDate, timeOff } = values;
  const deadline = getFormDeadline(values);
  return (
    <Field label="Time off" hint="holidays and other breaks">
      <TimeOffEditor
        timeOff={timeOff}
        minDate={startDate}
        maxDate={deadline !== null && deadline > startDate ? deadline : getLatestDeadline(startDate)}
        error={errors.timeOff}
        onChange={(newTimeOff) => onChange({ timeOff: newTimeOff })}
      />
    </Field>
  );
}
