import { createStore } from 'zustand/vanilla';
import { parseProbeAddress } from '../input/probeAddress.js';
import { SIGNAL_DISPLAY_UNITS, SPEED_DISPLAY_UNITS } from '../present/units.js';
import { DURATIONS_SEC } from '../rules/limits.js';

const SETTINGS_KEY = 'tillworthy.settings.v1';

const isText = (value) => typeof value === 'string' && value !== '';
const isAddress = (value) => isText(value) && parseProbeAddress(value).value === value;
const oneOf = (choices) => ({ initial: choices[0], isValid: (value) => choices.includes(value) });

const FIELDS = {
  defaultEmail: { initial: null, isValid: isText },
  lastEmail: { initial: null, isValid: isText },
  defaultDurationSec: oneOf(DURATIONS_SEC),
  speedUnit: oneOf(SPEED_DISPLAY_UNITS),
  wifiSignalUnit: oneOf(SIGNAL_DISPLAY_UNITS),
  testFileUrl: { initial: null, isValid: isAddress },
  latencyUrl: { initial: null, isValid: isAddress },
};

function parseOrNothing(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/** Stores only what differs from the defaults, so that a later build's probe address reaches everyone else. */
export function createSettings({ keyValueStore, builtInAddresses }) {
  const initial = Object.fromEntries(Object.entries(FIELDS).map(([name, field]) => [name, field.initial]));
  const defaults = { ...initial, ...builtInAddresses };
  const store = createStore(() => defaults);

  // A damaged field falls back to its default without taking the others with it.
  const choicesIn = (values) =>
    Object.fromEntries(
      Object.keys(FIELDS)
        .filter((name) => FIELDS[name].isValid(values[name]) && values[name] !== defaults[name])
        .map((name) => [name, values[name]]),
    );
  const show = (choices) => store.setState({ ...defaults, ...choices });

  return {
    store,
    defaults,

    load: async () => show(choicesIn(parseOrNothing(await keyValueStore.getItem(SETTINGS_KEY)))),

    /** A null value puts a field back to its default. */
    async update(changes) {
      const before = store.getState();
      const next = { ...before, ...changes };
      if (next.defaultEmail !== before.defaultEmail) next.lastEmail = null;
      const choices = choicesIn(next);
      show(choices);
      try {
        await keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(choices));
      } catch (error) {
        show(before);
        throw error;
      }
    },

    async clear() {
      await keyValueStore.removeItem(SETTINGS_KEY);
      show({});
    },
  };
}
