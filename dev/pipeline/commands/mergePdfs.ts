import { parseArgs } from 'node:util';

import type { WorkflowContext } from '../../../src/workflows/context';
import { mergeDocuments } from '../../../src/workflows/pdfTools/editPdf';
import { importPath } from '../command';
import { PDF_TOOL_OPTIONS, reportEditedPdf } from '../pdfToolCommand';

export default async function mergePdfs(
  context: WorkflowContext,
  commandArguments: string[],
): Promise<void> {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: PDF_TOOL_OPTIONS,
  });
  await reportEditedPdf(positionals, values['output-path'], async () => {
    const documentIds: string[] = [];
    for (const inputPath of positionals)
      documentIds.push(await importPath(context, inputPath, values.password));
    return mergeDocuments(context, documentIds);
  });
}
