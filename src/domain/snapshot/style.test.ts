import fc from 'fast-check';

import { snapshotStyleRecordSchema } from '../backup/record-schemas';
import { SNAPSHOT_FIELDS, SNAPSHOT_THEME_IDS } from '../entities';
import { applyCaption, applyTheme, createDefaultStyle, toggleField } from './style';

const DEFAULT_STYLE = createDefaultStyle('project-1');

test('the default style shows every field except the chart', () => {
  expect(DEFAULT_STYLE.showFields).toEqual(['title', 'percent', 'words', 'daysLeft', 'streak', 'bestDay']);
});

test("a theme change replaces a preset accent by one of the new theme's", () => {
  expect(applyTheme(DEFAULT_STYLE, 'paper')).toMatchObject({ themeId: 'paper', accentHex: '#C2410C' });
});

test('a theme change keeps a custom accent', () => {
  expect(applyTheme({ ...DEFAULT_STYLE, accentHex: '#123456' }, 'paper').accentHex).toBe('#123456');
});

test('toggling a field twice restores the style', () => {
  const changedStyle = toggleField(DEFAULT_STYLE, 'streak');
  expect(changedStyle.showFields).not.toContain('streak');
  expect(toggleField(changedStyle, 'streak')).toEqual(DEFAULT_STYLE);
});

test.each([
  ['a blank caption as null', ' \n ', null],
  ['a caption on one line', ' Halfway\n\nthere ', 'Halfway there'],
  ['the first 100 code points of a longer caption', '🎉'.repeat(101), '🎉'.repeat(100)],
])('stores %s', (_description, text, expectedCaption) => {
  expect(applyCaption(DEFAULT_STYLE, text).caption).toBe(expectedCaption);
});

test('every edited style passes the backup schema', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SNAPSHOT_THEME_IDS),
      fc.array(fc.constantFrom(...SNAPSHOT_FIELDS)),
      fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
      (themeId, fields, text) => {
        const style = applyCaption(fields.reduce(toggleField, applyTheme(DEFAULT_STYLE, themeId)), text);
        expect(snapshotStyleRecordSchema.schema.parse(style)).toEqual(style);
      },
    ),
  );
});
