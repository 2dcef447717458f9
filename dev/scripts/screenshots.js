import { copyFileSync } from 'node:fs';
import { tour } from '../browser/tour.js';
import { PHONE, withPreview } from '../browser/withPreview.js';
import { inProject } from '../project.js';
import { exportPreview } from '../server/expo.js';

const VARIANTS = {
  '390-light': { viewport: PHONE, colorScheme: 'light' },
  '390-dark': { viewport: PHONE, colorScheme: 'dark' },
  '320-light': { viewport: { width: 320, height: 640 }, colorScheme: 'light' },
  '320-full-length': { viewport: { width: 320, height: 2700 }, colorScheme: 'dark' },
  tablet: { viewport: { width: 820, height: 1180 }, colorScheme: 'light' },
};
const IN_README = { home: '390-light', live: '390-dark', 'result-no': '390-light', 'event-log': '390-dark' };
const SETTLE_MS = 250;

const fileOf = (variant, name) => inProject('build', 'screenshots', variant, `${name}.png`);

exportPreview();
await withPreview(({ newApp }) =>
  Promise.all(
    Object.entries(VARIANTS).map(async ([variant, options]) => {
      const app = await newApp({ ...options, deviceScaleFactor: 2, reducedMotion: 'reduce' });
      await tour(app, async (name) => {
        await app.page.waitForTimeout(SETTLE_MS);
        await app.page.screenshot({ path: fileOf(variant, name), style: '.unfold { visibility: hidden }' });
        console.log(fileOf(variant, name));
      });
    }),
  ),
);
for (const [name, variant] of Object.entries(IN_README)) {
  copyFileSync(fileOf(variant, name), inProject('docs', 'images', `${name}.png`));
}
