import { parseHistoryCsv, parseHistoryCsvIncrementally } from './history-csv';
import type { HistoryCsvOptions } from './spreadsheet/history-types';

function parseLines(lines: string[], options?: HistoryCsvOptions) {
  const result = parseHistoryCsv(lines.join('\n'), options);
  if (result.status !== 'parsed') throw new Error(`Expected status "parsed", got ${JSON.stringify(result)}`);
  return result;
}

function parseDeltas(lines: string[], options?: HistoryCsvOptions) {
  return parseLines(lines, options).rows.map(({ date, delta }) => [date, delta]);
}

function parseQuestion(lines: string[]) {
  const result = parseHistoryCsv(lines.join('\n'));
  if (result.status !== 'ambiguous') throw new Error(`Expected status "ambiguous", got "${result.status}"`);
  return result;
}

const EXPECTED_DELTAS = [
  ['2026-03-09', 1200],
  ['2026-03-10', 2300],
  ['2026-03-14', -50],
];

describe('equivalent forms of one history', () => {
  it.each(
    Object.entries({
      commas: 'Date,Words\n2026-03-09,1200\n2026-03-10,2300\n2026-03-14,-50',
      'tabs and CRLF': 'Date\tWords\r\n2026-03-09\t1,200\r\n2026-03-10\t2,300\r\n2026-03-14\t-50\r\n',
      'semicolons and CR': '\uFEFFDATE;WORDS\r09.03.2026;1.200\r10.03.2026;2.300\r14.03.2026;-50',
      'a Markdown table': '|Date|Words|\n|---|---|\n|2026-03-09|1200|\n|2026-03-10|2300|\n|2026-03-14|-50|',
      'no header': '3/9/2026,1200\n3/10/2026,2300\n3/14/2026,-50',
      'reversed rows and columns': 'Words,Date\n-50,2026-03-14\n2300,2026-03-10\n1200,2026-03-09',
      'a title, metadata, empty rows and a total':
        'Draft two, at last\nStart date;2026-03-01;Goal;9000\n;\nDay;Words written\n9 Mar 2026;1200\n\n10 Mar 2026;2300\n14 Mar 2026;-50\nTotal;3450',
      'a summary beside the header':
        'Date,Total,,Goal,9000\n2026-03-09,1200,,Left,5550\n2026-03-10,3500\n2026-03-14,3450',
      'commas with spaces and grouped counts':
        'Date, Words\n2026-03-09, 1,200\n2026-03-10, "2,300"\n2026-03-14, -50',
      'a typed list': 'Draft two\nMarch 9, 2026 - 1,200 words\n10 Mar 2026: 2300\n14/3/2026 -50',
      'a typed list with a header': 'Date, Total\nMar 9, 2026, 1200\nMar 10, 2026, 3500\nMar 14, 2026, 3450',
      'a repeated header': 'Date,Words\n2026-03-09,1200\nDate,Words\n2026-03-10,2300\n2026-03-14,-50',
      'goal and day-number columns':
        'Day,Date,Word goal,Words,Total words\n1,2026-03-09,900,1200,1200\n2,2026-03-10,900,2300,3500\n6,2026-03-14,900,-50,3450',
      'running totals with an empty cell':
        'Date,Total so far\n2026-03-09,"1,200"\n2026-03-10,"3,500"\n2026-03-11,\n2026-03-14,"3,450"',
      'a NaNoWriMo table':
        'Date\tCount\tActions\nMar 14, 2026\t-50 words\t\nMar 10, 2026\t2300 words\t\nMar 9, 2026\t1200 words\t',
      'a novelWriter export':
        '"Date","Length (sec)","Words Changed","Novel Words","Note Words","Idle Time (sec)"\n"2026-03-09 07:00:00",900,1200,1200,0,5\n"2026-03-10 07:00:00",900,2400,3500,100,5\n"2026-03-14 07:00:00",900,-50,3450,100,5',
    }),
  )('reads %s', (_form, text) => {
    expect(parseLines([text]).invalidRows).toEqual([]);
    expect(parseDeltas([text])).toEqual(EXPECTED_DELTAS);
  });
});

describe('a TrackBear export', () => {
  const lines = [
    'id,project_id,project_title,date,measure,count,note,created_at',
    '1,4,Tides,2026-03-09,word,200,,2026-03-09T09:00:00.000Z',
    '2,4,Tides,2026-03-09,time,30,,2026-03-09T10:00:00.000Z',
    '3,4,Tides,2026-03-09,word,350,Late,2026-03-10T02:00:00.000Z',
  ];
  const otherProjectLine = '4,5,Moss,2026-03-11,word,80,,2026-03-11T09:00:00.000Z';

  it('counts only the rows that measure words', () => {
    expect(parseLines(lines)).toMatchObject({
      rows: [
        { date: '2026-03-09', delta: 200, note: null },
        { date: '2026-03-09', delta: 350, note: 'Late' },
      ],
      otherMeasureCount: 1,
    });
  });

  it('asks which of several projects to read', () => {
    const { choices } = parseQuestion([...lines, otherProjectLine]);
    expect(choices.map(({ label }) => label)).toEqual(['Tides', 'Moss']);
    expect(parseDeltas([...lines, otherProjectLine], choices[1]?.answer)).toEqual([['2026-03-11', 80]]);
  });

  it('rejects a projectTitle that has no rows', () => {
    expect(parseHistoryCsv(lines.join('\n'), { projectTitle: 'Moss' })).toEqual({
      status: 'invalid',
      message: 'There are no word counts for “Moss”.',
    });
  });
});

describe('questions', () => {
  it('asks for the date order when both orders fit', () => {
    const lines = ['Date,Words', '03/04/2026,900', '04/04/2026,100'];
    const { choices } = parseQuestion(lines);
    expect(choices.map(({ answer }) => parseDeltas(lines, answer)[0]?.[0])).toEqual([
      '2026-04-03',
      '2026-03-04',
    ]);
  });

  it('asks for the date order when rows disagree, then reports the rows that do not fit', () => {
    const lines = ['Date,Daily words', '13/04/2026,900', '04/14/2026,100'];
    expect(parseQuestion(lines).missingOption).toBe('dateOrder');
    expect(parseLines(lines, { dateOrder: 'dayFirst' }).invalidRows).toEqual([
      { lineNumber: 3, message: "“04/14/2026” isn't a date with the day first." },
    ]);
  });

  it('offers the year first when that order gives fewer years', () => {
    const lines = ['Date,Daily words', '26-03-09,900', '26-03-10,100'];
    expect(parseDeltas(lines, parseQuestion(lines).choices[0]?.answer)[0]).toEqual(['2026-03-09', 900]);
  });

  it('does not ask about two-digit years that come last', () => {
    expect(parseDeltas(['Date,Daily words', '13/03/26,900', '14/03/26,100'])[0]).toEqual(['2026-03-13', 900]);
  });

  it('takes the date order from a row without a count', () => {
    expect(parseDeltas(['Date,Daily words', '03/04/2026,900', '03/25/2026,'])).toEqual([['2026-03-04', 900]]);
  });

  it('asks for the count mode when a neutral column never decreases in date order', () => {
    const lines = ['Date,Words', '2026-03-10,500', '2026-03-09,200'];
    const { choices } = parseQuestion(lines);
    expect(choices.map(({ answer }) => parseDeltas(lines, answer)[1]?.[1])).toEqual([500, 300]);
  });

  it('ignores future zeros when it checks whether counts decrease', () => {
    const text = 'Date,Words\n2026-03-09,200\n2026-03-10,500\n2026-03-11,0';
    expect(parseHistoryCsv(text, { today: '2026-03-10' })).toMatchObject({ missingOption: 'countMode' });
  });

  it.each([
    ['countColumnIndex', ['Date,Words added,Words deleted', '2026-03-09,200,10']],
    ['countColumnIndex', ['Datum,Minuten', '2026-03-09,200']],
    ['countColumnIndex', ['2026-03-09,200,300']],
    ['countColumnIndex', ['Date,Words behind,Total', '2026-03-09,400,1200']],
    ['countColumnIndex', ['Date,Total,Words per day to finish', '2026-03-09,1200,1700']],
    ['countColumnIndex', ['Date,Goal,Total,Difference', '2026-03-09,1667,1200,-467']],
    ['countMode', ['Date,Word count at end of day', '2026-03-09,1200', '2026-03-10,1500']],
    ['countMode', ['Date,Total', '2026-03-09,1200', '2026-03-10,600', '2026-03-11,900', '2026-03-12,800']],
    ['projectTitle', ['Book,Date,Total', 'Tides,2026-03-09,1200', 'Moss,2026-03-09,300']],
    ['dateColumnIndex', ['Started,Ended,Words', '2026-03-09,2026-03-10,200']],
  ])('asks for %s in %j', (missingOption, lines) => {
    expect(parseQuestion(lines).missingOption).toBe(missingOption);
  });

  it('does not take a Book column of counts for project titles', () => {
    expect(parseDeltas(['Date,Book,Daily total', '2026-03-09,200,300', '2026-03-10,50,90'])).toHaveLength(2);
  });

  it('reads the columns that the options name', () => {
    const options: HistoryCsvOptions = {
      dateColumnIndex: 1,
      countColumnIndex: 3,
      noteColumnIndex: 4,
      countMode: 'delta',
    };
    expect(parseLines(['2026-03-09,2026-03-10,5,200,Rain'], options).rows).toEqual([
      { date: '2026-03-10', delta: 200, note: 'Rain' },
    ]);
  });
});

describe('running totals on one date', () => {
  it.each([
    ['their times', ['2026-03-09 9:00 PM,500', '2026-03-09 11:00 AM,200']],
    ['the direction of the file', ['2026-03-10,500', '2026-03-09,500', '2026-03-09,200']],
  ])('orders them by %s', (_basis, lines) => {
    expect(parseLines(['Date,Total', ...lines]).rows.map(({ delta }) => delta)).toEqual([200, 300]);
  });
});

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

describe('notes', () => {
  it.each(['"Unclosed', '"Go," she said', 'Rain, then sun'])(
    'keeps the unquoted note %s and the next row',
    (note) => {
      const { rows } = parseLines(['Date,Words,Note', `2026-03-09,9,${note}`, '2026-03-10,2,"a, b"']);
      expect(rows.map((row) => row.note)).toEqual([note, 'a, b']);
    },
  );

  it('does not take the delimiter from lines inside a note', () => {
    const note = '2026-01-01;5\n'.repeat(5).trim();
    expect(parseLines(['Date,Daily words,Note', `2026-03-09,9,"${note}"`]).rows).toEqual([
      { date: '2026-03-09', delta: 9, note },
    ]);
  });

  it('takes notes from the only text column of a table without a header', () => {
    expect(parseLines(['2026-03-09,9,Rain', '2026-03-10,2,']).rows[0]?.note).toBe('Rain');
  });

  it('truncates a note to 200 code points and counts it', () => {
    expect(parseLines(['Date,Daily words,Note', `2026-03-09,9,${'🖋'.repeat(201)}`])).toMatchObject({
      rows: [{ note: `${'🖋'.repeat(199)}…` }],
      truncatedNoteCount: 1,
    });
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

describe('large input', () => {
  const buildText = (rowCount: number) =>
    `Date,Daily words,Note\n${'2026-03-09,5,"a\nb"\n'.repeat(rowCount)}`;

  it('reads 100,000 rows across chunk boundaries', () => {
    const { rows, invalidRows } = parseLines([`${buildText(99_999)}soon,5,`]);
    expect(rows.filter(({ note }) => note === 'a\nb')).toHaveLength(99_999);
    expect(invalidRows).toMatchObject([{ lineNumber: 200_000 }]);
  });

  it('rejects 100,001 rows', () => {
    expect(parseHistoryCsv(buildText(100_001))).toMatchObject({
      message: expect.stringMatching(/more than 100,000 rows/),
    });
  });

  it('yields progress that rises to 1', () => {
    const progressValues = [...parseHistoryCsvIncrementally(buildText(5_000), {})];
    expect(progressValues.length).toBeGreaterThan(20);
    expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
    expect(progressValues.at(-1)).toBe(1);
  });
});
