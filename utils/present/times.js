import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { shopClock } from '../rules/timeSlots.js';

const twoDigits = (number) => String(number).padStart(2, '0');

export const elapsedOf = (run) => Date.parse(run.endedAt) - Date.parse(run.startedAt);

/** The moment `t` ms into a run, on the clock that the run started by. */
export const formatInRun = (run, t, pattern) =>
  format(shopClock(Date.parse(run.startedAt) + t, run.utcOffsetMin), pattern);

export const clockTime = (run, t) => formatInRun(run, t, 'HH:mm:ss');

export function minutesAndSeconds(ms) {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

export function utcOffsetLabel({ utcOffsetMin }) {
  const size = Math.abs(utcOffsetMin);
  return `UTC${utcOffsetMin < 0 ? '−' : '+'}${Math.floor(size / 60)}${size % 60 ? `:${twoDigits(size % 60)}` : ''}`;
}

/** "7 January 2027, 12:30 to 13:00 (UTC+1)" */
export function runPeriod(run) {
  const day = (t) => formatInRun(run, t, 'd MMMM yyyy');
  const time = (t) => formatInRun(run, t, 'HH:mm');
  const end = elapsedOf(run);
  const endDay = day(end) === day(0) ? '' : `${day(end)}, `;
  return `${day(0)}, ${time(0)} to ${endDay}${time(end)} (${utcOffsetLabel(run)})`;
}

/** "Today 12:30", where `today` is the phone's shopClock. */
export function startLabel(run, today) {
  const start = shopClock(Date.parse(run.startedAt), run.utcOffsetMin);
  const date = start.getFullYear() === today.getFullYear() ? 'd MMM' : 'd MMM yyyy';
  const day = ['Today', 'Yesterday'][differenceInCalendarDays(today, start)] ?? format(start, date);
  return `${day} ${format(start, 'HH:mm')}`;
}
