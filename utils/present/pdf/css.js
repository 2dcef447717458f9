import { PALETTES, PAPER } from '../../../styles/tokens.js';

const c = PALETTES.light;

const fontFace = (base64, weight) =>
  `@font-face { font-family: Inter; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;

const verdictTone = (tone) =>
  `.verdict.${tone} { background: ${c[`${tone}Tint`]}; border-color: ${c[tone]}; }
   .verdict.${tone} .word { color: ${c[tone]}; }`;

// No page size is set, so the same layout fills A4 or Letter.
export const reportCss = (fonts) => `
  ${fontFace(fonts.regular, 400)}
  ${fontFace(fonts.bold, 700)}
  @page {
    margin: ${PAPER.margin}pt;
    @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 9px Inter; color: ${c.muted}; }
  }
  * { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 12px/1.42 Inter, sans-serif; color: ${c.text}; overflow-wrap: anywhere; font-feature-settings: 'calt' 0; }
  h1 { font-size: 26px; line-height: 1.2; margin-top: 12px; }
  h1.long { font-size: 19px; }
  h2 { font-size: 13.5px; margin: 18px 0 5px; break-after: avoid; page-break-after: avoid; }
  .first h2 { margin-top: 12px; }
  .first { break-after: page; page-break-after: always; }
  tr, li, figure, .whole { break-inside: avoid; page-break-inside: avoid; }
  .muted, th { color: ${c.muted}; font-weight: 400; }
  .small, th { font-size: 10.5px; }
  .between { display: flex; justify-content: space-between; align-items: baseline; }

  header { display: flex; align-items: center; }
  header svg { width: 24px; height: 24px; margin-right: 8px; }
  header b { flex: 1; font-size: 15px; }
  footer { border-top: 1px solid ${c.hairline}; margin-top: 8px; padding-top: 6px; }

  .verdict { display: flex; align-items: center; border: 1.5px solid; border-radius: 10px; margin-top: 10px; padding: 10px 18px; }
  .verdict .word { font-size: 38px; line-height: 1.15; margin-right: 18px; white-space: nowrap; }
  .verdict.caution .word { font-size: 24px; }
  .verdict .headline { font-size: 15px; }
  ${['yes', 'no', 'caution'].map(verdictTone).join('\n')}

  table { width: 100%; border-collapse: collapse; }
  th, td { border-bottom: 1px solid ${c.hairline}; padding: 3.5px 14px 3.5px 0; text-align: left; vertical-align: top; overflow-wrap: break-word; }
  th:last-child, td:last-child { padding-right: 0; }
  th, .tight { white-space: nowrap; }
  .checks { margin-top: 6px; }
  .checks th + th, .checks td + td { text-align: right; }
  .failed { color: ${c.no}; }
  .mark { width: 15px; height: 15px; margin-right: 7px; vertical-align: -3px; }
  ol { padding-left: 18px; }
  li + li { margin-top: 2px; }
  .note { white-space: pre-line; unicode-bidi: plaintext; }

  .strip { position: relative; height: 11px; border: 1px solid ${c.outline}; border-radius: 6px; overflow: hidden; margin: 0 5.1% 8px 4.8%; }
  .strip i { position: absolute; top: 0; bottom: 0; }
  .key { display: inline-block; width: 14px; height: 8px; border: 1px solid ${c.outline}; border-radius: 2px; margin: 0 4px 0 12px; }
  .online { background: ${c.online}99; }
  .drop { background: ${c.drop}; }
  .unobserved { background: ${c.card}; border-top: 3px solid ${c.unobserved}; border-bottom: 3px solid ${c.unobserved}; }
  figure svg { display: block; width: 100%; }
  figure p { padding: 4px 0 8px; }
  ${['signal', 'download', 'latency'].map((kind) => `.${kind} { color: ${c[kind]}; }`).join('\n')}
`;
