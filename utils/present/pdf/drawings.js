import { PALETTES } from '../../../styles/tokens.js';
import { spokenSummary } from '../charts/series.js';
import { chartShapes, plotHeight } from '../charts/shapes.js';
import { STRIP_LEGEND } from '../strip.js';
import { markup } from './html.js';

const colors = PALETTES.light;
const CHART_WIDTH = 700;

const attributeName = (prop) => prop.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

const shapeSvg = ({ tag, text, ...props }) =>
  markup`<${tag}${Object.entries(props).map(([prop, value]) => markup` ${attributeName(prop)}="${value}"`)}>${text}</${tag}>`;

export function chartSvg(chart, { units, height, showsTimeAxis }) {
  const shapes = chartShapes(chart, { width: CHART_WIDTH, height, units, colors, showsTimeAxis });
  const fullHeight = plotHeight({ height, showsTimeAxis });
  return markup`<svg viewBox="0 0 ${CHART_WIDTH} ${fullHeight}" role="img" aria-label="${spokenSummary(chart, units)}">
    ${shapes.map(shapeSvg)}
  </svg>`;
}

// A pass is an outline and a failure is solid, so that they differ on a monochrome printer.
const MARKS = {
  yes: { fill: colors.yesTint, ink: colors.yes, d: 'M5 8.3l2.1 2.1L11 6' },
  no: { fill: colors.no, ink: colors.onSolid, d: 'M5.5 5.5l5 5m0-5l-5 5' },
  muted: { fill: 'none', ink: colors.muted, d: 'M5.5 8h5' },
};

export function statusMark({ tone, result }) {
  const { fill, ink, d } = MARKS[tone];
  return markup`<svg class="mark" viewBox="0 0 16 16" role="img" aria-label="${result}">
    <circle cx="8" cy="8" r="7.2" fill="${fill}" stroke="${colors[tone]}" stroke-width="1.2"/>
    <path d="${d}" fill="none" stroke="${ink}" stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

export const stripDrawing = ({ segments, spoken }) =>
  markup`<div class="strip" role="img" aria-label="${spoken}">
    ${segments.map(({ role, left, width }) => markup`<i class="${role}" style="left:${left};width:${width}"></i>`)}
  </div>`;

export const stripLegend = () =>
  Object.entries(STRIP_LEGEND).map(([role, name]) => markup`<i class="key ${role}"></i>${name}`);
