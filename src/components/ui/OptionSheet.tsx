import type { ReactElement } from 'react';

import { useSubmit } from '@/hooks/use-submit';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { LabeledOption } from './SegmentedControl';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';

interface OptionListProps<Value> {
  title: string;
  description?: string;
  options: readonly LabeledOption<Value>[];
  value: Value;
  /** The sheet closes when the promise resolves, and shows an error when it rejects. */
  onSelect: (value: Value) => Promise<void> | void;
  onClose: () => void;
}

function OptionList<Value>({
  title,
  description,
  options,
  value,
  onSelect,
  onClose,
}: OptionListProps<Value>): ReactElement {
  const { submit, errorMessage } = useSubmit(
    async (selectedValue: Value) => {
      await onSelect(selectedValue);
      onClose();
    },
    { isSingleUse: true },
  );
  return (
    <SheetContent title={title} footer={errorMessage && <ErrorText message={errorMessage} isCentered />}>
      {description !== undefined && <AppText color="textMuted">{description}</AppText>}
      <ListGroup role="radiogroup">
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => submit(option.value)}
          />
        ))}
      </ListGroup>
    </SheetContent>
  );
}

/** A sheet that selects one of `options`. */
export function OptionSheet<Value>({
  isOpen,
  ...listProps
}: OptionListProps<Value> & { isOpen: boolean }): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={listProps.onClose}>
      <OptionList {...listProps} />
    </Sheet>
  );
}
