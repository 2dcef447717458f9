import axios from 'axios';
import { createStore } from 'zustand/vanilla';
import { SHOP_LINE } from '../server/shopLine.js';

/** Everything that the panel can set. A change to the line is passed on to the probe host. */
export function createControls() {
  const controls = createStore(() => ({
    line: SHOP_LINE,
    connected: true,
    network: 'wifi',
    signalQuality: 'good',
    away: false,
    permission: 'undetermined',
    hasMailAccount: true,
    printFails: false,
    diskFull: false,
    // The next test plays this scenario in `playSeconds` (0 is as fast as it goes), waiting at `holdAtSec`.
    scenario: null,
    playSeconds: 15,
    holdAtSec: Infinity,
    dialog: null,
    waitsForOtherTab: false,
  }));

  const sendLine = ({ line, connected }) =>
    axios.put('/preview/line', { ...line, cut: line.cut || !connected });
  sendLine(controls.getState());
  controls.subscribe(
    (now, before) => (now.line !== before.line || now.connected !== before.connected) && sendLine(now),
  );

  return {
    ...controls,

    /** Shows { title, message?, draft?, buttons } and resolves to the label of the button pressed. */
    async ask(dialog) {
      const answer = await new Promise((resolve) => controls.setState({ dialog: { ...dialog, resolve } }));
      controls.setState({ dialog: null });
      return answer;
    },
  };
}
