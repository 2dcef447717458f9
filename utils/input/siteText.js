// Like every parser in this folder, these return { value } or { error }.
import { countGraphemes } from 'unicode-segmenter/grapheme';

const NAME_LIMIT = 60;
const NOTE_LIMIT = 500;

// The longest emoji take about 15 code units, so more than this per character is a pile of accents.
const MOST_CODE_UNITS_PER_CHARACTER = 32;
const CONTROLS = /[^\P{Cc}\n\t]|[\u200B\uFEFF\u202A-\u202E\u2066-\u2069]/gu;
const INVISIBLES = /\p{Default_Ignorable_Code_Point}/gu;

const tidy = (text) => text.normalize('NFC').replace(/\r\n?/g, '\n').replace(CONTROLS, '').trim();

/** Equal for names that differ only in case, spacing, Unicode form or the style of apostrophe. */
export const siteNameKey = (name) =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .replace(INVISIBLES, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/\s/g, '')
    .normalize('NFKC');

/** Looser still, for searching: accents do not matter either. */
const searchKey = (text) =>
  siteNameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');

export function sitesMatching(sites, query) {
  const wanted = searchKey(query);
  return wanted === '' ? sites : sites.filter((site) => searchKey(site.name).includes(wanted));
}

function withinLimit(value, limit) {
  const refusal = `Use at most ${limit} characters.`;
  if (value.length > limit * MOST_CODE_UNITS_PER_CHARACTER) return { error: refusal };
  const length = countGraphemes(value);
  return length > limit ? { error: `${refusal} This has ${length}.` } : { value };
}

export function parseSiteName(text) {
  const name = tidy(text).replace(/\s+/g, ' ');
  return siteNameKey(name) === '' ? { error: 'Enter a name for the site.' } : withinLimit(name, NAME_LIMIT);
}

export function parseNote(text) {
  const note = tidy(text);
  return note === '' ? { value: null } : withinLimit(note, NOTE_LIMIT);
}
