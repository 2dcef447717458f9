import { useStore } from 'zustand';
import { SHOP_LINE } from '../server/shopLine.js';
import { Select, Toggle } from './inputs.js';

const scenarioFiles = require.context('../scenarios', false, /\.json$/);
const SCENARIOS = Object.fromEntries(
  scenarioFiles.keys().map((key) => [scenarioFiles(key).name, scenarioFiles(key)]),
);

const inUnit = (unit, values) => Object.fromEntries(values.map((value) => [`${value} ${unit}`, value]));

export function Panel({ preview: { controls, services, play, loadSampleSites } }) {
  const state = useStore(controls);
  const isBusy = useStore(services.liveRun.store, ({ phase }) => phase !== 'idle') || state.diskFull;
  const bind = (name) => ({ value: state[name], onChange: (value) => controls.setState({ [name]: value }) });
  const bindLine = (name) => ({
    value: state.line[name],
    onChange: (value) => controls.setState({ line: { ...state.line, [name]: value } }),
  });

  return (
    <aside className="panel" aria-label="Preview controls">
      <h2>Preview controls</h2>
      <p className="remark">
        Real: the screens, the engine, SQLite, HTTP to a local probe host, and the PDF. Simulated: the line’s
        speed, the link, signal, permission, dialogs, mail and sharing. A verdict here says nothing about your
        own connection. Hiding this tab pauses a test, as leaving the app does.
      </p>
      <button disabled={isBusy} onClick={loadSampleSites}>
        Load sample sites
      </button>

      <fieldset>
        <legend>Scenario on a fast clock</legend>
        <Select
          label="Next test plays"
          options={{ 'None: real HTTP': null, ...SCENARIOS }}
          {...bind('scenario')}
        />
        <Select label="A whole test takes" options={inUnit('s', [3, 15, 60])} {...bind('playSeconds')} />
        <button disabled={isBusy || !state.scenario} onClick={() => play(state.scenario)}>
          Play it now
        </button>
      </fieldset>

      <fieldset>
        <legend>Probe host</legend>
        <Toggle label="Cut the line" {...bindLine('cut')} />
        <Select
          label="Delay"
          options={inUnit('ms', [SHOP_LINE.rttMs, 250, 800, 2500])}
          {...bindLine('rttMs')}
        />
        <Select
          label="Throttle"
          options={inUnit('Mbps', [SHOP_LINE.mbps, 2, 0.8, 0.4])}
          {...bindLine('mbps')}
        />
        <Select
          label="Answer 500 for"
          options={{ Nothing: null, 'The test file': 'download', Latency: 'latency' }}
          {...bindLine('broken')}
        />
      </fieldset>

      <fieldset>
        <legend>Phone</legend>
        <Toggle
          label="Airplane mode"
          value={!state.connected}
          onChange={(isOn) => controls.setState({ connected: !isOn })}
        />
        <Select label="Link" options={{ 'Wi-Fi': 'wifi', 'Mobile data': 'cellular' }} {...bind('network')} />
        <Select
          label="Reception"
          options={{ Good: 'good', Weak: 'weak', Unreadable: 'none' }}
          {...bind('signalQuality')}
        />
        <Select
          label="Location permission"
          options={{
            'Not asked yet': 'undetermined',
            Granted: 'granted',
            Denied: 'denied',
            'Not needed (iOS)': 'unavailable',
          }}
          {...bind('permission')}
        />
        <Toggle label="App in the background" {...bind('away')} />
        <Toggle label="Has a mail account" {...bind('hasMailAccount')} />
        <Toggle label="Printing fails" {...bind('printFails')} />
        <Toggle label="Storage is full" {...bind('diskFull')} />
      </fieldset>
    </aside>
  );
}
