import { createStore } from 'zustand/vanilla';
import { Refusal } from '../refusal.js';
import { LIMITS } from '../rules/limits.js';
import { createEarlyEndCheck } from './earlyEnd.js';
import { newRun } from './newRun.js';
import { createSampleLog } from './sampleLog.js';
import { startSampler } from './sampler.js';

// phase goes idle, starting, running, finishing, idle. lastRunId names the run that finished last.
const IDLE = { phase: 'idle', run: null, siteName: null, samples: [], elapsedMs: 0, saveFailed: false };

/** The one run that can be under way, and the store that Live test reads. */
export function createLiveRun(services) {
  const { createProbe, link, appState, keepAwake, clock, newId, about, results, finisher } = services;
  const store = createStore(() => ({ ...IDLE, lastRunId: null }));
  let finishCurrent = null;

  /** Resolves to the run, or to null if one is already under way. */
  async function start({ siteName, note, durationSec, addresses, signalAccess }) {
    if (store.getState().phase !== 'idle') return null;
    store.setState({ phase: 'starting', lastRunId: null });
    try {
      const network = await link.network();
      if (!network) throw new Refusal('No network. Connect to Wi-Fi or mobile data, then start again.');
      const planned = newRun({ id: newId(), network, durationSec, addresses, signalAccess, clock, about });
      const { run, site } = await results.beginRun({ run: planned, siteName, note });
      store.setState({ phase: 'running', run, siteName: site.name });
      finishCurrent = measure(run, site.runs, createProbe(addresses));
      return run;
    } catch (error) {
      store.setState(IDLE);
      throw error;
    }
  }

  function measure(run, siteRuns, probe) {
    const log = createSampleLog();
    const earlyEnd = createEarlyEndCheck(run.network, log);
    const letSleep = keepAwake();
    let finishing = null;
    let hasNews = false;
    let saveDueAt = 0;

    function record(sample) {
      if (sample.t >= run.durationSec * 1000) return;
      log.add(sample);
      earlyEnd.note(sample);
      hasNews = true;
    }

    async function saveSamples(elapsedMs) {
      // Slow storage gets fewer, larger writes, and never a queue of them.
      saveDueAt = Infinity;
      const saveFailed = await log
        .saveWith((samples) => results.appendSamples(run.id, samples))
        .then(
          () => false,
          () => true,
        );
      saveDueAt = elapsedMs + LIMITS.save.everyMs - LIMITS.tick.everyMs / 2;
      if (!finishing) store.setState({ saveFailed });
    }

    function onTick(elapsedMs) {
      if (earlyEnd.isHopeless(elapsedMs)) return finish('measured');
      store.setState(hasNews ? { elapsedMs, samples: log.all() } : { elapsedMs });
      hasNews = false;
      if (elapsedMs >= saveDueAt) saveSamples(elapsedMs);
    }

    async function close(ending, knownElapsedMs) {
      const stoppedAt = sampler.stop();
      const elapsedMs = knownElapsedMs ?? stoppedAt;
      letSleep();
      store.setState({ phase: 'finishing', elapsedMs });
      await finisher.finish({ run, samples: log.all(), elapsedMs, ending, siteRuns, saveWith: log.saveWith });
      finishCurrent = null;
      store.setState({ ...IDLE, lastRunId: run.id });
    }

    const finish = (ending, knownElapsedMs) => (finishing ??= close(ending, knownElapsedMs));
    const onTimeUp = (durationMs) => finish('measured', durationMs);
    const readsSignal = run.signalAccess === 'granted';
    const sampler = startSampler({
      run,
      probe,
      link,
      appState,
      clock,
      readsSignal,
      record,
      onTick,
      onTimeUp,
    });
    return finish;
  }

  /** Takes the run's id, so that a confirmation answered late cannot stop the next run. */
  async function stop(runId) {
    if (store.getState().run?.id === runId) await finishCurrent('stopped');
  }

  return { store, start, stop };
}
