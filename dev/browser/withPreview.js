import { withChromium } from '../server/chromium.js';
import { PREVIEW_EXPORT } from '../server/expo.js';
import { serveExport, startPreviewServer } from '../server/previewServer.js';
import { createDriver } from './driver.js';

export const PHONE = { width: 390, height: 844 };

export const startExportedPreview = () => startPreviewServer({ serveApp: serveExport(PREVIEW_EXPORT) });

/** Serves the exported preview, and hands `work` its { url, newApp }. Each app has storage of its own. */
export async function withPreview(work) {
  const { url, close } = await startExportedPreview();
  try {
    return await withChromium((browser) => {
      const newApp = async (options) =>
        createDriver(await browser.newPage({ viewport: PHONE, ...options }), url);
      return work({ url, newApp });
    });
  } finally {
    close();
  }
}
