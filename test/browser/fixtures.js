import { test as base, expect } from '@playwright/test';
import { createDriver } from '../../dev/browser/driver.js';
import { startExportedPreview } from '../../dev/browser/withPreview.js';

export { expect };

/** `app` is a freshly installed preview. A console error or a request to another host fails the test. */
export const test = base.extend({
  app: async ({ page }, provide) => {
    const { url, close } = await startExportedPreview();
    const complaints = [];
    page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('request', (request) => {
      if (![url, 'null'].includes(new URL(request.url()).origin)) complaints.push(request.url());
    });

    const app = createDriver(page, url);
    await app.open();
    await app.set({ permission: 'granted', playSeconds: 0 });
    await provide(app);

    await page.close();
    close();
    expect(complaints).toEqual([]);
  },
});

/** Stores a finished run and opens its Result. */
export async function openResult(app, scenario, startAt = '2027-01-07T12:30Z') {
  const [run] = await app.record([{ scenario, startAt: Date.parse(startAt) }]);
  await app.go(`/runs/${run.id}`);
  await app.button('Done').waitFor();
  return run;
}

export const storedSites = ({ page }) => page.evaluate(() => window.preview.services.results.listSites());
