import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { AmbiguousHistory, HistoryCsvOptions } from '@/domain/spreadsheet/history-types';

import { ImportLayout } from './ImportLayout';

interface QuestionStepProps {
  question: AmbiguousHistory;
  onAnswer: (answer: HistoryCsvOptions) => void;
  onBack: () => void;
}

export function QuestionStep({ question, onAnswer, onBack }: QuestionStepProps): ReactElement {
  return (
    <ImportLayout footer={<Button label="Back" variant="secondary" onPress={onBack} />}>
      <ScreenScrollView>
        <AppText role="heading" variant="title">
          {question.message}
        </AppText>
        <ListGroup footnote="You'll see a preview before anything changes.">
          {question.choices.map(({ label, detail, answer }, index) => (
            <ListRow key={index} label={label} description={detail} onPress={() => onAnswer(answer)} />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </ImportLayout>
  );
}
