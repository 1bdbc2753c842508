import { SNAPSHOT_FIELDS, type SnapshotField, type SnapshotStyle, type SnapshotThemeId } from '../entities';
import { MAX_CAPTION_LENGTH } from '../limits';
import { findAccentIndex, SNAPSHOT_THEMES } from './themes';

export function createDefaultStyle(projectId: string): SnapshotStyle {
  return {
    projectId,
    format: 'square',
    themeId: 'ink',
    accentHex: SNAPSHOT_THEMES.ink.accents[0].colorHex,
    showFields: SNAPSHOT_FIELDS.filter((field) => field !== 'chart'),
    caption: null,
  };
}

/** Replaces a preset accent by the new theme's swatch at the same index. A custom accent is kept. */
export function applyTheme(style: SnapshotStyle, themeId: SnapshotThemeId): SnapshotStyle {
  const swatch = SNAPSHOT_THEMES[themeId].accents[findAccentIndex(style.themeId, style.accentHex)];
  return { ...style, themeId, accentHex: swatch?.colorHex ?? style.accentHex };
}

export function toggleField(style: SnapshotStyle, toggledField: SnapshotField): SnapshotStyle {
  const showFields = SNAPSHOT_FIELDS.filter(
    (field) => style.showFields.includes(field) !== (field === toggledField),
  );
  return { ...style, showFields };
}

/** Replaces each run of whitespace, line breaks included, by one space, and trims the result. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Sets the caption to the first `MAX_CAPTION_LENGTH` code points of `text`, or to null if they are blank. */
export function applyCaption(style: SnapshotStyle, text: string): SnapshotStyle {
  const caption = collapseWhitespace(Array.from(text).slice(0, MAX_CAPTION_LENGTH).join(''));
  return { ...style, caption: caption || null };
}
