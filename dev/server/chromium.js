import { chromium } from '@playwright/test';
import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function chromiumPath() {
  const found =
    process.env.CHROMIUM_PATH ?? COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program file.');
  return found;
}

// Without hinting, text is spaced as it is on a phone and on paper.
export const launchOptions = () => ({ executablePath: chromiumPath(), args: ['--font-render-hinting=none'] });

export async function withChromium(work) {
  const browser = await chromium.launch(launchOptions());
  try {
    return await work(browser);
  } finally {
    await browser.close();
  }
}
