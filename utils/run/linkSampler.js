import { LIMITS } from '../rules/limits.js';

/** Reads the link and its signal on schedule, and records each change of link the moment it is reported. */
export function createLinkSampler({ link, record, testedNetwork, readsSignal }) {
  let current = testedNetwork;
  let changes = 0;
  const recordLink = (t) => record({ t, kind: 'link', value: null, ok: current !== null, network: current });
  recordLink(0);

  return function sampleDuring(stint, onChange) {
    function noteNetwork(network) {
      if (network === current) return;
      current = network;
      changes += 1;
      recordLink(Math.round(stint.now()));
      onChange({ lost: network === null || testedNetwork === 'wifi' });
    }

    function noteSignal({ network, signal, capped }) {
      noteNetwork(network);
      record({ t: Math.round(stint.now()), kind: 'signal', value: signal, ok: signal !== null, capped });
    }

    // A change reported while the answer was on its way is newer than that answer.
    function poll(read, note) {
      const changesBefore = changes;
      read().then(stint.whileActive((answer) => changes === changesBefore && note(answer)));
    }
    const pollNetwork = () => poll(link.network, noteNetwork);

    // The link may have changed while the app was away, with nobody listening.
    stint.own(link.onChange(stint.whileActive(noteNetwork)));
    pollNetwork();
    stint.every(LIMITS.link, readsSignal ? () => poll(link.signal, noteSignal) : pollNetwork);
  };
}
