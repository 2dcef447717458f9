import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { FONTS } from '../../styles/tokens.js';
import { inProject } from '../project.js';
import { withChromium } from './chromium.js';

const { resolve } = createRequire(inProject('package.json'));

const readFont = (family) =>
  readFileSync(resolve(`@expo-google-fonts/inter/${family.split('_')[1]}/${family}.ttf`), 'base64');

export const readFonts = () => ({ regular: readFont(FONTS.regular), bold: readFont(FONTS.bold) });

/** Does on a computer what expo-print does on a phone. */
export const printPdf = (html, format = 'A4') =>
  withChromium(async (browser) => {
    const page = await browser.newPage({ offline: true, javaScriptEnabled: false });
    await page.setContent(html);
    return page.pdf({ format, tagged: true });
  });
