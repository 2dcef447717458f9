import { Asset } from 'expo-asset';
import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { FONT_FILES } from '../../styles/fonts.js';
import { FONTS, PAPER } from '../../styles/tokens.js';

const REPORTS_FOLDER = 'reports';
const EXPO_PRINT_FOLDER = 'Print';

async function readFont(family) {
  const [asset] = await Asset.loadAsync(FONT_FILES[family]);
  return new File(asset.localUri).base64();
}

async function clear() {
  for (const name of [REPORTS_FOLDER, EXPO_PRINT_FOLDER]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** The only ways that a report leaves the app, each opened by the user. */
export const outbox = {
  clear,
  readFonts: async () => ({ regular: await readFont(FONTS.regular), bold: await readFont(FONTS.bold) }),

  /** Resolves to the PDF's address. It replaces the previous report. */
  async print({ html, fileName }) {
    await clear();
    const { width, height, margin } = PAPER;
    // iOS takes its margins from here, and Android from the page's CSS.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without textZoom, Android would print in the phone's own text size.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });

    const folder = new Directory(Paths.cache, REPORTS_FOLDER);
    folder.create();
    const pdf = new File(folder, fileName);
    await new File(uri).move(pdf);
    return pdf.uri;
  },

  canMail: isAvailableAsync,
  // Android reports "sent" even after a cancel, so the outcome is not passed on.
  async compose({ recipients, subject, body, pdfUri }) {
    await composeAsync({ recipients, subject, body, isHtml: false, attachments: [pdfUri] });
  },
  share: ({ pdfUri, subject }) =>
    shareAsync(pdfUri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: subject }),
  copy: (text) => setStringAsync(text),
};
