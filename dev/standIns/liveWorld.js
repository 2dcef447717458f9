import { randomUUID } from 'expo-crypto';
import { appState } from '../../utils/device/appState.js';
import { clock } from '../../utils/device/clock.js';
import { createProbe } from '../../utils/device/probe.js';
import { createFakeAppState, createFakeLink } from '../simulation/fakeLink.js';

const SIGNALS = { wifi: { good: -56, weak: -82 }, cellular: { good: 4, weak: 1 } };

/** Real time and real HTTP to the local probe host, with a link that the panel scripts. */
export function createLiveWorld(controls) {
  const signalOf = ({ connected, network, signalQuality }) =>
    (connected && SIGNALS[network][signalQuality]) || null;
  const unlessGrounded = (send) => async (options) =>
    controls.getState().connected ? send(options) : { cause: 'unreachable' };

  return {
    clock,
    link: createFakeLink(controls, signalOf),

    createProbe(addresses) {
      const probe = createProbe(addresses, { clock, newId: randomUUID });
      return { latency: unlessGrounded(probe.latency), download: unlessGrounded(probe.download) };
    },

    // A hidden tab counts as the background too, because the browser slows its timers.
    appState: {
      onChange(listener) {
        const subscriptions = [appState, createFakeAppState(controls)].map((source) =>
          source.onChange(listener),
        );
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    },
  };
}
