import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';

const ServicesContext = createContext(null);

// Every query reads the phone's own storage: it needs no network, and is not worth keeping once off screen.
const LOCAL = { networkMode: 'always', retry: false, gcTime: 0 };
const defaultOptions = { queries: { ...LOCAL, refetchOnWindowFocus: false }, mutations: LOCAL };

export function ServicesProvider({ services, children }) {
  const [queries] = useState(() => new QueryClient({ defaultOptions }));
  useEffect(
    () => services.onResultsChange(() => queries.invalidateQueries({ queryKey: ['results'] })),
    [services, queries],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider above it');
  return services;
}
