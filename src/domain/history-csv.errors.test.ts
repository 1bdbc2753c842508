import { parseLines } from '../../test/support/parse-csv-lines';
import { parseHistoryCsv } from './history-csv';

describe('unreadable rows', () => {
  it('reports physical line numbers after quoted line breaks and empty rows', () => {
    const lines = [
      'Title',
      '',
      'Date,Daily words,Note',
      '2026-03-09,5,"a\r\nb\nc"',
      ',,',
      '2026-02-30,5,',
      '2026-03-10,1.5,',
      ',7,',
    ];
    expect(parseLines(lines).invalidRows).toEqual([
      { lineNumber: 8, message: "“2026-02-30” isn't a date with a day, month and year." },
      { lineNumber: 9, message: "“1.5” isn't a whole number of words." },
      { lineNumber: 10, message: 'The date is missing.' },
    ]);
  });

  it.each([
    ['Date,Daily words', '2026-03-09,1,200', /could be one number or two/],
    ['Date,Daily words,Note', '2026-03-09,1,200', /could be one number or two/],
    ['Date,Daily words', '2026-03-09,10000001', /more than 10,000,000 words/],
    ['Date,Total', '2026-03-09,-5', /can't be below 0/],
    ['Date,Daily words', '2026-03-21,5', /in the future/],
    ['Date,Daily words', '2025-12-31,5', /can't start before 1 January 2026/],
  ])('under %s, reports %s', (header, line, message) => {
    expect(parseLines([header, line], { today: '2026-03-20', earliestDate: '2026-01-01' })).toMatchObject({
      rows: [],
      invalidRows: [{ lineNumber: 2, message: expect.stringMatching(message) }],
    });
  });

  it('reports a running total of 0 and continues from the previous total', () => {
    expect(parseLines(['Date,Total', '2026-03-09,900', '2026-03-10,0', '2026-03-11,1000'])).toMatchObject({
      rows: [{ delta: 900 }, { delta: 100 }],
      invalidRows: [{ lineNumber: 3 }],
    });
  });

  it('reports an unreadable first row of a table without a header', () => {
    expect(parseLines(['2026-13-45,5', '2026-03-09,9', '2026-03-10,2']).invalidRows).toMatchObject([
      { lineNumber: 1 },
    ]);
  });
});

describe('invalid text', () => {
  it.each([
    ['', /no rows/],
    ['Date,Words', /no rows/],
    ['Day,Words\n1,500\n2,700', /No column of dates/],
    ['Date,Mood\n2026-03-09,calm', /No column of word counts/],
    ['D\0a\0t\0e\0', /CSV UTF-8/],
    [','.repeat(200_000), /Line 1 is too long/],
  ])('rejects case %#', (text, message) => {
    expect(parseHistoryCsv(text)).toEqual({ status: 'invalid', message: expect.stringMatching(message) });
  });
});
