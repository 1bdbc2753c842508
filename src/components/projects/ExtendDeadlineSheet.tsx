import { useMemo, useState, type ReactElement } from 'react';

import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { DailyGoalPreview } from '@/components/project-form/DailyGoalPreview';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { ErrorText } from '@/components/ui/ErrorText';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { formatLongDate } from '@/domain/date-format';
import { describeForecast, suggestDeadline } from '@/domain/forecast';
import { addDaysToDate, addMonthsToDate, getLaterDate } from '@/domain/local-date';
import { findProjectIssues } from '@/domain/project-edit';
import { getLatestDeadline } from '@/domain/project-schema';
import { useAppStore, useShowToast, useToday } from '@/hooks/use-app';
import { useSubmit } from '@/hooks/use-submit';
import { editProject } from '@/stores/project-actions';

interface ExtendDeadlineProps extends ProjectProps {
  onClose: () => void;
}

function ExtendDeadlineForm({ projectState, onClose }: ExtendDeadlineProps): ReactElement {
  const store = useAppStore();
  const showToast = useShowToast();
  const today = useToday();
  const { project } = projectState;
  const suggestedDeadline = useMemo(() => suggestDeadline({ ...projectState, today }), [projectState, today]);

  const baseDate = getLaterDate(project.deadline, today);
  const defaultPreset = { label: '2 weeks', date: addDaysToDate(baseDate, 14) };
  const presets = [
    ...(suggestedDeadline ? [{ label: 'At my pace', date: suggestedDeadline }] : []),
    { label: '1 week', date: addDaysToDate(baseDate, 7) },
    defaultPreset,
    { label: '1 month', date: addMonthsToDate(baseDate, 1) },
  ];
  const [deadline, setDeadline] = useState(suggestedDeadline ?? defaultPreset.date);
  const selectedPreset = presets.find(({ date }) => date === deadline);
  const fields = { ...project, deadline };
  const [issue] = findProjectIssues(fields, projectState, today);

  const { submit, errorMessage } = useSubmit(
    async () => {
      await editProject(store, project.id, { deadline });
      onClose();
      showToast({ message: `Deadline moved to ${formatLongDate(deadline, today)}` });
    },
    { isSingleUse: true },
  );

  return (
    <SheetContent
      title="Extend deadline"
      footer={
        <>
          <ErrorText message={errorMessage} isCentered />
          <Button label="Save deadline" isDisabled={issue !== undefined} onPress={submit} />
        </>
      }
    >
      {suggestedDeadline && <AppText color="textMuted">{describeForecast(suggestedDeadline, today)}</AppText>}
      <ChipGroup label="Extend by">
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => setDeadline(preset.date)}
          />
        ))}
      </ChipGroup>
      <DateField
        label="New deadline"
        icon="flag"
        value={deadline}
        minDate={addDaysToDate(baseDate, 1)}
        maxDate={getLatestDeadline(project.startDate)}
        error={issue?.message}
        onSelect={setDeadline}
      />
      <DailyGoalPreview fields={issue ? null : fields} storedState={projectState} />
    </SheetContent>
  );
}

export function ExtendDeadlineSheet({
  isOpen,
  ...formProps
}: ExtendDeadlineProps & { isOpen: boolean }): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose}>
      <ExtendDeadlineForm {...formProps} />
    </Sheet>
  );
}
