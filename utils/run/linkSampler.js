import { LIMITS } from '../rules/limits.js';

/** Reads the link and its signal on schedule, and records each change of link the moment it is reported. */
export function createLinkSampler({ link, record, testedNetwork, readsSignal }) {
  let current = testedNetwork;
  const recordLink = (t) => record({ t, kind: 'link', value: null, ok: current !== null, network: current });
  recordLink(0);

  return function sampleDuring(stint, onChange) {
    const noteNetwork = (network) => {
      if (network === current) return;
      current = network;
      recordLink(Math.round(stint.now()));
      onChange({ lost: network === null || testedNetwork === 'wifi' });
    };

    const noteReading = ({ network, signal, capped }) => {
      noteNetwork(network);
      if (!readsSignal) return;
      record({ t: Math.round(stint.now()), kind: 'signal', value: signal, ok: signal !== null, capped });
    };

    // The link may have changed while the app was away, with nobody listening.
    link.network().then(stint.whileActive(noteNetwork));
    stint.own(link.onChange(stint.whileActive(noteNetwork)));
    stint.every(LIMITS.link, () => {
      const reading = readsSignal ? link.signal() : link.network().then((network) => ({ network }));
      reading.then(stint.whileActive(noteReading));
    });
  };
}
