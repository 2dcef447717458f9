import { addressesInFolder, parseProbeAddress } from '../../utils/input/probeAddress.js';
import { parseRecipients, requireRecipients } from '../../utils/input/recipients.js';
import { parseNote, parseSiteName, siteNameKey, sitesMatching } from '../../utils/input/siteText.js';

const FAMILY = '👨‍👩‍👧‍👦';

describe('site names and notes', () => {
  test.each([
    ['  Cafe\u0301 \t\n Test\u200B ', 'Café Test'],
    [FAMILY.repeat(60), FAMILY.repeat(60)],
    ['\u202EKiosk\u0000', 'Kiosk'],
  ])('%j is accepted', (typed, value) => expect(parseSiteName(typed)).toEqual({ value }));

  test.each([
    ['blank', ' \u00A0\u200B\u200D\u3164', 'Enter a name for the site.'],
    ['one too long', FAMILY.repeat(61), 'Use at most 60 characters. This has 61.'],
    ['a pasted book', 'x'.repeat(1e6), 'Use at most 60 characters.'],
  ])('a name that is %s is refused', (_, typed, error) => expect(parseSiteName(typed)).toEqual({ error }));

  test('a note keeps its lines, may be blank, and has a limit', () => {
    expect(parseNote(' one\r\ntwo ')).toEqual({ value: 'one\ntwo' });
    expect(parseNote(' \n')).toEqual({ value: null });
    expect(parseNote('é'.repeat(501)).error).toContain('501');
  });

  test('curly apostrophes and ß match, but accents tell sites apart', () => {
    expect(siteNameKey('Baker’s Straße')).toBe(siteNameKey("BAKER'S STRASSE"));
    expect(siteNameKey('Peña')).not.toBe(siteNameKey('Pena'));
  });

  test('search ignores accents', () => {
    expect(sitesMatching([{ name: 'Harbour Café' }, { name: 'Kiosk' }], ' CAFE')).toEqual([
      { name: 'Harbour Café' },
    ]);
  });
});

describe('probe addresses', () => {
  test.each([
    [' Https://Probe.Example/File.bin ', 'https://probe.example/File.bin'],
    ['Probe.example/ping?k=1#top', 'https://probe.example/ping?k=1'],
    ['https:// probe. example/ping. txt', 'https://probe.example/ping.txt'],
    ['probe.example:8443/a', 'https://probe.example:8443/a'],
    ['localhost:8081/a', 'http://localhost:8081/a'],
    ['http://127.0.0.1/a', 'http://127.0.0.1/a'],
    ['http://[::1]:9/a', 'http://[::1]:9/a'],
    ['  ', null],
  ])('%j is %j', (typed, value) => expect(parseProbeAddress(typed)).toEqual({ value }));

  test.each([
    ['http://probe.example/a', 'https://'],
    ['http://127.0.0.1.probe.example/a', 'https://'],
    ['ftp://probe.example/a', 'https://'],
    ['probe', 'not a web address'],
    ['https//probe.example', 'not a web address'],
    ['probe.example/my file', 'has a space'],
    ['https://me:secret@probe.example', 'password'],
  ])('%j is refused', (typed, cause) => expect(parseProbeAddress(typed).error).toContain(cause));

  test.each(['probe.example/p', 'https://probe.example/p/'])('the folder %s holds both files', (folder) => {
    expect(addressesInFolder(folder)).toEqual({
      latencyUrl: 'https://probe.example/p/ping.txt',
      testFileUrl: 'https://probe.example/p/test-file.bin',
    });
  });

  test('no folder means no addresses', () =>
    expect(addressesInFolder()).toEqual({ latencyUrl: null, testFileUrl: null }));
});

describe('recipients', () => {
  test.each([
    [' Owner+Till@Shop.Example ', 'owner+till@shop.example'],
    ['Front Desk <a@b.example>', 'a@b.example'],
    ['"Desk, Front" <a@b.example>; Desk, Back <c@d.example>', 'a@b.example, c@d.example'],
    ['a@b.example,c@d.example; A@B.example;', 'a@b.example, c@d.example'],
    ['a@b.example c@d.example\ne@f.example', 'a@b.example, c@d.example, e@f.example'],
    ['mailto:a @ b.example.', 'a@b.example'],
    ['büro＠café.example，a@b.example', 'büro@café.example, a@b.example'],
    ['', null],
  ])('%j is %j', (typed, value) => expect(parseRecipients(typed)).toEqual({ value }));

  test.each([
    ['a@b.example, owner@shop', 'owner@shop'],
    ['owner, a@b.example', 'owner'],
    ['a@b,example', 'a@b'],
    ['a..b@c.example', 'a..b@c.example'],
    ['a@b.example\r\nBcc: c@d.example', 'Bcc: c@d.example'],
  ])('%j names the bad one', (typed, bad) => expect(parseRecipients(typed).error).toContain(`“${bad}”`));

  test('a report needs one', () =>
    expect(requireRecipients(' , ')).toEqual({ error: 'Enter an email address.' }));
});
