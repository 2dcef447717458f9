import { extractText } from 'unpdf';

/** For comparing with a PDF's text, where spaces are only gaps and letters may be ligatures. */
export const squeezed = (text) => text.normalize('NFKC').replace(/\s/g, '');

export const pagesOf = async (bytes) => (await extractText(new Uint8Array(bytes))).text.map(squeezed);
