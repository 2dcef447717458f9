import { createHeadlessApp } from '../../dev/simulation/headlessApp.js';
import { quick } from './scenarios.js';

/** The app's services, opened as at launch. */
export async function launch(device) {
  const { services } = await createHeadlessApp(quick(), device);
  await services.open();
  return services;
}
