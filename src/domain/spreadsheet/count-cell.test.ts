import { parseCountCell } from './count-cell';

it.each([
  '1250',
  '1,250',
  '1.250',
  '1\u00A0250',
  '+1250',
  '1250.0',
  '1.250,00',
  '1,250 Words',
  '１２５０',
  '1.250E+03',
])('reads %s as 1250', (text) => {
  expect(parseCountCell(text)).toBe(1250);
});

it.each(['-50', '−50', '(50)'])('reads %s as a cut', (text) => {
  expect(parseCountCell(text)).toBe(-50);
});

it.each(['', '12.5', '1.25E+03', '2k', 'about 300', '#DIV/0!', '45 minutes'])('rejects "%s"', (text) => {
  expect(parseCountCell(text)).toBeNull();
});
