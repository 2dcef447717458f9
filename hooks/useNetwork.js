import { useEffect, useState } from 'react';
import { useServices } from '../context/services.js';

/** The active network: null while offline, and undefined until it is known. */
export function useNetwork() {
  const { link, appState } = useServices();
  const [network, setNetwork] = useState();

  useEffect(() => {
    const read = () => link.network().then(setNetwork);
    read();
    // iOS does not report a change that was made in its Settings app.
    const subscriptions = [link.onChange(setNetwork), appState.onChange(read)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [link, appState]);

  return network;
}
