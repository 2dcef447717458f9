import { writeFileSync } from 'node:fs';
import { reportHtml } from '../../utils/present/pdf/reportHtml.js';
import { reportModel } from '../../utils/present/reportModel.js';
import { DEFAULT_UNITS } from '../../utils/present/units.js';
import { printPdf, readFonts } from '../server/printer.js';
import { replay } from '../simulation/headlessApp.js';
import { readScenario } from '../simulation/scenarioFile.js';
import { runWithPaths } from './cli.js';

await runWithPaths(async ([scenarioFile, pdfFile, ...extra]) => {
  if (!/\.pdf$/i.test(pdfFile) || extra.length > 0)
    throw new Error('Usage: npm run -s report -- SCENARIO.json OUT.pdf');
  const report = reportModel(await replay(readScenario(scenarioFile)), DEFAULT_UNITS);
  writeFileSync(pdfFile, await printPdf(reportHtml(report, readFonts())));
});
