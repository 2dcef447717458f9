// A span is { start, end } in ms from the run's start. One that is still open ends at Infinity.
import { sum } from 'd3-array';

/** The spans during which `holds` was true of the latest of these samples. */
export function spansWhere(samples, holds) {
  const spans = [];
  for (const sample of samples) {
    const isOpen = spans.at(-1)?.end === Infinity;
    if (holds(sample) && !isOpen) spans.push({ start: sample.t, end: Infinity, cause: sample.cause });
    if (!holds(sample) && isOpen) spans.at(-1).end = sample.t;
  }
  return spans;
}

export function mergeSpans(spans) {
  const merged = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

export const timeInside = (spans, from, to) =>
  sum(spans, ({ start, end }) => Math.max(0, Math.min(end, to) - Math.max(start, from)));

export const timeOutside = (spans, from, to) => to - from - timeInside(spans, from, to);

export const spanAround = (spans, t) => spans.find(({ start, end }) => start < t && t < end);
