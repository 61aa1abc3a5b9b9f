import upperFirst from 'lodash/upperFirst';
import calendar from '@/data/chat/calendar.json';
import { scanTokens, type Token } from '../text/tokenize';
import type { Subject, SubjectMatch } from './query';

function findWeekdaySubject(stem: string): Subject | null {
  if (stem === 'weekday') {
    return { kind: 'weekday', name: 'weekdays', weekdayIndexes: [0, 1, 2, 3, 4] };
  }
  if (stem === 'weekend') {
    return { kind: 'weekday', name: 'weekends', weekdayIndexes: [5, 6] };
  }
  const index = calendar.weekdays.indexOf(stem);
  return index === -1
    ? null
    : { kind: 'weekday', name: `${upperFirst(stem)}s`, weekdayIndexes: [index] };
}

/** Finds days of every week: `on Fridays`, `weekend spending`. Single dates must be masked first. */
export function findWeekdays(tokens: readonly Token[]): SubjectMatch[] {
  return scanTokens(tokens, (start) => {
    const subject = findWeekdaySubject(tokens[start]?.stem ?? '');
    return subject && { start, length: 1, subject };
  });
}
