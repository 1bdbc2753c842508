import { parseDeltas, parseLines, parseQuestion } from '../../test/support/parse-csv-lines';
import { parseHistoryCsv } from './history-csv';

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

describe('running totals on one date', () => {
  it.each([
    ['their times', ['2026-03-09 9:00 PM,500', '2026-03-09 11:00 AM,200']],
    ['the direction of the file', ['2026-03-10,500', '2026-03-09,500', '2026-03-09,200']],
  ])('orders them by %s', (_basis, lines) => {
    expect(parseLines(['Date,Total', ...lines]).rows.map(({ delta }) => delta)).toEqual([200, 300]);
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
