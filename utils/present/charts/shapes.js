import { roundTo } from '../../rules/samples.js';
import { numeral } from '../../rules/words/quantities.js';
import { convert, displayUnit } from '../units.js';
import { minuteTicks, valueTicks } from './axes.js';
import { thinnedLines } from './thin.js';

// Labels live in the gutters, where data cannot run into them.
const GUTTER = { left: 34, right: 36, top: 6, bottom: 8 };
const TIME_AXIS_HEIGHT = 14;
const FONT_SIZE = 10;
const BUCKET_WIDTH = 2;

const snap = (length) => roundTo(length, 1);

const plotWidth = (width) => width - GUTTER.left - GUTTER.right;

export const plotHeight = ({ height, showsTimeAxis }) => height + (showsTimeAxis ? TIME_AXIS_HEIGHT : 0);

export const xAtTime = ({ durationMs }, t, width) => snap(GUTTER.left + (t / durationMs) * plotWidth(width));

/** The moment under a horizontal position on a chart. */
export function timeAtX({ durationMs }, x, width) {
  const share = (x - GUTTER.left) / plotWidth(width);
  return Math.round(Math.min(1, Math.max(0, share)) * durationMs);
}

/** A chart as a list of { tag, text?, ...SVG attributes }, for the screen and the PDF to draw as they are. */
export function chartShapes(chart, options) {
  const plot = layOut(chart, options);
  const { colors, showsTimeAxis, isLive } = options;
  return [
    ...valueAxis(plot, colors),
    ...(showsTimeAxis ? timeAxis(chart, plot, colors) : []),
    ...bandShapes(chart, plot, colors),
    ...limitLine(chart, plot, colors),
    ...dataShapes(chart, plot, colors),
    ...(isLive ? newestMarker(chart, plot, colors) : []),
  ].filter((shape) => shape.d !== '');
}

function layOut(chart, { width, height, units }) {
  const shown = (value) => convert(value, chart.unit, units);
  const counted = chart.points.filter((point) => !point.loaded);
  const [left, right] = [GUTTER.left, width - GUTTER.right];
  const [top, bottom] = [GUTTER.top, height - GUTTER.bottom];

  const lines = thinnedLines(counted, (chart.durationMs * BUCKET_WIDTH) / plotWidth(width));
  const limit = shown(chart.limit);
  const values = lines.flat().map((point) => shown(point.value));
  const ticks = valueTicks(values, limit, displayUnit(chart.unit, units));
  const [low, , high] = ticks;

  const x = (t) => xAtTime(chart, t, width);
  const y = (value) => snap(bottom - ((Math.min(value, high) - low) / (high - low)) * (bottom - top));
  return { left, right, top, bottom, lines, limit, ticks, x, y, yOf: (point) => y(shown(point.value)) };
}

const label = (text, x, y, textAnchor, colors) => ({
  tag: 'text',
  text,
  x,
  y,
  textAnchor,
  fontSize: FONT_SIZE,
  fill: colors.muted,
});

const stroke = (parts, color, strokeWidth, more) => ({
  tag: 'path',
  d: parts.join(''),
  fill: 'none',
  stroke: color,
  strokeWidth,
  ...more,
});

const valueAxis = ({ ticks, left, right, y }, colors) => [
  stroke(
    ticks.map((tick) => `M${left} ${y(tick)}H${right}`),
    colors.hairline,
    1,
  ),
  ...ticks.map((tick) => label(numeral(tick), left - 6, y(tick) + 3.5, 'end', colors)),
];

const timeAxis = ({ durationMs }, { x, bottom }, colors) =>
  minuteTicks(durationMs).map((minute, i, all) => {
    const text = all.length <= 4 || i === all.length - 1 ? `${minute} min` : String(minute);
    return label(text, x(minute * 60_000), bottom + 18, 'middle', colors);
  });

const bandShapes = ({ bands }, { x, top, bottom }, colors) =>
  ['drop', 'unobserved'].map((role) => ({
    tag: 'path',
    d: bands
      .filter((band) => band.role === role)
      .map(
        ({ start, end }) =>
          `M${x(start)} ${top}H${Math.max(x(end), snap(x(start) + 2))}V${bottom}H${x(start)}z`,
      )
      .join(''),
    fill: colors[role],
    fillOpacity: 0.3,
  }));

function limitLine({ bound }, { limit, left, right, top, bottom, y }, colors) {
  const labelY = Math.min(Math.max(y(limit), top + 4), bottom - 2);
  return [
    stroke([`M${left} ${y(limit)}H${right + 2}`], colors.muted, 1, { strokeDasharray: '3 3' }),
    label(bound, right + 6, labelY - 1.5, 'start', colors),
    label(numeral(limit), right + 6, labelY + 9, 'start', colors),
  ];
}

function dataShapes({ kind, points }, { lines, x, yOf, bottom }, colors) {
  const at = (point) => `${x(point.t)} ${yOf(point)}`;
  const rounded = { strokeLinecap: 'round', strokeLinejoin: 'round' };
  const dot = (point) => `M${at(point)}h0.01`;
  const dotted = lines.filter((line) => kind === 'download' || line.length === 1).flat();
  const loaded = points.filter((point) => point.loaded).map(dot);
  const failedAt = new Set(points.filter((point) => point.failed).map((point) => Math.round(x(point.t))));
  return [
    stroke(
      lines.map((line) => `M${line.map(at).join('L')}`),
      colors[kind],
      1.5,
      rounded,
    ),
    stroke(dotted.map(dot), colors[kind], kind === 'download' ? 3.5 : 2.5, rounded),
    stroke(loaded, colors.unobserved, 3.5, rounded),
    stroke(
      [...failedAt].map((failedX) => `M${failedX} ${bottom + 1}v4`),
      colors.drop,
      1.5,
    ),
  ];
}

function newestMarker({ kind, points }, { x, yOf }, colors) {
  const newest = points.findLast((point) => !point.loaded);
  if (!newest || newest.value === null) return [];
  const marker = { tag: 'circle', cx: x(newest.t), cy: yOf(newest), fill: colors[kind] };
  return [
    { ...marker, r: 6, fillOpacity: 0.2 },
    { ...marker, r: 3 },
  ];
}

/** Explains the marks that these charts carry, or is empty. */
export function marksLegend(charts) {
  const has = (mark) => charts.some(({ points }) => points.some((point) => point[mark]));
  return [
    has('failed') && 'Ticks under the latency chart are failed requests.',
    has('loaded') && "Grey dots were timed during the test's own download and do not count.",
  ]
    .filter(Boolean)
    .join(' ');
}
