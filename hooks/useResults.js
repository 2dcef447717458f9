import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/services.js';
import { reportModel } from '../utils/present/reportModel.js';
import { useUnits } from './useSettings.js';

// Results change only through this app, which invalidates these queries when they do.
function useResults(key, read) {
  const { results } = useServices();
  return useQuery({ queryKey: ['results', ...key], queryFn: () => read(results), staleTime: Infinity });
}

export const useSites = () => useResults(['sites'], (results) => results.listSites());

export const useSite = (id) => useResults(['site', id], (results) => results.getSite(id));

/** A finished run that storage has refused so far. */
export const useUnsavedRun = (id) => useStore(useServices().unsavedRuns, (runs) => runs[id]);

/** The query of a finished run, whose data is its report model, or null if there is no such run. */
export function useReport(id) {
  const units = useUnits();
  const { unsavedRuns } = useServices();
  const { data, error, refetch } = useResults(['run', id], async (results) => {
    const stored = unsavedRuns.getState()[id] ?? (await results.getRun(id));
    const site = stored?.summary && (await results.getSite(stored.run.siteId));
    return site ? { ...stored, site } : null;
  });
  return { data: useMemo(() => data && reportModel(data, units), [data, units]), error, refetch };
}
