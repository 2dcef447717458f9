import { createScriptedWorld } from '../simulation/scriptedWorld.js';
import { createVirtualClock } from '../simulation/virtualClock.js';

const FRAME_MS = 100;

const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

// A message is the quickest way to a new task: nested timeouts are held to 4 ms each.
function createSettle() {
  const { port1, port2 } = new MessageChannel();
  return () =>
    new Promise((resolve) => {
      port1.onmessage = resolve;
      port2.postMessage(null);
    });
}

/** Gives the app one clock, probe, link and app state: the live world's, or a scenario's while one plays. */
export function createScenarioPlayer(controls, liveWorld) {
  const settle = createSettle();
  const viewers = new Set();
  let world = liveWorld;
  let isInFrame = false;

  async function drive({ clock }, durationSec, store) {
    const isOver = () => store.getState().phase !== 'running';
    let frameAt = performance.now();
    while (!isOver()) {
      const { playSeconds, holdAtSec } = controls.getState();
      const realMs = Math.max(1, performance.now() - frameAt);
      frameAt += realMs;
      const stepMs = Math.min((realMs * durationSec) / playSeconds, holdAtSec * 1000 - clock.monotonicNow());
      isInFrame = true;
      await clock.advance(Math.max(0, stepMs), isOver);
      isInFrame = false;
      viewers.forEach((viewer) => viewer());
      if (!isOver()) await wait(FRAME_MS);
    }
  }

  return {
    device: {
      clock: {
        monotonicNow: () => world.clock.monotonicNow(),
        wallNow: () => world.clock.wallNow(),
        utcOffsetMin: liveWorld.clock.utcOffsetMin,
        setTimer: (callback, delayMs) => world.clock.setTimer(callback, delayMs),
      },
      createProbe: (addresses) => world.createProbe(addresses),
      link: {
        onChange: (listener) => world.link.onChange(listener),
        network: () => world.link.network(),
        signal: () => world.link.signal(),
      },
      appState: { onChange: (listener) => world.appState.onChange(listener) },
    },

    /** The same live run, but Start plays the chosen scenario, and screens redraw once a frame and not once a tick. */
    wrap(liveRun) {
      const { store } = liveRun;
      store.subscribe(({ phase }) => {
        if (phase === 'finishing' || phase === 'idle') world = liveWorld;
        if (!isInFrame) viewers.forEach((viewer) => viewer());
      });

      async function start(test, scenario = controls.getState().scenario, wallStart = Date.now()) {
        if (!scenario || store.getState().phase !== 'idle') return liveRun.start(test);
        world = createScriptedWorld(scenario, createVirtualClock({ wallStart, settle }));
        const unfollow = world.follow(liveRun);
        const run = await liveRun.start(test).finally(unfollow);
        drive(world, test.durationSec, store);
        return run;
      }

      function subscribe(viewer) {
        viewers.add(viewer);
        return () => viewers.delete(viewer);
      }

      return { ...liveRun, start, store: { ...store, subscribe } };
    },
  };
}
