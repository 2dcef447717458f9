import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

const wifi = (site, line, more) => ({
  site,
  durationSec: 300,
  network: 'wifi',
  line: { rttMs: 44, mbps: 18, signal: -54, jitter: 0.16, ...line },
  faults: [],
  ...more,
});

const CAFE = {
  name: 'Harbour Café',
  note: 'Terminal goes beside the espresso machine. Router is in the back office.',
};
const cafe = (faults = []) => wifi(CAFE, {}, { durationSec: 1800, faults });
const stall = () =>
  wifi({ name: 'Market stall 14' }, { rttMs: 72, mbps: 9, signal: 3 }, { network: 'cellular' });

/** Invented sites, for the preview's samples, the screenshots and the benchmarks. */
export const SAMPLE_SCENARIOS = {
  cafeMorning: cafe(),
  cafeLunch: cafe([
    { at: 412, for: 21, kind: 'silent' },
    { at: 700, for: 40, kind: 'line', rttMs: 340, mbps: 6 },
    { at: 905.5, for: 11, kind: 'silent' },
  ]),
  stall: stall(),
  kiosk: wifi({ name: 'Station kiosk' }, { signal: -66 }, { faults: [{ at: 128, kind: 'stop' }] }),
  bakery: wifi({ name: 'Mill Lane Bakery' }, { signal: null, mbps: 32, rttMs: 28 }),
  florist: wifi(
    { name: 'Corner Florist' },
    {},
    { faults: [{ at: 50, for: 300, kind: 'status', target: 'download', code: 500 }] },
  ),
  cellar: wifi(
    {
      name: 'The Old Granary Wine Cellar and Tasting Room, lower bar till',
      note: 'Two floors below the router.',
    },
    { rttMs: 330, loadedRttMs: 900, mbps: 1.1, signal: -74, jitter: 0.3 },
    {
      durationSec: 1800,
      faults: [
        ...[95, 340, 610, 790, 1130, 1420, 1660].map((at, i) => ({ at, for: 8 + 3 * i, kind: 'silent' })),
        { at: 470, for: 30, kind: 'line', signal: -85 },
        { at: 490, for: 26, kind: 'linkDown' },
        { at: 960, for: 35, kind: 'away' },
        { at: 1270, for: 45, kind: 'line', network: 'cellular', signal: 2 },
      ],
    },
  ),
};

const SCHEDULE = [
  ['florist', 6, 11, 15],
  ['cellar', 5, 17, 40],
  ['bakery', 4, 9, 5],
  ['kiosk', 3, 15, 2],
  ['stall', 2, 9, 20],
  ['stall', 2, 12, 40],
  ['stall', 2, 17, 10],
  ['cafeMorning', 1, 9, 20],
  ['cafeLunch', 1, 12, 30],
];

/** The sample tests, each { name, scenario, startAt }, on the days before `today`. */
export const sampleRuns = (today) =>
  SCHEDULE.map(([name, daysAgo, hours, minutes], i) => ({
    name,
    scenario: { ...SAMPLE_SCENARIOS[name], seed: i + 1 },
    startAt: set(subDays(today, daysAgo), { hours, minutes, seconds: 0, milliseconds: 0 }).getTime(),
  }));
