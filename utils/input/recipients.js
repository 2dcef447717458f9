import emailAddresses from 'email-addresses';

const LENGTH_LIMIT = 1000;
const DOMAIN = /^([\p{L}\p{N}]([\p{L}\p{M}\p{N}-]*[\p{L}\p{M}\p{N}])?\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;
const ENTRY = /(?:"[^"]*"|[^,;\n\r])+/g;
const NAMED = /^(?:"[^"]*"|[^<>@])*<([^<>]*)>$/;

function cleanAddress(text) {
  const bare = text
    .trim()
    .replace(/^mailto:/i, '')
    .replace(/\.$/, '');
  const parsed = /[\s"]/.test(bare) ? null : emailAddresses.parseOneAddress({ input: bare, rfc6532: true });
  return parsed?.domain && DOMAIN.test(parsed.domain) ? parsed.address.toLowerCase() : null;
}

function addressesIn(entry, nextEntry = '') {
  const named = entry.match(NAMED);
  if (named) return [cleanAddress(named[1])];
  // Outlook writes "Surname, Name <address>" without quotes.
  const isSurname = /^[\p{L}\p{M}' -]+$/u.test(entry) && /^\p{L}/u.test(nextEntry) && NAMED.test(nextEntry);
  return isSurname ? [] : entry.split(/\s+/).map(cleanAddress);
}

/** Email addresses as people paste them, as one clean, comma-separated text. Blank gives null. */
export function parseRecipients(text) {
  if (text.length > LENGTH_LIMIT) return { error: `Use at most ${LENGTH_LIMIT} characters.` };
  const plain = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[“”]/g, '"')
    .replace(/ *@ */g, '@');
  const entries = (plain.match(ENTRY) ?? []).map((entry) => entry.trim()).filter(Boolean);

  const found = entries.map((entry, i) => addressesIn(entry, entries[i + 1]));
  const bad = entries.find((_, i) => found[i].includes(null));
  if (bad) return { error: `“${bad}” is not an email address. It should look like name@example.com.` };
  return { value: [...new Set(found.flat())].join(', ') || null };
}

export const recipientList = (recipients) => recipients.split(', ');

export function requireRecipients(text) {
  const parsed = parseRecipients(text);
  return parsed.value === null ? { error: 'Enter an email address.' } : parsed;
}
