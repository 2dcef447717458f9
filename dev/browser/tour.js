import { SAMPLE_SCENARIOS, sampleRuns } from '../sampleSites.js';

const { cafeLunch, cellar, bakery } = SAMPLE_SCENARIOS;

async function firstLaunch(app, visit) {
  await app.open();
  await visit('home-empty', 'No tests yet');
  await app.press('Start a test');
  await visit('new-test', 'Start will ask for location');
  await app.field('Note').fill('Long note. '.repeat(50));
  await app.press('Start test');
  await visit('new-test-errors', 'Enter a name for the site.');
  await app.field('Note').fill('');
  await app.field('Site name').fill(cellar.site.name);
  await app.choose('Mobile data');
  await visit('new-test-other-network', 'so that is what would be tested');
  await app.set({ connected: false });
  await visit('new-test-offline', 'The phone has no connection');
  await app.set({ connected: true });
  await app.page.evaluate(() => window.preview.services.settings.store.setState({ latencyUrl: null }));
  await visit('new-test-no-server', 'No test server is set');
}

async function settings(app, visit) {
  await app.open('/settings');
  await visit('settings', 'Default recipient');
  await app.press('Advanced');
  await app.field('Test file address').fill(await app.field('Latency address').inputValue());
  await app.press('Check addresses');
  await visit('settings-advanced', 'is not the test file');
}

async function storedResults(app, visit) {
  await app.open();
  const plans = sampleRuns(new Date());
  const recorded = await app.record(plans);
  const runs = Object.fromEntries(plans.map(({ name }, i) => [name, recorded[i]]));
  const show = async (path, ...what) => {
    await app.home();
    await app.go(path);
    await visit(...what);
  };

  await visit('home', 'Harbour Café');
  await show('/new-test', 'new-test-saved-sites', 'Or pick a saved site');
  await show(`/sites/${runs.cafeLunch.siteId}`, 'site', 'Peak times');
  await show(`/sites/${runs.cellar.siteId}`, 'site-long-name', 'Peak times');
  await app.press('Rename');
  await visit('site-edit', 'Name and note');
  await app.press('Back');
  await show(`/runs/${runs.cafeLunch.id}`, 'result-no', 'Not ready for a card terminal');
  await show(`/runs/${runs.stall.id}`, 'result-yes', 'Ready for a card terminal');
  await show(`/runs/${runs.cellar.id}`, 'result-many-faults', 'Not ready for a card terminal');
  await app.page.getByRole('img', { name: /^Download chart/ }).click();
  await visit('result-chart-touched', 'Touch a chart');
  await show(`/runs/${runs.bakery.id}`, 'result-no-signal', 'Ready for a card terminal');
  await show(`/runs/${runs.kiosk.id}`, 'result-incomplete', 'The test is incomplete');
  await show(`/runs/${runs.florist.id}`, 'result-failed', 'The test server gave no usable answer');
  await show(`/runs/${runs.cafeLunch.id}/events`, 'event-log', 'Show each');
  await app.text('Show each').first().click();
  await visit('event-log-unfolded', 'Hide');
  await show(`/runs/${runs.cellar.id}/events`, 'event-log-long', 'Network switch');
  await show(`/runs/${runs.bakery.id}/events`, 'event-log-empty', 'Nothing to report');
  await app.go(`/runs/${runs.florist.id}/events`);
  await app.choose('Drop 0');
  await visit('event-log-empty-filter', 'None of this type');
  await show(`/runs/${runs.cafeLunch.id}/report`, 'report', 'Send to');
  await app.set({ hasMailAccount: false, printFails: true });
  await show(`/runs/${runs.cellar.id}/report`, 'report-no-mail', 'No mail account');
  await app.press('Share PDF');
  await visit('report-print-failed', 'The PDF could not be built');
  await show('/runs/gone', 'not-found', 'Test not found');
}

async function liveTests(app, visit) {
  const watch = async (scenario, atSec, ...what) => {
    await app.home();
    await app.playUntil(scenario, atSec);
    await visit(...what);
    await app.stopTest();
  };
  const faultless = { ...bakery, site: { name: 'Hotel lobby' } };

  await watch(cafeLunch, 0.01, 'live-first-second', 'Starting');
  await watch(cafeLunch, 1120, 'live', '2 drops');
  await watch(cafeLunch, 915, 'live-open-drop', 'Offline for');
  await watch(cellar, 1290, 'live-network-switch', 'This counts as a drop');
  await watch(
    { ...faultless, faults: [{ at: 0, for: 300, kind: 'portal' }] },
    20,
    'live-sign-in-page',
    'Nothing has answered',
  );

  await app.home();
  await app.page.getByLabel('Search sites').fill('cafe');
  await visit('home-search', 'Harbour Café');
  await app.set({ permission: 'denied', scenario: faultless, holdAtSec: 100 });
  await app.startTest('Hotel lobby');
  await app.runUntil(100);
  await visit('live-location-denied', 'You still get a verdict');
  await app.set({ diskFull: true });
  await app.runUntil(110);
  await visit('live-storage-full', 'Readings are not being saved');
  await app.runToResult();
  await visit('result-not-saved', 'This result is not saved yet');
}

async function trouble(app, visit) {
  await app.open('/live');
  await visit('live-nothing-running', 'No test is running');
  await app.page.evaluate(() => {
    window.preview.services.results.getSite = () => Promise.reject(new Error('Unreadable'));
  });
  await app.go('/sites/any');
  await visit('unexpected-error', 'Something went wrong');
  await app.page.addInitScript(() => {
    navigator.locks.query = () => Promise.reject(new Error('Unopenable'));
  });
  await app.open();
  await visit('storage-will-not-open', 'Your results would not open');
}

/** Takes a fresh preview through every screen and state, and calls `onScreen` with the name of each. */
export async function tour(app, onScreen) {
  async function visit(name, landmark) {
    await app.text(landmark).first().scrollIntoViewIfNeeded();
    await onScreen(name);
  }
  for (const leg of [firstLaunch, settings, storedResults, liveTests, trouble]) await leg(app, visit);
}
