import { counted } from '../rules/words/phrases.js';

export const STRIP_LEGEND = { online: 'Online', drop: 'Drop', unobserved: 'Not observed' };

/** The stretches that were not online, each { start, end, role }, with unobserved time on top. */
export const troubleBands = ({ drops, timeline, elapsedMs }) => [
  ...drops.map(({ start, end }) => ({ start, end, role: 'drop' })),
  ...timeline.unobserved.map(({ start, end }) => ({
    start,
    end: Math.min(end, elapsedMs),
    role: 'unobserved',
  })),
];

// Even the shortest drop has to be visible.
const NARROWEST_PCT = 0.8;

/** The run at a glance: { segments: [{ role, left, width }], spoken }. */
export function stripOf(bands, elapsedMs, run) {
  const percentOf = (ms) => ms / (run.durationSec * 10);
  const segments = [{ start: 0, end: elapsedMs, role: 'online' }, ...bands].map(({ start, end, role }) => {
    const width = Math.max(percentOf(end - start), role === 'online' ? 0 : NARROWEST_PCT);
    const left = Math.min(percentOf(start), 100 - width);
    return { role, left: `${left.toFixed(2)}%`, width: `${width.toFixed(2)}%` };
  });
  const drops = bands.filter(({ role }) => role === 'drop').length;
  return { segments, spoken: `Timeline of the test, with ${counted(drops, 'drop')}` };
}
