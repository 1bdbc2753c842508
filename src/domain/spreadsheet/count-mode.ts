import type { AmbiguousHistory, CountMode } from './history-types';
import { askForCountMode } from './questions';

/** Returns the size of each decrease between consecutive `counts`. */
function listDecreases(counts: readonly number[]): number[] {
  return counts.map((count, index) => (counts[index - 1] ?? 0) - count).filter((decrease) => decrease > 0);
}

/** A "Total" column can be a sum across each row. Its decreases then add up to far more than cuts do. */
function contradictsRunningTotals(counts: readonly number[]): boolean {
  const decreases = listDecreases(counts.filter((count) => count > 0));
  const maxCount = counts.reduce((max, count) => Math.max(max, count), 0);
  return decreases.length > 1 && decreases.reduce((sum, decrease) => sum + decrease, 0) > maxCount / 2;
}

/** Returns the count mode, or asks if the header and `counts`, in date order, leave it open. */
export function detectCountMode(
  declaredCountMode: CountMode | null,
  counts: readonly number[],
): CountMode | AmbiguousHistory {
  if (declaredCountMode === 'delta') return 'delta';
  if (declaredCountMode === 'total')
    return contradictsRunningTotals(counts) ? askForCountMode(counts) : 'total';
  return counts.length > 0 && listDecreases(counts).length === 0 ? askForCountMode(counts) : 'delta';
}
