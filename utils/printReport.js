import { reportHtml } from './present/pdf/reportHtml.js';
import { Refusal } from './refusal.js';

async function print(report, outbox) {
  try {
    return await outbox.print({
      html: reportHtml(report, await outbox.readFonts()),
      fileName: report.fileName,
    });
  } catch (cause) {
    throw new Refusal('The PDF could not be built. Try again, or copy the summary and send that.', { cause });
  }
}

/** Builds the PDF and resolves to its address. If the run was deleted meanwhile, no copy of it is left. */
export async function printReport(report, { outbox, results }) {
  const pdfUri = await print(report, outbox);
  const site = await results.getSite(report.run.siteId);
  if (site?.runs.some(({ id }) => id === report.run.id)) return pdfUri;
  await outbox.clear();
  throw new Refusal('This test has been deleted, so it has no report.');
}
