import { LIMITS } from '../limits.js';

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const times = (count) => ['once', 'twice'][count - 1] ?? `${count} times`;

export const listed = (items) =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items[0];

export const NETWORK_NAMES = {
  wifi: 'Wi-Fi',
  cellular: 'mobile data',
  ethernet: 'Ethernet',
  other: 'another network',
};

export const networkLabel = (network) => capitalised(NETWORK_NAMES[network]);

export function slotHours(slot) {
  const [first, last] = LIMITS.peakHours[slot].map((hour) => String(hour).padStart(2, '0'));
  return `${first}:00–${last}:59`;
}

export const slotWithHours = (slot) => `${slot} (${slotHours(slot)})`;

export function dropCause(cause, network) {
  const name = networkLabel(network);
  return {
    link_lost: `${name} connection lost`,
    weak_signal: `${name} lost after its signal turned weak`,
    upstream: `${name} stayed on, internet stopped`,
    redirected: 'Requests redirected, as by a sign-in page',
    fallback: 'Wi-Fi lost, phone fell back to mobile data',
  }[cause];
}

/** What an address did with a failed request, to follow "It" or its name. */
export const serverBehaviour = ({ cause, status }) =>
  ({
    timeout: 'did not answer in time',
    unreachable: 'could not be reached',
    redirected: 'redirected to another host',
    status: `answered with an error (HTTP ${status})`,
    wrong_body: 'sent something other than the expected file',
  })[cause];

export const ADDRESS_NAMES = { latency: 'latency address', download: 'test file address' };
