import { reportSubject } from '../reportText.js';
import { reportCss } from './css.js';
import { evidence } from './evidence.js';
import { firstPage } from './firstPage.js';
import { fitFirstPage } from './firstPageFit.js';
import { markup, trusted } from './html.js';

/** The whole report as a page that loads nothing. `fonts` is { regular, bold }, each a TTF in base64. */
export function reportHtml(report, fonts) {
  const fit = fitFirstPage(report);
  return markup`<!doctype html>
  <html lang="en">
    <head>
      <meta charset="utf-8">
      <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
      <title>${reportSubject(report)}</title>
      <style>${trusted(reportCss(fonts))}</style>
    </head>
    <body>${firstPage(report, fit)}${evidence(report, fit)}</body>
  </html>`.text;
}
