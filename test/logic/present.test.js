import { range } from 'd3-array';
import { SAMPLE_SCENARIOS } from '../../dev/sampleSites.js';
import { replay } from '../../dev/simulation/headlessApp.js';
import { PALETTES } from '../../styles/tokens.js';
import { valueTicks } from '../../utils/present/charts/axes.js';
import { readingAt } from '../../utils/present/charts/series.js';
import { chartShapes } from '../../utils/present/charts/shapes.js';
import { thinnedLines } from '../../utils/present/charts/thin.js';
import { eventLine, foldForPaper, logItems } from '../../utils/present/eventRows.js';
import { reportFileName } from '../../utils/present/fileName.js';
import { liveView } from '../../utils/present/liveView.js';
import { reportModel } from '../../utils/present/reportModel.js';
import { reportSubject, reportText } from '../../utils/present/reportText.js';
import { peakRows, peakSuggestion } from '../../utils/present/runLabels.js';
import { startLabel } from '../../utils/present/times.js';
import { DEFAULT_UNITS, showValue } from '../../utils/present/units.js';
import { shopClock } from '../../utils/rules/timeSlots.js';
import { fault, quick } from '../support/scenarios.js';

const OTHER_UNITS = { speedUnit: 'MB/s', wifiSignalUnit: 'bars' };
const LUNCH = { startedAt: '2027-01-07T11:30:00Z', utcOffsetMin: 60 };
const reportOf = async (scenario, units = DEFAULT_UNITS) =>
  reportModel(await replay(scenario, { startAt: LUNCH.startedAt, utcOffsetMin: 60 }), units);
const at = (time) => shopClock(Date.parse(time), 0);

describe('charts', () => {
  test('thinning keeps every extreme and every break', () => {
    const oddOnes = { 123: 900, 124: 1, 500: null };
    const lines = thinnedLines(
      range(1000).map((t) => ({ t, value: t in oddOnes ? oddOnes[t] : 40 })),
      100,
    );
    expect(lines.map((line) => line.length)).toEqual([6, 5]);
    expect(lines[0]).toEqual(
      expect.arrayContaining([
        { t: 123, value: 900 },
        { t: 124, value: 1 },
      ]),
    );
  });

  test.each([
    [[], 200, 'ms', [0, 150, 300]],
    [[40, 840], 200, 'ms', [0, 500, 1000]],
    [[0.05], 0.125, 'MB/s', [0, 0.1, 0.2]],
    [[-58], -70, 'dBm', [-90, -60, -30]],
    [[-97], -70, 'dBm', [-100, -60, -20]],
  ])('%j with a limit of %s %s gets the labels %j', (values, limit, unit, ticks) => {
    expect(valueTicks(values, limit, unit)).toEqual(ticks);
  });

  test('a drop and an absence are bands on all three, and break each line', async () => {
    const { charts } = await reportOf(quick([fault('linkDown', 101, 9), fault('away', 201, 9)]));
    const colors = PALETTES.light;
    for (const chart of charts) {
      const shapes = chartShapes(chart, { width: 370, height: 100, units: DEFAULT_UNITS, colors });
      expect(shapes.find(({ fill }) => fill === colors.drop).d).toBe('M135 6H144V92H135z');
      expect(shapes.find(({ fill }) => fill === colors.unobserved).d).toBe('M235 6H244V92H235z');
      expect(shapes.find(({ stroke }) => stroke === colors[chart.kind]).d.match(/M/g)).toHaveLength(3);
      expect(readingAt(chart, 105_000, DEFAULT_UNITS)).toMatchObject({ number: '–', remark: 'offline' });
    }
    expect(readingAt(charts[1], 70_000, DEFAULT_UNITS)).toMatchObject({ t: 62_500, text: '20 Mbps' });
  });
});

describe('units', () => {
  test('change every figure and sentence, and no verdict', async () => {
    const report = await reportOf(quick([], { line: { mbps: 0.8, signal: -78 } }), OTHER_UNITS);
    const lines = report.events.map((event) => eventLine([event], report.run, OTHER_UNITS));
    expect(report.reason).toMatch(/0\.1 MB\/s or less\. The minimum is 0\.125 MB\/s/);
    expect(report.checks.at(-1)).toMatchObject({
      measured: '1.2 bars',
      limit: '2 or better',
      result: 'failed',
    });
    expect(JSON.stringify([reportText(report), report.advice, report.metrics, lines])).not.toMatch(
      /Mbps|dBm/,
    );
  });

  test.each([
    [0.999, 'Mbps', '0.1249 MB/s'],
    [-70.04, 'dBm', '1.996 bars'],
    [-40, 'dBm', '4 bars'],
  ])('%s %s is %s', (value, unit, text) => expect(showValue(value, unit, OTHER_UNITS).text).toBe(text));

  test('a signal known only as "this or better" is shown so', () => {
    expect(showValue(-55, 'dBm', DEFAULT_UNITS, { atLeast: true }).text).toBe('≥ −55 dBm');
  });
});

describe('the event log', () => {
  test('repeats fold into a line that opens', async () => {
    const { events, run } = await reportOf(
      quick([fault('line', 50, 5, { rttMs: 840 })], { line: { rttMs: 400 } }),
    );
    const [fold, ...rest] = logItems(events, null, []);
    expect(rest).toEqual([]);
    expect(eventLine(fold.events, run, DEFAULT_UNITS).title).toBe('High latency, 60 times, up to 840 ms');
    expect(logItems(events, null, [fold.key])).toHaveLength(61);
  });

  test('drops never fold, and paper folds the rest without losing any', async () => {
    const { events, run, drops } = await reportOf(SAMPLE_SCENARIOS.cellar);
    expect(logItems(events, 'drop', [])).toHaveLength(drops.length);
    expect(foldForPaper(events, run, 30).flat()).toHaveLength(events.length);
  });
});

test.each([
  [true, fault('refused', 0, 40)],
  [false, fault('refused', 0, 40, { target: 'latency' })],
])('Live test says that nothing has answered (%s) under %j', async (isSaid, trouble) => {
  const { run, samples } = await replay(quick([trouble, { kind: 'stop', at: 20 }]));
  expect(liveView(run, samples, DEFAULT_UNITS).nothingAnswered).toBe(isSaid);
});

test('the text summary', async () => {
  expect(reportText(await reportOf(quick([fault('silent', 100.5, 9)])))).toBe(
    [
      'Tillworthy: Harbour Café',
      '7 January 2027, 12:30 to 12:35 (UTC+1)',
      'Lunch · Wi-Fi · Quick test',
      '',
      'NO: Not ready for a card terminal.',
      '1 drop, 7 s offline. A quick test allows none.',
      '',
      'Drops: 1 (7 s). FAILED, allowed: none',
      'Failed requests: 1.7%',
      'Latency, slowest 5%: 40 ms',
      'Latency, typical: 40 ms',
      'Speed, slowest 10%: 20 Mbps',
      'Signal, average: −58 dBm',
      '',
      "What to do: Wi-Fi stayed connected but the internet stopped once (7 s). Check the router's power and cable, then send this report to the internet provider (ISP).",
    ].join('\n'),
  );
});

test('a subject is one line', () => {
  expect(reportSubject({ outcome: { word: 'YES' }, siteName: 'A\r\nBcc: <b>' })).toBe(
    'Tillworthy report (YES): A Bcc: <b>',
  );
});

test.each([
  ['Harbour Café', 'Harbour-Cafe'],
  ['../<b>"Baker’s"</b>\\ a:b\n', 'b-Bakers-b-a-b'],
  ['مقهى الميناء', 'مقهى-الميناء'],
  ['海港咖啡 ☕', '海港咖啡'],
  ['☕🍰', 'Site'],
  ['𠮷'.repeat(60), '𠮷'.repeat(50)],
])('the file for %j is named after %s', (name, part) => {
  expect(reportFileName(name, LUNCH)).toBe(`Tillworthy-${part}-2027-01-07-1230.pdf`);
});

test.each([
  ['2027-01-07T23:59Z', 'Today 12:30'],
  ['2027-01-08T00:01Z', 'Yesterday 12:30'],
  ['2027-01-09T00:01Z', '7 Jan 12:30'],
  ['2028-01-01T00:01Z', '7 Jan 2027 12:30'],
])('on %s a run is from %s', (now, label) => expect(startLabel(LUNCH, at(now))).toBe(label));

test('each peak slot shows its newest completed run, and the soonest gap is suggested', () => {
  const run = (timeSlot, verdict) => ({ timeSlot, verdict, state: verdict ? 'completed' : 'incomplete' });
  const runs = [run('lunch', null), run('lunch', 'no'), run('lunch', 'yes')];
  expect(peakRows(runs).map(({ result }) => result)).toEqual(['Not tested', 'No', 'Not tested']);
  expect(peakSuggestion(runs, at('2027-01-07T14:00Z'))).toBe('Test next: evening (17:00–18:59).');
  expect(peakSuggestion(runs, at('2027-01-07T19:00Z'))).toBe('Test next: morning (09:00–10:59).');
  expect(
    peakSuggestion([...runs, run('morning', 'yes'), run('evening', 'yes')], at('2027-01-07T19:00Z')),
  ).toContain('again: lunch');
});
