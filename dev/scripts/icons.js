import { logoSvg } from '../../styles/logo.js';
import { inProject } from '../project.js';
import { withChromium } from '../server/chromium.js';

const ICONS = {
  icon: { size: 1024, radius: 0, scale: 0.95 },
  'adaptive-icon': { size: 1024, background: 'none', scale: 0.68 },
  splash: { size: 512 },
  favicon: { size: 96 },
};

await withChromium(async (browser) => {
  for (const [name, { size, ...look }] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0; display: grid">${logoSvg(look)}</body>`);
    await page.screenshot({ path: inProject('assets', `${name}.png`), omitBackground: true });
  }
});
