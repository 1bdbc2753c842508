import { parseDeltas, parseLines, parseQuestion } from '../../test/support/parse-csv-lines';
import { parseHistoryCsv } from './history-csv';
import type { HistoryCsvOptions } from './spreadsheet/history-types';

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
