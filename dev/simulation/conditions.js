const toMs = (seconds) => Math.round(seconds * 1e6) / 1000;

export const startOf = (fault) => toMs(fault.at);
const endOf = (fault) => toMs(fault.at + (fault.for ?? 0));

/** Every moment, in ms, at which a scenario's conditions change. */
export const momentsOfChange = ({ faults }) =>
  [...new Set(faults.flatMap((fault) => [startOf(fault), endOf(fault)]))].sort((a, b) => a - b);

/** The state of the line, the link and the app at `t` ms into a scenario. */
export function conditionsAt({ network, line, faults }, t) {
  const inForce = faults.filter((fault) => startOf(fault) <= t && t < endOf(fault));
  const find = (kind, target) =>
    inForce.findLast((fault) => fault.kind === kind && (!fault.target || fault.target === target));
  const has = (kind, target) => Boolean(find(kind, target));
  const byTarget = (read) => ({ latency: read('latency'), download: read('download') });
  const errorStatus = (code) => (code < 200 || code > 299 ? code : null);

  const current = Object.assign({ network }, line, ...inForce.filter((fault) => fault.kind === 'line'));
  return {
    rttMs: current.rttMs,
    loadedRttMs: current.loadedRttMs,
    mbps: current.mbps,
    network: current.network,
    signal: has('linkDown') ? null : current.signal,
    connected: !has('linkDown') && !has('linkStale'),
    silent: has('silent'),
    refused: byTarget((target) => has('linkDown') || has('refused', target)),
    status: byTarget((target) => errorStatus(find('status', target)?.code)),
    wrongFile: has('wrongFile'),
    portal: has('portal'),
    away: has('away'),
  };
}
