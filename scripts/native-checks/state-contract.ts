import assert from 'node:assert/strict';

import { buildWidgetState } from '@/domain/widget-state';

import { buildProject } from '../../test/support/builders';

/** `integer` is a number that must never have a fractional part. */
export type JsonType = 'string' | 'integer' | 'number' | 'boolean' | 'array';

/** Both fractions are non-integers here, so that decoding one as an integer fails the check. */
const SAMPLE_STATE = buildWidgetState({
  project: buildProject({ startingWords: 1_234 }),
  logs: [],
  catchUpPlans: [],
  today: '2027-01-10',
  dayEndHour: 0,
  updatedAt: '2027-01-10T12:00:00.000Z',
});

const SAMPLES = { state: SAMPLE_STATE, entry: { ...SAMPLE_STATE.timelineEntries[0] } };

function getJsonType(value: unknown): string {
  if (Array.isArray(value)) return 'array';
  return Number.isInteger(value) ? 'integer' : typeof value;
}

/** Asserts that the app writes each `[key, nativeType]` of `fields`, with the JSON type that `jsonTypes` gives. */
export function assertFieldsAreWritten(
  objectName: keyof typeof SAMPLES,
  fields: readonly (readonly [string, string])[],
  jsonTypes: Readonly<Record<string, JsonType>>,
): void {
  const valuesByKey = new Map<string, unknown>(Object.entries(SAMPLES[objectName]));
  for (const [key, nativeType] of fields) {
    assert.ok(valuesByKey.has(key), `The app does not write ${objectName}.${key}`);
    assert.equal(
      getJsonType(valuesByKey.get(key)),
      jsonTypes[nativeType],
      `${objectName}.${key} is read as ${nativeType}`,
    );
  }
}
