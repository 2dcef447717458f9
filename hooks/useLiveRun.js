import { usePreventRemove } from 'expo-router/react-navigation';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/services.js';
import { liveView } from '../utils/present/liveView.js';
import { useAction } from './useAction.js';

/** One field of the live run's store. */
export const useLiveRun = (field) => useStore(useServices().liveRun.store, (state) => state[field]);

export function useLiveView(run, units) {
  const samples = useLiveRun('samples');
  return useMemo(() => liveView(run, samples, units), [run, samples, units]);
}

/** Stop, after a question. Going back asks the same one. */
export function useStopTest(run) {
  const { liveRun, confirm } = useServices();
  const stop = useAction(async () => {
    const agreed = await confirm({
      title: 'Stop the test?',
      message: 'It will be saved as incomplete, with no verdict.',
      confirmLabel: 'Stop test',
      cancelLabel: 'Keep testing',
    });
    if (agreed) await liveRun.stop(run.id);
  });
  usePreventRemove(useLiveRun('phase') === 'running', () => stop.run());
  return stop.run;
}
