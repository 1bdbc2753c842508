import fc from 'fast-check';

import {
  addTodayLog,
  meetGoalsThrough,
  progressInputArbitrary,
  PROPERTY_OPTIONS,
  startOfferedPlan,
  windowDaysArbitrary,
} from '../../test/support/progress-inputs';
import { createCatchUpPreviewer } from './catch-up-options';
import { buildForecastSeries, calculateForecast } from './forecast';
import { buildDailyHistory } from './history';
import { addDaysToDate } from './local-date';
import { calculateProgress } from './progress';

const deltaArbitrary = fc.integer({ min: -5_000, max: 30_000 });

/** A project whose catch-up window starts today. */
const windowInputArbitrary = fc
  .tuple(progressInputArbitrary, windowDaysArbitrary)
  .filter(([input]) => calculateProgress(input).canCatchUp)
  .map(([input, windowDays]) => startOfferedPlan(input, windowDays))
  .filter((input) => input.catchUpPlans.at(-1).windowDays !== null);

function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS);
}

function getDayStartProgress(input, today = input.today) {
  return calculateProgress({ ...input, today, logs: input.logs.filter(({ date }) => date < today) });
}

function listNumbers(value) {
  if (typeof value === 'number') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listNumbers) : [];
}

describe('goals', () => {
  it("never rise above the day-start goal because of today's logs", () => {
    assertProperty(progressInputArbitrary, deltaArbitrary, (input, delta) => {
      const dayStartGoal = getDayStartProgress(input).todayGoal ?? 0;
      expect(calculateProgress(addTodayLog(input, delta)).todayGoal ?? 0).toBeLessThanOrEqual(dayStartGoal);
    });
  });

  it('reach the target exactly when each one is met', () => {
    assertProperty(progressInputArbitrary, (input) => {
      const { writingDaysLeft, remaining } = calculateProgress(input);
      fc.pre(writingDaysLeft > 0 && remaining > 0);
      const { written } = calculateProgress(meetGoalsThrough(input, input.project.deadline));
      expect(written).toBe(input.project.targetWords);
    });
  });

  it('produce only finite numbers, on any date', () => {
    assertProperty(progressInputArbitrary, fc.integer({ min: -40, max: 90 }), (input, dayOffset) => {
      const movedInput = { ...input, today: addDaysToDate(input.today, dayOffset) };
      const results = [calculateProgress, buildDailyHistory, calculateForecast].map((get) => get(movedInput));
      expect(listNumbers(results).filter((value) => !Number.isFinite(value))).toEqual([]);
    });
  });

  it('do not depend on the order of logs or plans', () => {
    const inputPairArbitrary = progressInputArbitrary.chain((input) => {
      const shuffleRows = (rows) => fc.shuffledSubarray([...rows], { minLength: rows.length });
      return fc
        .record({ logs: shuffleRows(input.logs), catchUpPlans: shuffleRows(input.catchUpPlans) })
        .map((rows) => [input, { ...input, ...rows }]);
    });
    assertProperty(inputPairArbitrary, ([input, shuffledInput]) => {
      expect(calculateProgress(shuffledInput)).toEqual(calculateProgress(input));
      expect(buildDailyHistory(shuffledInput)).toEqual(buildDailyHistory(input));
    });
  });

  it('announce the goal that the next writing day then has', () => {
    assertProperty(progressInputArbitrary, (input) => {
      const { nextWritingDay } = calculateProgress(input);
      fc.pre(nextWritingDay !== null);
      expect(calculateProgress({ ...input, today: nextWritingDay.date }).todayGoal).toBe(nextWritingDay.goal);
    });
  });
});

describe('a catch-up window', () => {
  it('is cleared by its end, on the previewed date, when each goal is met', () => {
    assertProperty(windowInputArbitrary, (input) => {
      const progress = calculateProgress(input);
      const { backOnPlanDate } = createCatchUpPreviewer({ ...input, progress })(progress.catchUp.windowDays);
      const { catchUp } = calculateProgress(meetGoalsThrough(input, backOnPlanDate));
      expect(backOnPlanDate <= progress.catchUp.endDate).toBe(true);
      expect(catchUp).toMatchObject({ state: 'cleared', endDate: backOnPlanDate });
    });
  });

  it("lowers today's goal only when the window goal is already met", () => {
    assertProperty(windowInputArbitrary, deltaArbitrary, (input, delta) => {
      const dayStartGoal = getDayStartProgress(input).todayGoal;
      const { todayGoal, todayLogged } = calculateProgress(addTodayLog(input, delta));
      fc.pre(todayGoal !== dayStartGoal);
      expect(todayLogged).toBeGreaterThanOrEqual(dayStartGoal);
    });
  });

  it('is active again once the log that cleared it is removed, whatever its stored active flag', () => {
    assertProperty(windowInputArbitrary, (input) => {
      const progress = calculateProgress(input);
      const clearedInput = addTodayLog(input, progress.catchUp.wordsToGo);
      const catchUpPlans = input.catchUpPlans.map((plan) => ({ ...plan, active: false }));
      expect(calculateProgress(clearedInput).catchUp.state).toBe('cleared');
      expect(calculateProgress({ ...input, catchUpPlans }).catchUp.state).toBe('active');
    });
  });
});

describe('the daily history', () => {
  it('has the totals that calculateProgress gives for each day through today', () => {
    assertProperty(progressInputArbitrary, (input) => {
      const entries = buildDailyHistory(input).filter(({ date }) => date <= input.today);
      const expectedEntries = entries.map(({ date }) => {
        const { written, plannedByToday } = getDayStartProgress(input, addDaysToDate(date, 1));
        return { writtenWords: written, plannedWords: plannedByToday };
      });
      expect(entries).toMatchObject(expectedEntries);
    });
  });

  it('has the goal that each day started with or, if each goal is met, will start with', () => {
    assertProperty(progressInputArbitrary, (input) => {
      const finalInput = meetGoalsThrough(input, input.project.deadline);
      const entries = buildDailyHistory(input);
      const expectedGoals = entries.map(({ date }) => getDayStartProgress(finalInput, date).todayGoal);
      expect(entries.map(({ dailyGoal }) => dailyGoal)).toEqual(expectedGoals);
    });
  });
});

describe('the forecast', () => {
  it('never misses the deadline while each goal of an active plan is met', () => {
    const planArbitraries = [progressInputArbitrary, fc.option(windowDaysArbitrary, { freq: 2 }), fc.nat(6)];
    assertProperty(...planArbitraries, (input, windowDays, dayCount) => {
      fc.pre(calculateProgress(input).canCatchUp);
      const endDate = addDaysToDate(input.today, dayCount);
      const laterInput = meetGoalsThrough(startOfferedPlan(input, windowDays), endDate);
      fc.pre(calculateProgress(laterInput).catchUp?.state === 'active');
      expect(calculateForecast(laterInput)?.missesDeadline).not.toBe(true);
    });
  });

  it('has a series that first reaches the target on the finish date', () => {
    assertProperty(progressInputArbitrary, (input) => {
      const forecast = calculateForecast(input);
      fc.pre(forecast !== null);
      const series = buildForecastSeries(input, forecast.finishDate);
      const finishPoint = series.find(({ writtenWords }) => writtenWords === input.project.targetWords);
      expect(finishPoint?.date).toBe(forecast.finishDate);
    });
  });
});
