import { createStore } from 'zustand/vanilla';
import { createFakeProbe } from '../../test/support/fakeProbe.js';
import { conditionsAt, momentsOfChange, startOf } from './conditions.js';
import { createFakeAppState, createFakeLink } from './fakeLink.js';
import { createJitter } from './jitter.js';

/** The probe, link and app state of a scenario. Its timeline begins when the live run handed to `follow` does. */
export function createScriptedWorld(scenario, clock) {
  // Start needs a connection, so a link fault at 0 s strikes just after it.
  const conditions = createStore(() => ({ ...conditionsAt(scenario, 0), connected: true, away: false }));
  const vary = createJitter(scenario.line.jitter ?? 0, scenario.seed ?? 1);
  const upcoming = momentsOfChange(scenario);
  let origin = 0;

  const msUntilChange = () => Math.max(0, (upcoming[0] ?? Infinity) + origin - clock.monotonicNow());

  function enterNextMoment(stop) {
    const t = upcoming.shift();
    conditions.setState(conditionsAt(scenario, t));
    for (const fault of scenario.faults.filter((one) => startOf(one) === t)) {
      if (fault.kind === 'clockJump') clock.jumpWallClock(fault.bySec * 1000);
      if (fault.kind === 'stop') stop();
    }
  }

  return {
    clock,
    createProbe: () => createFakeProbe({ clock, line: { now: conditions.getState, msUntilChange, vary } }),
    appState: createFakeAppState(conditions),
    link: createFakeLink(conditions, ({ signal, network }) => vary.signal(signal, network)),

    follow(liveRun) {
      const unsubscribe = liveRun.store.subscribe(({ phase, run }) => {
        if (phase !== 'running') return;
        unsubscribe();
        origin = clock.monotonicNow();
        for (const t of upcoming) clock.setTimer(() => enterNextMoment(() => liveRun.stop(run.id)), t);
      });
      return unsubscribe;
    },
  };
}
