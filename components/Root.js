import { ExpoRoot } from 'expo-router';
import { ServicesProvider } from '../context/services.js';

const routes = require.context('../app');

/** The whole app, on whichever services its entry point hands in. */
export function Root({ services }) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
