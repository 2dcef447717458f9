const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ');

// The name comes last, where right-to-left text cannot reorder the words around it.
export const reportSubject = ({ outcome, siteName }) =>
  `Tillworthy report (${outcome.word}): ${oneLine(siteName)}`;

const checkLine = ({ label, measured, limit, result }) =>
  result === 'skipped'
    ? `${label}: ${limit}`
    : `${label}: ${measured}${result === 'failed' ? `. FAILED, allowed: ${limit}` : ''}`;

const metricLine = ({ kind, title, figures: [{ label, text }] }) =>
  `${kind ? `${title}, ${label.toLowerCase()}` : title}: ${text}`;

/** The report in few enough words for a chat message. */
export function reportText({ siteName, period, setting, outcome, reason, checks, metrics, advice }) {
  const figures = checks.length > 0 ? checks.map(checkLine) : metrics.map(metricLine);
  const paragraphs = [
    [`Tillworthy: ${oneLine(siteName)}`, period, setting],
    [`${outcome.word}: ${outcome.headline}.`, reason],
    figures,
    advice.slice(0, 1).map((first) => `What to do: ${first}`),
  ];
  return paragraphs
    .map((lines) => lines.join('\n'))
    .join('\n\n')
    .trim();
}
