import type { ReactElement } from 'react';

import { DateField } from '@/components/ui/DateField';
import { TextField } from '@/components/ui/TextField';
import { MAX_DATE, MAX_SPAN_YEARS, MIN_DATE } from '@/domain/limits';
import { addDaysToDate, addMonthsToDate, clampDate } from '@/domain/local-date';
import { getFormDeadline, getFormLengthText } from '@/domain/project-form';
import { getLatestDeadline } from '@/domain/project-schema';
import { useToday } from '@/hooks/use-app';

import { FieldPair } from './FieldPair';
import type { FormSectionProps } from './form-section';

export function SpanFields({ values, errors, onChange }: FormSectionProps): ReactElement {
  const today = useToday();
  const maxMonthCount = MAX_SPAN_YEARS * 12;
  return (
    <>
      <FieldPair>
        <DateField
          label="Start"
          icon="calendar"
          value={values.startDate}
          minDate={clampDate(addMonthsToDate(today, -maxMonthCount), MIN_DATE, MAX_DATE)}
          maxDate={clampDate(addMonthsToDate(today, maxMonthCount), MIN_DATE, MAX_DATE)}
          error={errors.startDate}
          onSelect={(startDate) => onChange({ startDate })}
        />
        <DateField
          label="Deadline"
          icon="flag"
          value={getFormDeadline(values)}
          minDate={addDaysToDate(today, 1)}
          maxDate={getLatestDeadline(values.startDate)}
          error={errors.deadline}
          onSelect={(deadline) => onChange({ spanEnd: { kind: 'deadline', deadline } })}
        />
      </FieldPair>
      <TextField
        label="Length"
        hint="counting the first and last day"
        placeholder="e.g. 90"
        suffix="days"
        inputMode="numeric"
        value={getFormLengthText(values)}
        error={errors.length}
        onChangeText={(lengthText) => onChange({ spanEnd: { kind: 'length', lengthText } })}
      />
    </>
  );
}
