import { formatDate } from '../date-format';
import { listDatesInRange, toEpochDay, type LocalDate } from '../local-date';
import { clampNumber } from '../number-range';
import type { ChartModel } from './chart-model';
import { getDayX, type ChartFrame } from './scale';

interface DateLabel {
  text: string;
  isToday: boolean;
  left: number;
  width: number;
}

/** Returns the dates to label, most important first. */
function listLabelDates({ history, range }: ChartModel): LocalDate[] {
  if (range.kind === 'week') return listDatesInRange(range.startDate, range.endDate);
  const deadlines = range.kind === 'project' ? [history.deadline] : [];
  return [history.today, range.startDate, ...deadlines, range.endDate].filter(
    (date) => date >= range.startDate && date <= range.endDate,
  );
}

function formatLabel(date: LocalDate, { history, range, unit }: ChartModel): string {
  if (range.kind === 'week') return formatDate(date, 'EEE');
  if (date === history.today) return 'Today';
  return formatDate(date, unit === 'day' ? 'd MMM' : 'MMM yyyy');
}

/** Centres each label on its day within the frame, and omits one that would overlap a more important label. */
export function buildDateLabels(model: ChartModel, frame: ChartFrame, characterWidth: number): DateLabel[] {
  const labels: DateLabel[] = [];
  const isWeek = model.range.kind === 'week';
  for (const date of listLabelDates(model)) {
    const text = formatLabel(date, model);
    const width = isWeek ? frame.width / model.dayCount : text.length * characterWidth;
    const centerX = getDayX(frame, toEpochDay(date) - toEpochDay(model.range.startDate) + 0.5);
    const left = clampNumber(centerX - width / 2, 0, frame.width - width);
    const hasOverlap = labels.some((other) => left < other.left + other.width && other.left < left + width);
    if (isWeek || !hasOverlap) labels.push({ text, isToday: date === model.history.today, left, width });
  }
  return labels;
}
