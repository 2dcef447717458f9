import axios from 'axios';
import { setStringAsync } from 'expo-clipboard';

/** Prints through the preview server's Chromium, and shows what a mail app or share sheet would be given. */
export function createBrowserOutbox(controls) {
  let printed = null;

  async function clear() {
    if (printed) URL.revokeObjectURL(printed.pdfUri);
    printed = null;
  }

  const show = (title, draft) =>
    controls.ask({ title, draft: { ...draft, fileName: printed.fileName }, buttons: ['Close'] });

  return {
    clear,
    readFonts: async () => (await axios.get('/preview/fonts')).data,

    async print({ html, fileName }) {
      await clear();
      if (controls.getState().printFails) throw new Error('Printing is set to fail');
      const { data } = await axios.post('/preview/pdf', { html }, { responseType: 'blob' });
      printed = { fileName, pdfUri: URL.createObjectURL(data) };
      return printed.pdfUri;
    },

    canMail: async () => controls.getState().hasMailAccount,
    compose: (draft) => show('Mail draft', draft),
    share: ({ pdfUri }) => show('Share sheet', { pdfUri }),
    copy: (text) => setStringAsync(text),
  };
}
