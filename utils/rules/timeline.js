import { mergeSpans, spansWhere } from './spans.js';

/** Which network the phone was on, and when the one under test was being observed. */
export function readTimeline(samples, testedNetwork) {
  const links = samples.filter((sample) => sample.kind === 'link');
  const presence = samples.filter((sample) => sample.kind === 'presence');
  const connections = links.filter((link) => link.ok);

  const isElsewhere = (link) => link.network !== testedNetwork;
  const isFallback = (link) => testedNetwork === 'wifi' && link.network === 'cellular';
  const pauses = spansWhere(presence, (sample) => !sample.ok);
  const detours = spansWhere(connections, (link) => isElsewhere(link) && !isFallback(link));

  return {
    pauses,
    detours,
    switches: connections
      .map((link, i) => ({ t: link.t, from: connections[i - 1]?.network ?? testedNetwork, to: link.network }))
      .filter(({ from, to }) => from !== to),
    linkLosses: spansWhere(links, (link) => !link.ok),
    fallbacks: spansWhere(connections, isFallback),
    elsewhere: spansWhere(connections, isElsewhere),
    unobserved: mergeSpans([...pauses, ...detours]),
  };
}

export const touchesAnotherNetwork = (timeline, from, to) =>
  timeline.elsewhere.some(({ start, end }) => from < end && to >= start);
