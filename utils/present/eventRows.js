import { groups, max, min, sum } from 'd3-array';
import { lengthOfTime, quantity } from '../rules/words/quantities.js';
import { clockTime, minutesAndSeconds } from './times.js';
import { inUnits } from './units.js';

const valueOf = (event) => event.value;
const totalLength = (events) => `${lengthOfTime(sum(events, (event) => event.durationMs))} in all`;

const EVENT_TYPES = {
  drop: { title: 'Drop', tone: 'no' },
  restore: { title: 'Back online', tone: 'yes' },
  network_switch: { title: 'Network switch', tone: 'caution' },
  timeout: { title: 'Failed request', tone: 'caution' },
  high_latency: {
    title: 'High latency',
    tone: 'caution',
    worst: (events) => `up to ${quantity(max(events, valueOf), 'ms')}`,
  },
  slow_speed: {
    title: 'Slow download',
    tone: 'caution',
    worst: (events) => `down to ${quantity(min(events, valueOf), 'Mbps')}`,
  },
  weak_signal: { title: 'Weak signal', tone: 'caution', worst: totalLength },
  server_error: { title: 'Test server error', tone: 'muted' },
  paused: { title: 'Paused', tone: 'muted', worst: totalLength },
};

/** One line of the log, for one event or for several of a type. */
export function eventLine(events, run, units) {
  const [{ t, type, detail }] = events;
  const { title, tone, worst } = EVENT_TYPES[type];
  const line = { type, tone, clock: clockTime(run, t), intoRun: minutesAndSeconds(t) };
  if (events.length === 1) return { ...line, title, detail: inUnits(detail, units) };

  const tally = [title, `${events.length} times`, worst?.(events)].filter(Boolean).join(', ');
  return {
    ...line,
    title: inUnits(tally, units),
    detail: `From ${line.clock} to ${clockTime(run, events.at(-1).t)}.`,
  };
}

/** Groups repeats in a row. Every drop keeps a line of its own. */
function foldRepeats(events) {
  const folds = [];
  for (const event of events) {
    if (event.type !== 'drop' && folds.at(-1)?.[0].type === event.type) folds.at(-1).push(event);
    else folds.push([event]);
  }
  return folds;
}

/** Where types alternate too much for repeats to fold, groups each type within each sixth of the run. */
export function foldForPaper(events, run, mostLines) {
  const folds = foldRepeats(events);
  if (folds.length <= mostLines) return folds;
  const periodOf = ({ t }) => Math.floor((t * 6) / (run.durationSec * 1000));
  return groups(events, (event) => `${periodOf(event)} ${event.type}`).map(([, fold]) => fold);
}

/** The filter's choices. Drops are always offered, since "were there any?" is the first question. */
export const eventFilters = (events) => [
  { type: null, title: 'All', count: events.length },
  ...Object.entries(EVENT_TYPES)
    .map(([type, { title }]) => ({
      type,
      title,
      count: events.filter((event) => event.type === type).length,
    }))
    .filter(({ type, count }) => count > 0 || type === 'drop'),
];

/** The log as one flat list, with each opened fold followed by its events. */
export const logItems = (events, type, openKeys) =>
  foldRepeats(events.filter((event) => type === null || event.type === type)).flatMap((fold) => {
    const key = `fold ${fold[0].id}`;
    const isOpen = fold.length > 1 && openKeys.includes(key);
    const inside = isOpen ? fold.map((event) => ({ key: event.id, events: [event], isInside: true })) : [];
    return [{ key, events: fold, isOpen }, ...inside];
  });
