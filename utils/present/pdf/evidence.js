import { dropCause } from '../../rules/words/phrases.js';
import { lengthOfTime } from '../../rules/words/quantities.js';
import { eventLine, foldForPaper } from '../eventRows.js';
import { methodOf } from '../method.js';
import { dotted, networkAndLength } from '../runLabels.js';
import { clockTime, elapsedOf, formatInRun, utcOffsetLabel } from '../times.js';
import { statusMark } from './drawings.js';
import { adviceList } from './firstPage.js';
import { markup } from './html.js';
import { table, tight } from './table.js';

const MOST_EVENT_LINES = 30;
const MOST_NOTE_LINES = 5;
const NONE = markup`<p class="muted">None.</p>`;

const section = (title, body) => markup`<section><h2>${title}</h2>${body}</section>`;
const unbroken = (content) => markup`<div class="whole">${content}</div>`;

// A note of many short lines would take a page of its own.
function compact(note) {
  const lines = note.split(/\s*\n\s*/);
  return lines.join(lines.length > MOST_NOTE_LINES ? ' / ' : '\n');
}

const figuresTable = ({ metrics }) =>
  table(
    ['Measure', 'Figures', 'Basis'],
    metrics.map(({ title, figures, basis }) => [
      tight(title),
      figures.map(
        ({ label, text }, i) => markup`${i > 0 && ' · '}${tight(markup`${label}: <b>${text}</b>`)}`,
      ),
      tight(basis),
    ]),
  );

function dropsTable({ drops, run }) {
  if (drops.length === 0) return NONE;
  return table(
    ['No.', `From (${utcOffsetLabel(run)})`, 'Until', 'Length', 'Cause'],
    drops.map(({ start, end, durationMs, cause }, i) => [
      i + 1,
      clockTime(run, start),
      end < elapsedOf(run) ? clockTime(run, end) : 'end of test',
      markup`<b class="tight">${lengthOfTime(durationMs)}</b>`,
      dropCause(cause, run.network),
    ]),
  );
}

function eventsTable({ events, run, units }) {
  const others = events.filter(({ type }) => type !== 'drop' && type !== 'restore');
  if (others.length === 0) return NONE;
  return table(
    [`Time (${utcOffsetLabel(run)})`, 'Into test', 'Event', 'Detail'],
    foldForPaper(others, run, MOST_EVENT_LINES)
      .map((fold) => eventLine(fold, run, units))
      .map(({ clock, intoRun, title, detail }) => [clock, intoRun, tight(title), detail]),
  );
}

const peaksTable = ({ peaks }) =>
  table(
    ['Time of day', 'Hours', 'Result', 'Latest completed test'],
    peaks.map(({ name, hours, run, ...status }) => [
      name,
      hours,
      markup`${statusMark(status)}${status.result}`,
      run && dotted(formatInRun(run, 0, 'd MMMM yyyy, HH:mm'), networkAndLength(run)),
    ]),
  );

const methodTable = ({ run }) =>
  table(
    [],
    methodOf(run).map(([topic, text]) => [tight(topic), text]),
  );

/** The pages that an internet provider acts on. */
export const evidence = (report, { adviceCount }) => [
  markup`<p class="muted small"><bdi>${report.siteName}</bdi> · ${report.period}</p>`,
  adviceCount < report.advice.length &&
    section('What to do, continued', adviceList(report.advice.slice(adviceCount), adviceCount + 1)),
  report.notes.map(({ label, text }) => section(label, markup`<p class="note">${compact(text)}</p>`)),
  unbroken(section('Figures', figuresTable(report))),
  section('Drops', dropsTable(report)),
  section('Other events', eventsTable(report)),
  unbroken(section('Peak times at this site', peaksTable(report))),
  unbroken(section('Method', methodTable(report))),
];
