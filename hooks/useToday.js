import { useEffect, useState } from 'react';
import { useServices } from '../context/services.js';
import { shopClock } from '../utils/rules/timeSlots.js';

/** The phone's date and time. It is read again when the app comes back, so that "Today" does not go stale. */
export function useToday() {
  const { clock, appState } = useServices();
  const [, noteAppState] = useState('active');
  useEffect(() => appState.onChange(noteAppState), [appState]);
  return shopClock(clock.wallNow(), clock.utcOffsetMin());
}
