import { cumsum } from 'd3-array';

// Sizes are CSS pixels, chosen so that page one fits Letter, the shorter paper, with a little to spare.
const LINE = { characters: 105, height: 19 };
const CHART = { least: 60, most: 116 };
const SHARED_HEIGHT = 445;
const ONE_LINE_NAME = 24;

const linesOf = (text) => Math.ceil(text.length / LINE.characters);

/** Shares page one between advice and charts. The charts shrink first, then the last advice moves to page two. */
export function fitFirstPage({ siteName, reason, advice }) {
  const hasLongName = siteName.length > ONE_LINE_NAME;
  const heights = [...cumsum([reason, ...advice], linesOf)]
    .map((lines) => Math.floor((SHARED_HEIGHT - (lines + Number(hasLongName)) * LINE.height) / 3))
    .filter((height) => height >= CHART.least);
  return { hasLongName, adviceCount: heights.length - 1, chartHeight: Math.min(CHART.most, heights.at(-1)) };
}
