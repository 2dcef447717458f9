// The inputs that more than one screen asks for.
import { parseNote, parseSiteName } from '../utils/input/siteText.js';
import { describeDuration } from '../utils/present/runLabels.js';
import { DURATIONS_SEC } from '../utils/rules/limits.js';
import { Choice } from './ui/Choice.js';
import { Field } from './ui/Field.js';

const DURATIONS = DURATIONS_SEC.map((value) => {
  const { name, minutes, megabytes } = describeDuration(value);
  return { value, label: `${name} ${minutes} min`, detail: `Uses about ${megabytes} MB` };
});

export const DurationChoice = (props) => <Choice options={DURATIONS} {...props} />;

export const SiteNameField = (props) => (
  <Field
    name="name"
    label="Site name"
    parse={parseSiteName}
    autoCapitalize="words"
    autoCorrect={false}
    enterKeyHint="done"
    {...props}
  />
);

export const NoteField = (props) => (
  <Field name="note" label="Note (optional)" parse={parseNote} multiline {...props} />
);

export const EmailField = (props) => (
  <Field
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    placeholder="name@example.com"
    {...props}
  />
);
