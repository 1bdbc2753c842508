import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup, SectionHeading } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl, type LabeledOption } from '@/components/ui/SegmentedControl';
import { formatLongDate } from '@/domain/date-format';
import type { Project } from '@/domain/entities';
import { formatCount, formatNumber } from '@/domain/number-format';
import type { CountMode, ParsedHistory } from '@/domain/spreadsheet/history-types';
import type { ImportChoices, ImportPlan } from '@/domain/spreadsheet/import-plan';
import { useToday } from '@/hooks/use-app';
import { SPACING } from '@/theme';

interface ImportChoiceGroupsProps {
  project: Project;
  history: ParsedHistory;
  plan: ImportPlan;
  choices: ImportChoices;
  onChangeChoices: (choices: ImportChoices) => void;
  onChangeCountMode: (countMode: CountMode) => void;
}

const COUNT_MODE_OPTIONS: readonly LabeledOption<CountMode>[] = [
  { value: 'delta', label: 'Daily counts' },
  { value: 'total', label: 'Running totals' },
];

/** The decisions that apply to this import; each group appears only if it affects a row. */
export function ImportChoiceGroups({
  project,
  history,
  plan,
  choices,
  onChangeChoices,
  onChangeCountMode,
}: ImportChoiceGroupsProps): ReactElement {
  const today = useToday();
  const { sameDay: sameDayCount, beforeStart: beforeStartCount } = plan.rowCounts;
  const earlyRow = plan.rows.find(({ status }) => status === 'beforeStart');
  const renderChoice = (
    name: keyof ImportChoices,
    value: boolean,
    label: string,
    description?: string,
  ): ReactElement => (
    <ListRow
      label={label}
      description={description}
      isSelected={choices[name] === value}
      onPress={() => onChangeChoices({ ...choices, [name]: value })}
    />
  );

  return (
    <>
      {plan.asksAboutStartingWords && (
        <ListGroup
          role="radiogroup"
          title={`Part of the ${formatNumber(project.startingWords)} already written?`}
          footnote={choices.isPartOfStartingWords === null ? 'Choose one before you import.' : undefined}
        >
          {renderChoice(
            'isPartOfStartingWords',
            true,
            'Yes, it includes them',
            choices.isPartOfStartingWords
              ? `“Already written” becomes ${formatNumber(plan.startingWords)}`
              : '“Already written” drops by their sum',
          )}
          {renderChoice(
            'isPartOfStartingWords',
            false,
            'No, they came after',
            '“Already written” stays as it is',
          )}
        </ListGroup>
      )}
      {earlyRow && (
        <ListGroup role="radiogroup" title={`${formatCount(beforeStartCount, 'row')} before the start date`}>
          {renderChoice('movesStartDate', true, `Move the start to ${formatLongDate(earlyRow.date, today)}`)}
          {renderChoice(
            'movesStartDate',
            false,
            `Keep ${formatLongDate(project.startDate, today)}`,
            'Earlier rows are left out',
          )}
        </ListGroup>
      )}
      {sameDayCount > 0 && (
        <ListGroup role="radiogroup" title={`${formatCount(sameDayCount, 'row')} on days you've logged`}>
          {renderChoice('includesSameDayRows', false, 'Leave out', 'These may be the same words')}
          {renderChoice('includesSameDayRows', true, 'Include', "Added to that day's other logs")}
        </ListGroup>
      )}
      {history.canSwitchCountMode && (
        <View style={styles.section}>
          <SectionHeading title="The numbers are" />
          <SegmentedControl
            label="The numbers are"
            options={COUNT_MODE_OPTIONS}
            value={history.countMode}
            onChange={(countMode) => countMode !== history.countMode && onChangeCountMode(countMode)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
