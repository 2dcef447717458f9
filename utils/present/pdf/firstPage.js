import { logoSvg } from '../../../styles/logo.js';
import { marksLegend } from '../charts/shapes.js';
import { dotted } from '../runLabels.js';
import { displayUnit } from '../units.js';
import { chartSvg, statusMark, stripDrawing, stripLegend } from './drawings.js';
import { markup, trusted } from './html.js';
import { table } from './table.js';

export const adviceList = (advice, start = 1) =>
  markup`<ol start="${start}">${advice.map((item) => markup`<li>${item}</li>`)}</ol>`;

const checksTable = (checks) =>
  table(
    ['Check', 'Measured', 'Allowed'],
    checks.map((check) => [
      markup`${statusMark(check)}${check.label}`,
      markup`<b class="${check.result}">${check.measured}</b>`,
      markup`<span class="muted">${check.limit}</span>`,
    ]),
    'checks',
  );

function chartFigures({ charts, units }, height) {
  return charts.map(
    (chart) => markup`<figure>
      <b class="${chart.kind}">${chart.title}</b>
      ${
        chart.notice
          ? markup`<p class="muted">${chart.notice}</p>`
          : markup`<span class="muted">${displayUnit(chart.unit, units)}</span>
            ${chartSvg(chart, { units, height, showsTimeAxis: chart === charts.at(-1) })}`
      }
    </figure>`,
  );
}

/** The page that a merchant reads. */
export function firstPage(report, { hasLongName, adviceCount, chartHeight }) {
  const { siteName, period, setting, outcome, reason, checks, advice, strip, charts, caveat } = report;
  return markup`<section class="first">
    <header>${trusted(logoSvg())}<b>Tillworthy</b><span class="muted">Card terminal network report</span></header>
    <h1 class="${hasLongName && 'long'}"><bdi>${siteName}</bdi></h1>
    <p class="muted">${dotted(period, setting)}</p>
    <div class="verdict ${outcome.tone}">
      <b class="word">${outcome.word}</b>
      <div><b class="headline">${outcome.headline}</b><p>${reason}</p></div>
    </div>
    ${checks.length > 0 && checksTable(checks)}
    ${advice.length > 0 && markup`<h2>What to do${adviceCount < advice.length && ' (more on page 2)'}</h2>${adviceList(advice.slice(0, adviceCount))}`}
    <div class="between"><h2>The test, minute by minute</h2><span class="muted small">${stripLegend()}</span></div>
    ${stripDrawing(strip)}
    ${chartFigures(report, chartHeight)}
    <footer class="muted small">
      ${marksLegend(charts)} ${caveat} Measured and analysed on the device. Figures, events and method follow.
    </footer>
  </section>`;
}
