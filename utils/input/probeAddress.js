export const PROBE_FILES = { latencyUrl: 'ping.txt', testFileUrl: 'test-file.bin' };

const LENGTH_LIMIT = 2000;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const HAS_SCHEME = /^[a-z][a-z\d+-]*:\/|^https?:/i;
const NOT_AN_ADDRESS = { error: 'This is not a web address. It should look like https://example.com/file.' };

function toUrl(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** A probe address as typed, made clean. Blank gives null. */
export function parseProbeAddress(text) {
  if (text.length > LENGTH_LIMIT) return { error: `Use at most ${LENGTH_LIMIT} characters.` };
  // Phone keyboards put a space after punctuation.
  const typed = text
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\uFEFF]/g, '')
    .trim()
    .replace(/\s*([:/.])\s*/g, '$1');
  if (typed === '') return { value: null };
  if (/\s/.test(typed)) return { error: 'The address has a space in it. Remove it, or write it as %20.' };

  const url = toUrl(HAS_SCHEME.test(typed) ? typed : `https://${typed}`);
  if (!url) return NOT_AN_ADDRESS;
  const hostname = url.hostname.toLowerCase();
  const isLoopback = LOOPBACK.test(hostname);
  const protocol = isLoopback && !HAS_SCHEME.test(typed) ? 'http:' : url.protocol;

  if (protocol !== 'https:' && !(protocol === 'http:' && isLoopback)) {
    return { error: 'Use an address that starts with https://. Phones refuse unencrypted ones.' };
  }
  if (!isLoopback && !/[.:]/.test(hostname)) return NOT_AN_ADDRESS;
  // The phone's URL parser leaves such a host as it is, so every answer would seem to come from another one.
  if (/[^ -~]/.test(hostname)) return { error: 'Write the host in plain letters, or in its xn-- form.' };
  if (url.username || url.password) return { error: 'Use an address without a user name or password.' };
  return { value: `${protocol}//${url.host.toLowerCase()}${url.pathname}${url.search}` };
}

/** Both probe addresses, from the address of the folder that holds the two files. Blank gives none. */
export function addressesInFolder(folderAddress = '') {
  const { value, error } = parseProbeAddress(folderAddress);
  if (error) throw new Error(`The probe address "${folderAddress}" cannot be used. ${error}`);
  const inFolder = (file) => value && value.replace(/\/*(\?.*)?$/, `/${file}$1`);
  return { latencyUrl: inFolder(PROBE_FILES.latencyUrl), testFileUrl: inFolder(PROBE_FILES.testFileUrl) };
}
