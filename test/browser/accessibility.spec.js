import { AxeBuilder } from '@axe-core/playwright';
import { tour } from '../../dev/browser/tour.js';
import { expect, test } from './fixtures.js';

for (const colorScheme of ['light', 'dark']) {
  test(`no screen has a serious or critical violation in ${colorScheme}`, async ({ app, page }) => {
    test.setTimeout(600_000);
    await page.emulateMedia({ colorScheme });
    const found = [];
    await tour(app, async (screen) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().include('main').analyze();
      for (const { id, nodes } of violations.filter(({ impact }) =>
        ['serious', 'critical'].includes(impact),
      )) {
        found.push(`${screen}: ${id}: ${nodes[0].html}`);
      }
    });
    expect(found).toEqual([]);
  });
}
