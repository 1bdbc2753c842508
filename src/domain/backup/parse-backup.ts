import { z } from 'zod';

import { ValidationError } from '../validation-error';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backup-format';
import { parseTables } from './parse-tables';
import { assertProjectsConsistent } from './project-consistency';

const NOT_A_BACKUP_MESSAGE = "This file isn't an Inkpace backup. Choose the file that Export backup made.";
const INVALID_VERSION_MESSAGE = `This backup's version isn't one that Inkpace knows. It reads version ${BACKUP_VERSION}.`;

function describeMissingPart(part: string): string {
  return `This backup's ${part} is missing or damaged.`;
}

function describeVersion({ input }: { input: unknown }): string {
  return typeof input === 'number' && input > BACKUP_VERSION
    ? `This backup is version ${input}, from a newer Inkpace. Update the app, then import it again.`
    : INVALID_VERSION_MESSAGE;
}

// Issues are reported in key order, so the format and the version take precedence over the tables.
const envelopeSchema = z.object(
  {
    format: z.literal(BACKUP_FORMAT, NOT_A_BACKUP_MESSAGE),
    version: z.literal(BACKUP_VERSION, { error: describeVersion }),
    exportedAt: z.iso.datetime(describeMissingPart('export date')),
    projects: z.array(z.unknown(), describeMissingPart('list of projects')),
    logs: z.array(z.unknown(), describeMissingPart('list of logs')),
    catchUpPlans: z.array(z.unknown(), describeMissingPart('list of catch-up plans')),
    snapshotStyles: z.array(z.unknown(), describeMissingPart('list of snapshot styles')),
    settings: z.looseObject({}, describeMissingPart('list of settings')),
  },
  NOT_A_BACKUP_MESSAGE,
);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ValidationError(
      "This file isn't valid JSON. It may be incomplete, or not a backup. Choose the file that Export backup made.",
    );
  }
}

/** Validates all of `text`. Throws `ValidationError` naming the first cause and its record. Drops unknown keys. */
export function parseBackup(text: string): Backup {
  const { data: envelope, error } = envelopeSchema.safeParse(parseJson(text));
  if (error) throw new ValidationError(error.issues[0]?.message);

  const data = parseTables(envelope);
  assertProjectsConsistent(data);
  return { exportedAt: envelope.exportedAt, data };
}
