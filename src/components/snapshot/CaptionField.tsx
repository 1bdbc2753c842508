import { useState, type ReactElement } from 'react';

import { TextField } from '@/components/ui/TextField';
import { countCharacters, MAX_CAPTION_LENGTH } from '@/domain/limits';
import { formatNumber } from '@/domain/number-format';
import { applyCaption } from '@/domain/snapshot/style';

import type { StyleEditor } from './use-snapshot-style';

/** Has no `maxLength`, which counts UTF-16 units and can split an emoji. Excess text stays in the field. */
export function CaptionField({ style, updateStyle }: StyleEditor): ReactElement {
  const [draft, setDraft] = useState<string | null>(null);
  const text = draft ?? style.caption ?? '';
  const characterCount = countCharacters(text);
  return (
    <TextField
      label="Caption"
      isLabelHidden
      placeholder="Add a caption"
      returnKeyType="done"
      value={text}
      suffix={`${formatNumber(characterCount)}/${MAX_CAPTION_LENGTH}`}
      error={
        characterCount > MAX_CAPTION_LENGTH
          ? `Only the first ${MAX_CAPTION_LENGTH} characters are kept.`
          : null
      }
      onChangeText={(changedText) => {
        setDraft(changedText);
        updateStyle((currentStyle) => applyCaption(currentStyle, changedText));
      }}
    />
  );
}
