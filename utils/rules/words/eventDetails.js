import { LIMITS } from '../limits.js';
import { SIGNAL_UNITS } from '../samples.js';
import { ADDRESS_NAMES, dropCause, NETWORK_NAMES, serverBehaviour } from './phrases.js';
import { lengthOfTime, quantity } from './quantities.js';

function failedRequest({ kind, cause }) {
  const subject = kind === 'download' ? 'A download' : 'A request';
  if (cause === 'redirected') return `${subject} was redirected, as by a sign-in page.`;
  if (cause === 'unreachable') return `${subject} could not get through.`;
  const outcome = kind === 'download' ? 'did not finish' : 'got no answer';
  return `${subject} ${outcome} within ${lengthOfTime(LIMITS[kind].deadlineMs)}.`;
}

const DETAILS = {
  drop: ({ cause, durationMs, source }, network) =>
    `${dropCause(cause, network)}. ${source.open ? 'Still offline after' : 'Offline for'} ${lengthOfTime(durationMs)}.`,
  restore: ({ source }) => `After ${lengthOfTime(source.durationMs)} offline.`,
  network_switch: ({ source }) =>
    `The phone switched from ${NETWORK_NAMES[source.from]} to ${NETWORK_NAMES[source.to]}.`,
  high_latency: ({ value }) => `A response took ${quantity(value, 'ms')}.`,
  slow_speed: ({ value, source }) =>
    `A download ran at ${quantity(value, 'Mbps')}${source.ok ? '' : ' and did not finish'}.`,
  weak_signal: ({ value, durationMs }, network) =>
    `Weak for ${lengthOfTime(durationMs)}, down to ${quantity(value, SIGNAL_UNITS[network])}.`,
  timeout: ({ source }) => failedRequest(source),
  server_error: ({ source }) =>
    `The ${ADDRESS_NAMES[source.kind]} ${serverBehaviour(source)}. This does not count against the site.`,
  paused: ({ cause, durationMs }) =>
    `${cause === 'frozen' ? 'The phone held the app up' : 'The app was in the background'} for ${lengthOfTime(durationMs)}. Nothing was measured.`,
};

/** An event as it is stored, with its facts put into a sentence. */
export const describeEvent = (event, network) => ({
  t: event.t,
  type: event.type,
  detail: DETAILS[event.type](event, network),
  durationMs: event.durationMs ?? null,
  endT: event.endT ?? null,
  value: event.value ?? null,
  cause: event.cause ?? null,
});
