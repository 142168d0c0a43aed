import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { EditedPdf } from '../../src/workflows/pdfTools/editedPdf';
import { reportInput } from './command';

export const PDF_TOOL_OPTIONS = {
  'output-path': { type: 'string' },
  password: { type: 'string' },
} as const;

/** Writes the PDF that `createPdf` returns, and prints one line under the first of `inputPaths`. */
export async function reportEditedPdf(
  inputPaths: string[],
  outputPath: string | undefined,
  createPdf: () => Promise<EditedPdf>,
): Promise<void> {
  if (inputPaths.length === 0) throw new Error('An input file is required');
  if (!outputPath) throw new Error('--output-path is required');
  await reportInput(inputPaths[0], async () => {
    const { bytes } = await createPdf();
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, bytes);
    return { outputPath };
  });
}
