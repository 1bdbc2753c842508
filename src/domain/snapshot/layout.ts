import type { SnapshotFormat } from '../entities';
import type { CardContent } from './content';
import { fitParagraph, type TextFit, type TextLimits } from './text-fit';

/** Every length in this module is in pixels of the exported image. */
export interface Size {
  width: number;
  height: number;
}

export const IMAGE_SIZES: Record<SnapshotFormat, Size> = {
  square: { width: 1080, height: 1080 },
  story: { width: 1080, height: 1920 },
};

const CONTENT_WIDTH = 920;
const SQUARE_PADDING = 64;
const SQUARE_GAP = 48;
export const SQUARE_CAPTION_GAP = 12;
export const SQUARE_CHART_GAP = 56;
/** Social apps cover the top and bottom 250 pixels. The rest allows for an underestimated line of text. */
const STORY_PADDING = 290;

export interface CardLayout {
  title: TextFit | null;
  caption: TextFit | null;
  donutSize: number;
  chartSize: Size;
  statsSize: Size;
  /** The vertical space between blocks. */
  gap: number;
}

type VerticalLimits = Pick<TextLimits, 'maxHeight' | 'maxFontSize'>;

function fitTitle({ title }: CardContent, limits: VerticalLimits): TextFit | null {
  return title ? fitParagraph(title, { maxWidth: CONTENT_WIDTH, lineHeightRatio: 1.24, ...limits }) : null;
}

function fitCaption({ caption }: CardContent, limits: VerticalLimits): TextFit | null {
  return caption
    ? fitParagraph(caption, { maxWidth: CONTENT_WIDTH, lineHeightRatio: 1.36, ...limits })
    : null;
}

function getStatsSize({ stats }: CardContent, height: number): Size {
  return { width: Math.min(CONTENT_WIDTH, 360 * stats.length), height: stats.length > 0 ? height : 0 };
}

/** Returns the height that the visible blocks occupy, each with one `gap`. A hidden block has height 0. */
function sumBlockHeights(heights: readonly number[], gap: number): number {
  return heights.reduce((sum, height) => sum + (height > 0 ? height + gap : 0), 0);
}

/** Title and caption, then the donut beside the chart, then the stats. */
function calculateSquareLayout(content: CardContent): CardLayout {
  const title = fitTitle(content, { maxFontSize: 72, maxHeight: 160 });
  // The caption directly under a title stays smaller than it.
  const maxCaptionFontSize = title ? Math.min(36, title.fontSize * 0.75) : 44;
  const caption = fitCaption(content, { maxFontSize: maxCaptionFontSize, maxHeight: 130 });
  const captionGap = title && caption ? SQUARE_CAPTION_GAP : 0;
  const statsSize = getStatsSize(content, 156);
  const headerHeight = (title?.height ?? 0) + captionGap + (caption?.height ?? 0);
  const blocksHeight = sumBlockHeights([headerHeight, statsSize.height], SQUARE_GAP);
  const freeHeight = IMAGE_SIZES.square.height - 2 * SQUARE_PADDING - blocksHeight;
  const donutSize = Math.min(freeHeight, content.chart ? 470 : 700);
  // A donut that is limited by its width leaves space, part of which widens the gaps.
  const gap = SQUARE_GAP + Math.min(40, (freeHeight - donutSize) / 4);
  return {
    title,
    caption,
    donutSize,
    chartSize: { width: CONTENT_WIDTH - donutSize - SQUARE_CHART_GAP, height: donutSize * 0.8 },
    statsSize,
    gap,
  };
}

/** One column: title, donut, chart, stats, and the caption last. */
function calculateStoryLayout(content: CardContent): CardLayout {
  const title = fitTitle(content, { maxFontSize: 92, maxHeight: content.chart ? 200 : 250 });
  const caption = fitCaption(content, { maxFontSize: 46, maxHeight: content.chart ? 150 : 190 });
  const statsSize = getStatsSize(content, 176);
  const textHeight = (title?.height ?? 0) + (caption?.height ?? 0);
  // Long text takes its height from the chart and the gaps as well as from the donut.
  const chartSize = { width: CONTENT_WIDTH, height: content.chart ? 270 - textHeight / 4 : 0 };
  const blockHeights = [title?.height ?? 0, chartSize.height, statsSize.height, caption?.height ?? 0];
  const minGap = (content.chart ? 68 : 84) - textHeight / 14;
  const freeHeight = IMAGE_SIZES.story.height - 2 * STORY_PADDING - sumBlockHeights(blockHeights, minGap);
  const donutSize = Math.min(freeHeight, 760);
  const gap = minGap + Math.min(48, (freeHeight - donutSize) / blockHeights.length);
  return { title, caption, donutSize, chartSize, statsSize, gap };
}

/** Sizes the text and the stats first, and gives the donut the remaining height. */
export function calculateCardLayout(content: CardContent, format: SnapshotFormat): CardLayout {
  return format === 'square' ? calculateSquareLayout(content) : calculateStoryLayout(content);
}
