import { formatInRun } from './times.js';

// At up to 4 bytes a letter, the whole name stays inside a file system's 255.
const MOST_LETTERS = 50;

/** "Tillworthy-Harbour-Cafe-2027-01-07-1230.pdf". Only the name's letters and digits get in. */
export function reportFileName(siteName, run) {
  const words = siteName
    .normalize('NFKD')
    .replace(/([a-z])[\u0300-\u036F]+/gi, '$1')
    .replace(/['’]|\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFC')
    .match(/[\p{L}\p{N}][\p{L}\p{N}\p{Mn}\p{Mc}]*/gu);
  const site = [...(words ?? ['Site']).join('-')].slice(0, MOST_LETTERS).join('').replace(/-$/, '');
  return `Tillworthy-${site}-${formatInRun(run, 0, 'yyyy-MM-dd-HHmm')}.pdf`;
}
