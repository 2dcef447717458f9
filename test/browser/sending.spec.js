import { SAMPLE_SCENARIOS } from '../../dev/sampleSites.js';
import { pagesOf, squeezed } from '../support/pdfText.js';
import { quick } from '../support/scenarios.js';
import { expect, openResult, test } from './fixtures.js';

const readAttachment = (link) => link.evaluate(async ({ href }) => [...(await (await fetch(href)).bytes())]);

async function setDefaultRecipient(app, address) {
  await app.go('/settings');
  await app.field('Default recipient').fill(address);
  await app.press('Save');
  await app.text('Settings saved.').waitFor();
  await app.press('Back');
}

test("the composer opens with the default recipient and a PDF of Result's figures", async ({ app, page }) => {
  await setDefaultRecipient(app, ' Owner@Shop.example ');
  await openResult(app, SAMPLE_SCENARIOS.cafeLunch);
  const checks = await page.getByRole('group', { name: /Measured/ }).allInnerTexts();
  const cards = await page.getByTestId('metric').allInnerTexts();
  await app.press('Email report');
  await app.press('Open email');

  const draft = page.getByRole('dialog');
  await expect(draft).toContainText('To: owner@shop.example');
  await expect(draft).toContainText('Subject: Tillworthy report (NO): Harbour Café');
  await expect(draft).toContainText('NO: Not ready for a card terminal.');
  const [first, second] = await pagesOf(
    await readAttachment(draft.getByRole('link', { name: 'Tillworthy-Harbour-Cafe-2027-01-07-1230.pdf' })),
  );

  expect([checks.length, cards.length]).toEqual([6, 6]);
  for (const check of checks) expect(first).toContain(squeezed(check));
  for (const [title, ...lines] of cards.map((card) => card.split('\n').map(squeezed))) {
    const numbers = lines.filter((line) => /^−?[\d.]+s?$/.test(line));
    expect(second).toMatch(new RegExp(`${title}[^:]*:${numbers.join('[^:]*:')}`));
  }
});

test('the last address is offered next, until the default changes', async ({ app }) => {
  await openResult(app, quick());
  await app.press('Email report');
  await app.field('Send to').fill('a@shop.example; b@shop');
  await app.press('Open email');
  await expect(app.text('“b@shop” is not an email address')).toBeVisible();
  await app.press('Back');
  await app.answer('Keep editing');
  await app.field('Send to').fill('Office <A@shop.example>; b+till@shop.example');
  await app.press('Open email');
  await app.answer('Close');

  await app.press('Back');
  await app.press('Email report');
  await expect(app.field('Send to')).toHaveValue('a@shop.example, b+till@shop.example');
  await app.press('Back');
  await setDefaultRecipient(app, 'new@shop.example');
  await app.press('Email report');
  await expect(app.field('Send to')).toHaveValue('new@shop.example');
});

test('with no mail account the PDF can be shared, once for a double tap', async ({ app, page }) => {
  const prints = [];
  page.on('request', (request) => request.url().endsWith('/pdf') && prints.push(request));
  await app.set({ hasMailAccount: false });
  await openResult(app, quick());
  await app.press('Email report');
  await expect(app.text('No mail account on this phone')).toBeVisible();
  await expect(app.button('Copy summary')).toBeVisible();

  await app.button('Share PDF').dblclick();
  await expect(page.getByRole('dialog', { name: 'Share sheet' }).getByRole('link')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.button('Share PDF')).toBeEnabled();
  expect(prints).toHaveLength(1);
});

test('a print failure is explained, and the text is still offered', async ({ app, page }) => {
  await app.set({ printFails: true });
  await openResult(app, quick());
  await app.press('Email report');
  await app.press('Share PDF');
  await expect(app.text('The PDF could not be built')).toBeVisible();
  await app.press('Copy summary');
  await expect(app.button('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'YES: Ready for a card terminal.',
  );
});
