import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { range } from 'd3-array';
import { SAMPLE_SCENARIOS } from '../../dev/sampleSites.js';
import { printPdf, readFonts } from '../../dev/server/printer.js';
import { replay } from '../../dev/simulation/headlessApp.js';
import { reportHtml } from '../../utils/present/pdf/reportHtml.js';
import { reportModel } from '../../utils/present/reportModel.js';
import { DEFAULT_UNITS } from '../../utils/present/units.js';
import { pagesOf, squeezed } from '../support/pdfText.js';
import { fault, quick, thorough } from '../support/scenarios.js';

const htmlOf = async (scenario) =>
  reportHtml(reportModel(await replay(scenario), DEFAULT_UNITS), readFonts());
const print = async (scenario, paper) => pagesOf(await printPdf(await htmlOf(scenario), paper));

const { cellar } = SAMPLE_SCENARIOS;
const LONGEST_TEXT = { name: 'W'.repeat(60), note: 'A long note.\n'.repeat(38) };
const EVERY_FAULT = [
  ...cellar.faults,
  fault('portal', 200, 20),
  fault('line', 1500, 40, { signal: -50 }),
  fault('linkDown', 1520, 9),
  fault('refused', 1700, 40, { target: 'latency' }),
];

for (const paper of ['A4', 'Letter']) {
  for (const [name, scenario, mostPages] of [
    ['a clean run', thorough(), 2],
    ['the worst run', { ...cellar, faults: EVERY_FAULT }, 4],
  ]) {
    test(`on ${paper}, ${name} takes up to ${mostPages} pages and page one stands alone`, async () => {
      const pages = await print({ ...scenario, site: LONGEST_TEXT }, paper);
      expect(pages.length).toBeLessThanOrEqual(mostPages);
      expect(pages[0]).toContain(squeezed('Figures, events and method follow.'));
    });
  }
}

test('every drop is listed, however many', async () => {
  const pages = await print(thorough(range(110).map((i) => fault('linkDown', 8 + i * 16, 4))));
  expect(pages.join('').match(/4sWi-Ficonnectionlost/g)).toHaveLength(110);
});

test("a site's name and note stay text", async ({ page }) => {
  const site = {
    name: '<b>"Café" a/b</b> ☕ مقهى 海港',
    note: '</style><script>alert(1)</script>\n<img src=x> &amp;',
  };
  const html = await htmlOf(quick([], { site }));
  await page.setContent(html);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(site.name);
  expect(await page.locator('.note').innerText()).toBe(site.note);
  await expect(page.locator('script, img, [src], [href]')).toHaveCount(0);

  const [first, second] = await pagesOf(await printPdf(html));
  for (const part of ['<b>"Café"a/b</b>', '☕', '海港', ...'مقهى']) expect(first).toContain(part);
  expect(second).toContain(squeezed(site.note));
});

for (const [scenario, reason] of [
  ['stopped', 'stopped after 42 s'],
  ['test-file-500', 'Speed test server unreachable'],
]) {
  test(`the report command writes a PDF with no verdict for ${scenario}`, async () => {
    const file = test.info().outputPath('report.pdf');
    execFileSync(process.execPath, ['dev/scripts/report.js', `dev/scenarios/${scenario}.json`, file]);
    const [first] = await pagesOf(readFileSync(file));
    expect(first).toContain(squeezed('No verdict'));
    expect(first).toContain(squeezed(reason));
    expect(first).not.toMatch(/YES|NO/);
  });
}
