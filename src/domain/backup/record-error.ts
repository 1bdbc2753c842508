import { z } from 'zod';

import { formatNumber } from '../number-format';
import { ValidationError } from '../validation-error';
import type { FieldText } from './record-schemas';

const MAX_QUOTED_LENGTH = 40;

const objectSchema = z.record(z.string(), z.unknown());

/** Quotes text from the file, which can have any length. */
function quoteText(text: string): string {
  // A code point has at most two code units, so this slice holds one more code point than the limit.
  const characters = Array.from(text.slice(0, 2 * (MAX_QUOTED_LENGTH + 1)));
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}

/** Formats "Log 1,204 (“The Salt Orchard”)". The number is the 1-based position in the file's array. */
export function formatRecordName(noun: string, index: number, projectTitle?: string): string {
  const name = `${noun} ${formatNumber(index + 1)}`;
  return projectTitle?.trim() ? `${name} (${quoteText(projectTitle)})` : name;
}

export function createRecordError(recordName: string, cause: string): ValidationError {
  return new ValidationError(`${recordName}: ${cause}`);
}

/** Returns the value of `field` in an unvalidated record, or undefined if `record` is not an object. */
export function readField(record: unknown, field: string): unknown {
  return objectSchema.safeParse(record).data?.[field];
}

function describeValue(value: unknown): string {
  if (typeof value === 'string') return ` The file has ${quoteText(value)}.`;
  return typeof value === 'number' ? ` The file has ${value}.` : '';
}

/** Describes the first issue of `error`, which a schema with `fieldTexts` reported for `record`. */
export function describeSchemaError(
  error: z.ZodError,
  record: unknown,
  fieldTexts: Partial<Record<string, FieldText>>,
): string {
  const field = error.issues[0]?.path[0];
  const fieldText = typeof field === 'string' ? fieldTexts[field] : undefined;
  if (!fieldText) return 'Its details are missing.';

  const [label, requirement] = fieldText;
  const value = readField(record, String(field));
  if (value === undefined) return `The ${label} is missing.`;
  return `The ${label} must be ${requirement}.${describeValue(value)}`;
}
