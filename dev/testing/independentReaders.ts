/** Reads files with programs that share no code with the engine. */
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

const runProgram = promisify(execFile);

/** Has LibreOffice open all `inputPaths` in one run, and save them in `outputDirectory` as `extension`. */
export async function convertWithLibreOffice(
  inputPaths: string[],
  extension: string,
  outputDirectory: string,
): Promise<void> {
  const profileDirectory = await mkdtemp(path.join(tmpdir(), 'libreoffice-'));
  const profileOption = `-env:UserInstallation=${pathToFileURL(profileDirectory)}`;
  try {
    await runProgram('soffice', [
      profileOption,
      '--headless',
      '--convert-to',
      extension,
      '--outdir',
      outputDirectory,
      ...inputPaths,
    ]);
  } finally {
    await rm(profileDirectory, { recursive: true });
  }
}

/** `-raw` gives the order in which the text was written, and `-layout` its order on the page. */
export async function readTextWithPoppler(
  pdfPath: string,
  order: '-raw' | '-layout' = '-raw',
): Promise<string> {
  return (await runProgram('pdftotext', [order, pdfPath, '-'])).stdout;
}

/** Returns the first page as a PNG image. */
export async function renderFirstPageAsPng(pdfPath: string, dotsPerInch: number): Promise<Buffer> {
  const options = ['-png', '-singlefile', '-r', String(dotsPerInch), pdfPath];
  return (await runProgram('pdftoppm', options, { encoding: 'buffer' })).stdout;
}
