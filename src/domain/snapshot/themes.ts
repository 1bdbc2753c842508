import type { SnapshotThemeId } from '../entities';

interface AccentSwatch {
  name: string;
  colorHex: string;
}

export interface SnapshotTheme {
  name: string;
  isDark: boolean;
  gradient: readonly [startHex: string, endHex: string];
  textHex: string;
  /** The first swatch is the default. */
  accents: readonly [AccentSwatch, ...AccentSwatch[]];
}

const AMBER = { name: 'Amber', colorHex: '#FFB224' };
const APRICOT = { name: 'Apricot', colorHex: '#FFD08A' };
const SKY = { name: 'Sky', colorHex: '#8FD3FF' };
const LIME = { name: 'Lime', colorHex: '#B8F27C' };
const MINT = { name: 'Mint', colorHex: '#7FE8CB' };
const ROSE = { name: 'Rose', colorHex: '#FF9DAE' };
const LILAC = { name: 'Lilac', colorHex: '#C9B8FF' };
const RUST = { name: 'Rust', colorHex: '#C2410C' };
const ORCHID = { name: 'Orchid', colorHex: '#A21CAF' };
const BERRY = { name: 'Berry', colorHex: '#BE185D' };
const TEAL = { name: 'Teal', colorHex: '#0F766E' };
const COBALT = { name: 'Cobalt', colorHex: '#1D4ED8' };
const OLIVE = { name: 'Olive', colorHex: '#4D7C0F' };
const VIOLET = { name: 'Violet', colorHex: '#6D28D9' };

export const SNAPSHOT_THEMES: Record<SnapshotThemeId, SnapshotTheme> = {
  ink: {
    name: 'Ink',
    isDark: true,
    gradient: ['#09090B', '#26262C'],
    textHex: '#FAFAFA',
    accents: [AMBER, SKY, LIME, ROSE, LILAC],
  },
  paper: {
    name: 'Paper',
    isDark: false,
    gradient: ['#FFFDF7', '#F3EAD7'],
    textHex: '#221C12',
    accents: [RUST, COBALT, OLIVE, BERRY, TEAL],
  },
  midnight: {
    name: 'Midnight',
    isDark: true,
    gradient: ['#0B1533', '#27307A'],
    textHex: '#F4F6FF',
    accents: [SKY, AMBER, MINT, ROSE, LILAC],
  },
  forest: {
    name: 'Forest',
    isDark: true,
    gradient: ['#06261D', '#14553F'],
    textHex: '#F1FBF5',
    accents: [LIME, APRICOT, MINT, ROSE, SKY],
  },
  ember: {
    name: 'Ember',
    isDark: true,
    gradient: ['#3B0A1E', '#9A2B22'],
    textHex: '#FFF5EE',
    accents: [APRICOT, AMBER, MINT, ROSE, LILAC],
  },
  blossom: {
    name: 'Blossom',
    isDark: false,
    gradient: ['#FFF1F4', '#EADCFB'],
    textHex: '#2B1233',
    accents: [ORCHID, COBALT, TEAL, BERRY, VIOLET],
  },
};

/** Returns the index of `accentHex` in the theme's swatches, or -1 for a custom colour. */
export function findAccentIndex(themeId: SnapshotThemeId, accentHex: string): number {
  return SNAPSHOT_THEMES[themeId].accents.findIndex(({ colorHex }) => colorHex === accentHex.toUpperCase());
}
