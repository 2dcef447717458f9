const networkOf = ({ connected, network }) => (connected ? network : null);

/** A LinkMonitor that reports the { connected, network, signal } in a store. */
export const createFakeLink = (store) => ({
  onChange: (listener) => store.subscribe((state) => listener(networkOf(state))),
  network: async () => networkOf(store.getState()),
  signal: async () => ({ network: networkOf(store.getState()), signal: store.getState().signal }),
});

/** An app state that reports the { away } in a store. */
export const createFakeAppState = (store) => ({
  onChange: (listener) =>
    store.subscribe(({ away }, before) => away !== before.away && listener(away ? 'background' : 'active')),
});
