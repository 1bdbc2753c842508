import { createContext, use } from 'react';

import type { CardContent } from '@/domain/snapshot/content';
import type { CardLayout } from '@/domain/snapshot/layout';
import type { CardPalette } from '@/domain/snapshot/palette';

export interface CardContextValue {
  content: CardContent;
  layout: CardLayout;
  palette: CardPalette;
  /** Points per image pixel. Every length on the card is multiplied by it. */
  unit: number;
}

export const CardContext = createContext<CardContextValue | null>(null);

export function useCard(): CardContextValue {
  const card = use(CardContext);
  if (!card) throw new Error('useCard was called outside SnapshotCard');
  return card;
}
