import { fault, quick, thorough } from '../support/scenarios.js';
import { expect, openResult, storedSites, test } from './fixtures.js';

async function startOn(app, scenario, holdAtSec) {
  await app.set({ scenario, holdAtSec });
  await app.startTest('Café Test', scenario.durationSec === 300 ? 'Quick' : 'Thorough');
}

test('a fresh install is empty', async ({ app }) => {
  await expect(app.text('No tests yet')).toBeVisible();
  await expect(app.button('Start a test')).toBeEnabled();
});

test('a quick test completes, and is still there after a reload', async ({ app, page }) => {
  await startOn(app, quick(), 299.9);
  await expect(page.getByRole('timer')).toContainText('0:00');
  await app.runToResult();
  await expect(app.text('YES', { exact: true })).toBeVisible();

  await page.reload();
  await expect(app.text('YES', { exact: true })).toBeVisible();
  expect(await storedSites(app)).toMatchObject([
    { name: 'Café Test', runs: [{ state: 'completed', durationSec: 300 }] },
  ]);
  await app.press('Done');
  await expect(app.button(/^Café Test\. Yes/)).toBeVisible();
});

test('20 s of airplane mode is a drop, and a NO', async ({ app }) => {
  await startOn(app, thorough([fault('linkDown', 601, 20)]), 602);
  await expect(app.text('Offline for 1 s')).toBeVisible();
  await app.runUntil(611);
  await expect(app.text('Offline for 10 s')).toBeVisible();
  await expect(app.text('Wi-Fi connection lost.').last()).toBeInViewport({ ratio: 1 });

  await app.runToResult();
  await expect(app.text('NO', { exact: true })).toBeVisible();
  await expect(app.text('1 drop, 20 s offline')).toBeVisible();
  await app.press('Event log');
  await expect(app.text('Wi-Fi connection lost. Offline for 20 s.')).toBeVisible();
});

test('800 ms of delay gives events, a NO and latency advice', async ({ app }) => {
  await startOn(app, quick([], { line: { rttMs: 800 } }), 20);
  await expect(app.text('High latency')).toHaveCount(3);
  await app.runToResult();
  await expect(app.text('NO', { exact: true })).toBeVisible();
  await expect(app.text('dedicated network')).toBeVisible();

  await app.press('Event log');
  await app.text('High latency, 60 times, up to 800 ms').click();
  await expect(app.text('A response took 800 ms.').first()).toBeVisible();
});

test('with location denied there is a banner, no signal, and still a verdict', async ({ app }) => {
  await app.set({ permission: 'undetermined' });
  await startOn(app, quick([], { line: { signal: -90 } }), 20);
  await app.answer("Don't allow");
  await expect(app.text('Location permission is off, so signal is not read')).toBeVisible();
  await expect(app.text('Not available')).toBeVisible();
  await app.runToResult();
  await expect(app.text('YES', { exact: true })).toBeVisible();
});

test('a stopped test is incomplete, and listed at its site', async ({ app }) => {
  await startOn(app, quick(), 42);
  await app.press('Stop');
  await app.answer('Keep testing');
  await app.stopTest();
  await expect(app.text('No verdict')).toBeVisible();
  await app.press('Done');
  await app.press(/^Café Test/);
  await expect(app.button(/0:42 of 5\smin Incomplete/)).toBeVisible();
  expect(await storedSites(app)).toMatchObject([{ runs: [{ state: 'incomplete', verdict: null }] }]);
});

test('Result and Event log open offline, and a new test does not start', async ({ app, context, page }) => {
  await openResult(app, quick([fault('linkDown', 101, 20)]));
  await app.press('Done');
  await Promise.all([page.waitForResponse('**/preview/line'), app.set({ connected: false })]);
  await context.setOffline(true);

  await app.press(/^Harbour Café/);
  await app.press(/Lunch · Wi-Fi/);
  await expect(page.getByTestId('metric')).toHaveCount(6);
  await expect(page.getByRole('img', { name: / chart\. From/ })).toHaveCount(3);
  await app.press('Event log');
  await expect(app.text('12:31:41')).toBeVisible();
  await app.go('/new-test');
  await expect(app.button('No network')).toBeDisabled();
});

test('runs at 09:20, 12:30 and 17:10 tick all three peak times', async ({ app, page }) => {
  const plan = (time, faults) => ({
    scenario: quick(faults),
    startAt: Date.parse(`2027-01-05T${time}Z`),
  });
  await app.record([plan('09:20'), plan('12:30', [fault('linkDown', 9, 9)]), plan('17:10')]);
  await app.press(/^Harbour Café\. Yes.*Morning: Yes\. Lunch: No\. Evening: Yes/);
  for (const name of [
    'Morning, 09:00–10:59: tested, Yes',
    'Lunch, 12:00–13:59: tested, No',
    'Evening, 17:00–18:59: tested, Yes',
  ]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
});

test('deleting a site takes its runs with it', async ({ app }) => {
  const [run] = await app.record([{ scenario: quick() }, { scenario: quick() }]);
  await app.press(/^Harbour Café/);
  await app.press('Delete site');
  await app.answer('Delete site');
  await expect(app.text('No tests yet')).toBeVisible();
  await app.go(`/runs/${run.id}`);
  await expect(app.text('Test not found')).toBeVisible();
});

test('falling back to mobile data is logged and flagged', async ({ app }) => {
  await startOn(app, quick([fault('line', 61, 300, { network: 'cellular', signal: 4 })]), 70);
  await expect(app.text('The phone switched to mobile data')).toBeVisible();
  await app.runToResult();
  await expect(app.text(/offline.*switched from Wi-Fi to mobile data/)).toBeVisible();
  await app.press('Event log');
  await app.choose('Network switch 1');
  await expect(app.text('The phone switched from Wi-Fi to mobile data.')).toBeVisible();
  await expect(app.text('fell back')).toHaveCount(0);
});
