const networkOf = ({ connected, network }) => (connected ? network : null);

/** A LinkMonitor that reports the { connected, network } in a store, and the signal that `signalOf` makes of it. */
export const createFakeLink = (store, signalOf) => ({
  onChange: (listener) => store.subscribe((state) => listener(networkOf(state))),
  network: async () => networkOf(store.getState()),
  signal: async () => ({ network: networkOf(store.getState()), signal: signalOf(store.getState()) }),
});

/** An app state that reports the { away } in a store. */
export const createFakeAppState = (store) => ({
  onChange: (listener) =>
    store.subscribe(({ away }, before) => away !== before.away && listener(away ? 'background' : 'active')),
});
