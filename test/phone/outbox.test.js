import { composeAsync } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { outbox } from '../../utils/device/outbox.js';
import { files } from '../support/fakeFileSystem.js';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(async () => ({ status: 'sent' })) }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { loadAsync: async () => [{ localUri: 'cache/font.ttf' }] } }));
jest.mock('expo-file-system', () => require('../support/fakeFileSystem.js'));

const print = (fileName) => outbox.print({ html: '<p>Report</p>', fileName });

beforeEach(() => {
  printToFileAsync.mockImplementation(async () => {
    files.add('cache/Print/uuid.pdf');
    return { uri: 'cache/Print/uuid.pdf' };
  });
});

test('the printer gets the HTML on A4, and the file gets its name', async () => {
  expect(await print('Tillworthy-Kiosk.pdf')).toBe('cache/reports/Tillworthy-Kiosk.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Report</p>',
    textZoom: 100,
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

test('old copies do not pile up, and clearing leaves none', async () => {
  files.add('cache/Print/left-by-a-crash.pdf');
  await print('first.pdf');
  await print('second.pdf');
  expect([...files]).toEqual(['cache/reports/second.pdf']);
  await outbox.clear();
  expect([...files]).toEqual([]);
});

test('fonts come from the bundle', async () => {
  expect(await outbox.readFonts()).toEqual({
    regular: 'base64 of cache/font.ttf',
    bold: 'base64 of cache/font.ttf',
  });
});

test('the composer gets plain text and the attachment, and its "sent" is not believed', async () => {
  const draft = { recipients: ['a@shop.example'], subject: 'Subject', body: '<b>Body</b>' };
  expect(await outbox.compose({ ...draft, pdfUri: 'report.pdf' })).toBeUndefined();
  expect(composeAsync).toHaveBeenCalledWith({ ...draft, isHtml: false, attachments: ['report.pdf'] });
});

test('the share sheet gets a PDF', async () => {
  await outbox.share({ pdfUri: 'report.pdf', subject: 'Subject' });
  expect(shareAsync).toHaveBeenCalledWith('report.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Subject',
  });
});
