import { parseArgs } from 'node:util';

import { listDocumentBlocks } from '../../../src/storage/blockRepository';
import { getDocument } from '../../../src/storage/documentRepository';
import type { WorkflowContext } from '../../../src/workflows/context';
import { deleteDocument } from '../../../src/workflows/library/deleteDocument';
import { recognizeDocument } from '../../../src/workflows/recognize/recognizeDocument';
import { importPath, parseLanguageOption, reportInput } from '../command';

export default async function extractBlocks(
  context: WorkflowContext,
  commandArguments: string[],
): Promise<void> {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: { 'source-language': { type: 'string' }, password: { type: 'string' } },
  });
  const language = parseLanguageOption(values['source-language']);

  for (const inputPath of positionals) {
    await reportInput(inputPath, async () => {
      const documentId = await importPath(context, inputPath, values.password);
      await recognizeDocument(context, documentId, { language });
      const document = await context.database.read((session) => getDocument(session, documentId));
      const blocks = await context.database.read((session) =>
        listDocumentBlocks(session, documentId),
      );
      await deleteDocument(context, documentId);
      return {
        pageCount: document.pageCount,
        language: document.language,
        blocks: blocks.map(({ pageIndex, kind, bbox, tableRef, direction, text }) => ({
          pageIndex,
          kind,
          bbox,
          tableRef,
          direction,
          text,
        })),
      };
    });
  }
}
