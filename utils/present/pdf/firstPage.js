import { sum } from 'd3-array';
import { logoSvg } from '../../../styles/logo.js';
import { marksLegend } from '../charts/shapes.js';
import { dotted } from '../runLabels.js';
import { displayUnit } from '../units.js';
import { chartSvg, statusMark, stripDrawing, stripLegend } from './drawings.js';
import { markup, trusted } from './html.js';
import { table } from './table.js';

const LONG_NAME = 30;
const LINE = { characters: 108, height: 18 };
const CHART_HEIGHT = { least: 40, most: 116, shared: 410 };

// The charts give way to long advice, so that the page always fits on Letter, the shorter paper.
function chartHeight({ reason, advice }) {
  const lines = sum([reason, ...advice], (text) => Math.ceil(text.length / LINE.characters));
  const height = Math.floor((CHART_HEIGHT.shared - lines * LINE.height) / 3);
  return Math.min(CHART_HEIGHT.most, Math.max(CHART_HEIGHT.least, height));
}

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

function chartFigures(report) {
  const { charts, units } = report;
  const height = chartHeight(report);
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
export function firstPage(report) {
  const { siteName, period, setting, outcome, reason, checks, advice, strip, charts, caveat } = report;
  return markup`<section class="first">
    <header>${trusted(logoSvg())}<b>Tillworthy</b><span class="muted">Card terminal network report</span></header>
    <h1 class="${siteName.length > LONG_NAME && 'long'}"><bdi>${siteName}</bdi></h1>
    <p class="muted">${dotted(period, setting)}</p>
    <div class="verdict ${outcome.tone}">
      <b class="word">${outcome.word}</b>
      <div><b class="headline">${outcome.headline}</b><p>${reason}</p></div>
    </div>
    ${checks.length > 0 && checksTable(checks)}
    ${advice.length > 0 && markup`<h2>What to do</h2><ol>${advice.map((item) => markup`<li>${item}</li>`)}</ol>`}
    <div class="between"><h2>The test, minute by minute</h2><span class="muted small">${stripLegend()}</span></div>
    ${stripDrawing(strip)}
    ${chartFigures(report)}
    <footer class="muted small">
      ${marksLegend(charts)} ${caveat} Measured and analysed on the device. Figures, events and method follow.
    </footer>
  </section>`;
}
