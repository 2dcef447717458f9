import { fault, quick } from '../support/scenarios.js';
import { expect, openResult, storedSites, test } from './fixtures.js';

test.describe('Live test', () => {
  test('measures over real HTTP, sees a real cut, and survives a reload as incomplete', async ({
    app,
    page,
  }) => {
    await app.startTest('Real line');
    await expect(page.getByRole('img', { name: /^Download chart\. From/ })).toBeVisible();
    await app.press('Preview controls');
    await page.getByLabel('Cut the line').check();
    await expect(app.text('Wi-Fi stayed on, internet stopped.').first()).toBeVisible();
    await page.getByLabel('Cut the line').uncheck();
    await expect(app.text('Back online')).toBeVisible();

    await app.open();
    await app.press(/^Real line\. Incomplete/);
    await app.press(/of 5\smin Incomplete/);
    await expect(app.text('The app closed after')).toBeVisible();
    await expect(page.getByRole('img', { name: /^Latency chart\. From/ })).toBeVisible();
  });

  test('Back asks as Stop does', async ({ app, page }) => {
    await app.playUntil(quick(), 30);
    await page.goBack();
    await app.answer('Stop test');
    await expect(app.text('The test was stopped after 30 s')).toBeVisible();
  });

  test("a confirmation left open past the countdown's end does no harm", async ({ app }) => {
    await app.playUntil(quick(), 290);
    await app.press('Stop');
    await app.set({ holdAtSec: Infinity });
    await expect(app.text('Ready for a card terminal')).toBeVisible();
    await app.answer('Stop test');
    expect(await storedSites(app)).toMatchObject([{ runs: [{ state: 'completed', verdict: 'yes' }] }]);
  });
});

test.describe('New test', () => {
  test('keeps a refused name, and asks before throwing it away', async ({ app }) => {
    await app.startTest('é'.repeat(61));
    await expect(app.text('Use at most 60 characters. This has 61.')).toBeVisible();
    await app.press('Back');
    await app.answer('Keep editing');
    await expect(app.field('Site name')).toHaveValue('é'.repeat(61));
    await app.press('Back');
    await app.answer('Discard');
    await expect(app.text('No tests yet')).toBeVisible();
  });

  test('joins a site typed another way, once for a double tap', async ({ app }) => {
    await app.record([{ scenario: quick() }]);
    await app.set({ scenario: quick(), holdAtSec: 5 });
    await app.press('New test');
    await app.field('Site name').fill(' harbour  CAFE\u0301');
    await expect(app.text('will be added to “Harbour Café”')).toBeVisible();
    await app.button('Start test').evaluate((button) => [button.click(), button.click()]);
    await app.runToResult();
    expect(await storedSites(app)).toMatchObject([{ name: 'Harbour Café', runs: [{}, {}] }]);
  });

  test('keeps the focused field and Start in view when a keyboard takes the room', async ({ app, page }) => {
    await app.press('Start a test');
    await app.field('Note').focus();
    await page.setViewportSize({ width: 320, height: 280 });
    await expect(app.field('Note')).toBeInViewport({ ratio: 1 });
    await expect(app.button('Start test')).toBeInViewport({ ratio: 1 });
  });
});

test('touching a chart on Result shows the time and value there', async ({ app, page }) => {
  await openResult(app, quick([fault('line', 149, 2, { rttMs: 123 })]));
  await page.getByRole('img', { name: /^Latency chart/ }).click();
  await expect(app.text('12:32:30').last()).toBeVisible();
  await expect(app.text('123', { exact: true })).toBeVisible();
});

test.describe('Site detail', () => {
  test.beforeEach(async ({ app }) => {
    await app.record(
      [quick(), quick(), quick([], { site: { name: 'Kiosk' } })].map((scenario) => ({ scenario })),
    );
    await app.press(/^Harbour Café/);
  });

  test('deletes a run by swipe or long press, after a question', async ({ app, page }) => {
    const rows = app.button(/Wi-Fi · 5\smin/);
    const { y } = await rows.first().boundingBox();
    await page.mouse.move(300, y + 20);
    await page.mouse.down();
    await page.mouse.move(120, y + 20, { steps: 8 });
    await page.mouse.up();
    await app.answer('Delete test');
    await expect(rows).toHaveCount(1);

    for (const [answer, left] of [
      ['Cancel', 1],
      ['Delete test', 0],
    ]) {
      await rows.hover();
      await page.mouse.down();
      await page.getByRole('dialog').waitFor();
      await page.mouse.up();
      await app.answer(answer);
      await expect(rows).toHaveCount(left);
    }
  });

  test('renames, but not to a name in use', async ({ app }) => {
    await app.press('Rename');
    await app.field('Site name').fill('kiosk');
    await app.press('Save');
    await expect(app.text('Another site is already called “Kiosk”.')).toBeVisible();
    await app.field('Site name').fill('Quay Café');
    await app.field('Note').fill('By the door');
    await app.press('Save');
    await expect(app.button('Edit note')).toBeVisible();
    await app.press('Run another test');
    await expect(app.field('Site name')).toHaveValue('Quay Café');
  });
});

test.describe('Settings', () => {
  test('units and the default duration apply, and last', async ({ app, page }) => {
    await app.press('Settings');
    for (const choice of ['MB/s', 'bars', 'Thorough']) await app.choose(choice);
    await app.open('/new-test');
    await expect(page.getByRole('radio', { name: 'Thorough' })).toBeChecked();
    await app.home();
    await openResult(app, quick([], { line: { signal: -73 } }));
    await expect(app.text('it averaged 1.7 bars. The minimum is 2 bars.')).toBeVisible();
    await expect(app.text(/Mbps|dBm/)).toHaveCount(0);
  });

  test('addresses are checked, cleaned and reset', async ({ app }) => {
    await app.go('/settings?open=advanced');
    const address = app.field('Test file address');
    const builtIn = await address.inputValue();
    await app.press('Check addresses');
    await expect(app.text('This address works.')).toHaveCount(2);

    await address.fill('http://probe.example/file');
    await expect(app.text('This address works.')).toHaveCount(0);
    await app.press('Save');
    await expect(app.text('starts with https://')).toBeVisible();
    await address.fill(' Probe.example/file ');
    await app.press('Save');
    await expect(address).toHaveValue('https://probe.example/file');
    await app.press('Reset addresses');
    await app.press('Save');
    await expect(app.text('Settings saved.')).toBeVisible();
    await expect(address).toHaveValue(builtIn);
  });

  test('Delete all data removes runs, sites, settings and the PDF', async ({ app, page }) => {
    await openResult(app, quick());
    await app.press('Email report');
    await app.field('Send to').fill('owner@shop.example');
    await app.press('Open email');
    const pdfUri = await page.getByRole('link').getAttribute('href');
    await app.answer('Close');
    await page.evaluate(() => void (URL.revokeObjectURL = (uri) => (window.removedPdf = uri)));

    await app.go('/settings');
    await app.press('Delete all data');
    await app.answer('Delete everything');
    await expect(app.text('All data has been deleted.')).toBeVisible();
    expect(await storedSites(app)).toEqual([]);
    expect(await page.evaluate(() => [localStorage.length, window.removedPdf])).toEqual([0, pdfUri]);
  });
});
