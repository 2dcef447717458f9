import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../context/services.js';

export const useSettings = () => useStore(useServices().settings.store);

export const useUnits = () =>
  useStore(
    useServices().settings.store,
    useShallow(({ speedUnit, wifiSignalUnit }) => ({ speedUnit, wifiSignalUnit })),
  );
