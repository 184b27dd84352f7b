import type { Booster } from '@career/rules/content/booster';
import {
  estimateBoosterMinutes,
  estimateLessonMinutes,
  PRACTICE_MINUTES,
} from '@career/rules/content/minutes';
import type { Fault } from '../fault';
import { fileOf } from '../layout';
import { faultAt } from './places';
import type { PlacedUnit } from './units';

const DAY_MINUTES = { min: 12, max: 17 };
const BOOSTER_SLACK_MINUTES = 2;

function dayMinutes(unit: PlacedUnit): number[] {
  return unit.lessons.map((lesson) => estimateLessonMinutes(lesson, 'standard') + PRACTICE_MINUTES);
}

/** The standard form with Daily Practice. */
export function averageDayMinutes(unit: PlacedUnit): number {
  return dayMinutes(unit).reduce((total, minutes) => total + minutes, 0) / unit.lessons.length;
}

export function checkUnitMinutes(unit: PlacedUnit): Fault[] {
  const average = averageDayMinutes(unit);
  if (average >= DAY_MINUTES.min && average <= DAY_MINUTES.max) return [];
  const message =
    `Averages ${average.toFixed(1)} minutes with Daily Practice, outside ` +
    `${DAY_MINUTES.min}–${DAY_MINUTES.max} (by lesson: ${dayMinutes(unit).join(', ')}). ` +
    'Written items and the length of their model answers count most';
  return [faultAt(unit, message)];
}

export function checkBoosterMinutes(booster: Booster): Fault[] {
  const estimate = estimateBoosterMinutes(booster, 'standard');
  if (Math.abs(booster.minutes - estimate) <= BOOSTER_SLACK_MINUTES) return [];
  const message = `Says ${booster.minutes} minutes, but its items take about ${estimate}`;
  return [{ file: fileOf('boosters', booster.id), field: 'minutes', message }];
}
