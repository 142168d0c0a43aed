import { parseArgs } from 'node:util';

import { parsePageRanges } from '../../../src/domain/pageRanges';
import type { WorkflowContext } from '../../../src/workflows/context';
import { selectPages, selectUnrotated, withOpenPdf } from '../../../src/workflows/pdfTools/editPdf';
import { importPath } from '../command';
import { PDF_TOOL_OPTIONS, reportEditedPdf } from '../pdfToolCommand';

export default async function deletePages(
  context: WorkflowContext,
  commandArguments: string[],
): Promise<void> {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: { ...PDF_TOOL_OPTIONS, 'page-numbers': { type: 'string', default: '' } },
  });
  await reportEditedPdf(positionals, values['output-path'], async () => {
    const documentId = await importPath(context, positionals[0], values.password);
    return withOpenPdf(context, documentId, (pdf) => {
      const deletedIndexes = new Set(
        parsePageRanges(values['page-numbers'], pdf.pages.length).flat(),
      );
      const keptIndexes = [...pdf.pages.keys()].filter((index) => !deletedIndexes.has(index));
      return selectPages(context, pdf, selectUnrotated(keptIndexes));
    });
  });
}
