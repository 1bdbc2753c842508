import fc from 'fast-check';

import { buildLog, buildProject } from '../../../test/support/builders';
import type { Project, WordLog } from '../entities';
import { parseHistoryCsv } from '../history-csv';
import { addDaysToDate } from '../local-date';

import { serializeHistoryCsv } from './history-export';
import { runTask } from './incremental-task';

function serializeProjects(...projects: [Partial<Project>, WordLog[]][]) {
  return runTask(
    serializeHistoryCsv(
      projects.map(([fields, logs]) => ({ project: buildProject(fields), logs, catchUpPlans: [] })),
    ),
  );
}

it('writes a byte order mark, CRLF lines in date order and totals that include startingWords', () => {
  const logs = [buildLog('2027-01-05', -40, { note: 'Cut "it", all' }), buildLog('2027-01-04', 1200)];
  expect(serializeProjects([{ title: 'Tides', startingWords: 500 }, logs])).toBe(
    '\uFEFFProject,Date,Words,Running total,Note\r\n' +
      '"Tides",2027-01-04,1200,1700,\r\n' +
      '"Tides",2027-01-05,-40,1660,"Cut ""it"", all"\r\n',
  );
});

it.each(['=1+1', '+1', '-1', '@A1', '=A1\nB', "'=1"])(
  'prefixes the title and note %j with an apostrophe',
  (text) => {
    expect(serializeProjects([{ title: text }, [buildLog('2027-01-04', 5, { note: text })]])).toContain(
      `"'${text}",2027-01-04,5,5,"'${text}"`,
    );
  },
);

it('keeps projects with the same title apart', () => {
  const text = serializeProjects(
    [{ title: 'Tides' }, [buildLog('2027-01-04', 5)]],
    [{ title: 'Tides' }, [buildLog('2027-01-04', 7)]],
  );
  expect(parseHistoryCsv(text, { projectTitle: 'Tides (2)' })).toMatchObject({ rows: [{ delta: 7 }] });
});

it('imports back to the same logs', () => {
  const fragments = [...'=+-@\'",;|\t\n aé🖋', '123', 'Total', 'Date', '2027-01-04'];
  const textArbitrary = fc
    .array(fc.constantFrom(...fragments), { maxLength: 6 })
    .map((parts) => parts.join('').trim());
  const rowArbitrary = fc.record({
    date: fc.nat(20).map((dayCount) => addDaysToDate('2027-01-04', dayCount)),
    delta: fc.oneof(fc.integer({ min: -999, max: 999 }), fc.integer({ min: -1e7, max: 1e7 })).filter(Boolean),
    note: textArbitrary.map((note) => note || null),
  });

  fc.assert(
    fc.property(textArbitrary.filter(Boolean), fc.array(rowArbitrary, { minLength: 1 }), (title, rows) => {
      const text = serializeProjects(
        [{ title }, rows.map(({ date, delta, note }) => buildLog(date, delta, { note }))],
        [{ title: 'Other project' }, [buildLog('2027-01-04', 5)]],
      );
      expect(parseHistoryCsv(text, { projectTitle: title })).toMatchObject({
        rows: [...rows].sort((first, second) => first.date.localeCompare(second.date)),
        invalidRows: [],
      });
    }),
    { seed: 6, numRuns: 500 },
  );
});
