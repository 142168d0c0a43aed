import { parseArgs } from 'node:util';

import { COMPRESSION_LEVELS } from '../../../src/domain/engine/pdfToolsApi';
import type { WorkflowContext } from '../../../src/workflows/context';
import { compressDocument } from '../../../src/workflows/pdfTools/editPdf';
import { importPath } from '../command';
import { PDF_TOOL_OPTIONS, reportEditedPdf } from '../pdfToolCommand';

export default async function compressPdf(
  context: WorkflowContext,
  commandArguments: string[],
): Promise<void> {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: { ...PDF_TOOL_OPTIONS, 'compression-level': { type: 'string', default: 'medium' } },
  });
  const level = COMPRESSION_LEVELS.find((name) => name === values['compression-level']);
  if (!level)
    throw new Error(`--compression-level must be one of ${COMPRESSION_LEVELS.join(', ')}`);
  await reportEditedPdf(positionals, values['output-path'], async () =>
    compressDocument(context, await importPath(context, positionals[0], values.password), level),
  );
}
