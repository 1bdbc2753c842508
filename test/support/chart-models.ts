import { buildChartHistory } from '@/domain/charts/chart-history';
import { buildChartModel } from '@/domain/charts/chart-model';
import { getChartRange, type RangeKind } from '@/domain/charts/ranges';
import { buildDailyHistory } from '@/domain/history';
import type { ProgressInput } from '@/domain/progress-types';

import { buildInput } from './progress-inputs';

interface RangeOptions {
  kind?: RangeKind;
  anchorDate?: string;
  weekStart?: number;
}

/** Builds the chart model of the default project with `overrides`. */
export function buildTestModel(overrides: Partial<ProgressInput> = {}, options: RangeOptions = {}) {
  const input = buildInput(overrides);
  const { kind = 'project', anchorDate = input.today, weekStart = 1 } = options;
  const history = buildChartHistory(input, buildDailyHistory(input));
  return buildChartModel(history, getChartRange(kind, anchorDate, history, weekStart), weekStart);
}
