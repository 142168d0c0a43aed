import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';
import { PDFDocument } from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import { nodeRuntime, silentCallContext } from '../../../dev/node/nodeRuntime';
import {
  createTestPdf,
  readAllPages,
  showLines,
  showText,
} from '../../../dev/testing/handwrittenPdf';
import { hasErrorCode } from '../../../src/domain/errors';
import { openPdfDocument } from './openPdfDocument';
import { loadPdfium, withMemory } from './pdfium';

const LETTER = { content: showText('Confidential letter', 72, 600) };

async function createEncryptedPdf(userPassword: string): Promise<Uint8Array> {
  const directory = mkdtempSync(path.join(tmpdir(), 'twinleaf-'));
  try {
    const inputPath = path.join(directory, 'plain.pdf');
    writeFileSync(inputPath, await createTestPdf(LETTER));
    const options = [
      '--encrypt',
      userPassword,
      'owner',
      '256',
      '--extract=n',
      '--',
      '--object-streams=disable',
    ];
    return new Uint8Array(execFileSync('qpdf', [...options, inputPath, '-']));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

describe('openPdfDocument', () => {
  it('asks for the password of a protected file', async () => {
    const opening = openPdfDocument(nodeRuntime, await createEncryptedPdf('secret'));
    await expect(opening).rejects.toMatchObject({ code: 'password_required' });
  });

  it('rejects a wrong password', async () => {
    const opening = openPdfDocument(nodeRuntime, await createEncryptedPdf('secret'), 'guess');
    await expect(opening).rejects.toMatchObject({ code: 'password_incorrect' });
  });

  it('opens a file with a password outside ASCII', async () => {
    const [page] = await readAllPages(await createEncryptedPdf('كلمة'), 'كلمة');
    expect(page.blocks[0].text).toBe('Confidential letter');
  });

  it('decrypts a file that has only an owner password, and keeps its content', async () => {
    const document = await openPdfDocument(nodeRuntime, await createEncryptedPdf(''));
    const resaved = await (await PDFDocument.load(document.bytes)).save();
    expect(document.info.wasEncrypted).toBe(true);
    expect((await readAllPages(resaved))[0].blocks[0].text).toBe('Confidential letter');
  });

  it('reports a truncated file as damaged', async () => {
    const bytes = (await createTestPdf(LETTER)).slice(0, 60);
    await expect(openPdfDocument(nodeRuntime, bytes)).rejects.toMatchObject({
      code: 'damaged_file',
    });
  });

  it('reads a corrupted file or reports it as damaged', async () => {
    const original = await createTestPdf(LETTER);
    const mutation = fc.tuple(fc.nat(original.length - 1), fc.nat(255));
    const property = fc.asyncProperty(fc.array(mutation, { maxLength: 8 }), async (mutations) => {
      const bytes = original.slice();
      for (const [offset, value] of mutations) bytes[offset] = value;
      return readAllPages(bytes).then(Array.isArray, (error) =>
        hasErrorCode(error, 'damaged_file'),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 100 });
  });

  it('links a sentence to the previous page, also when its page is read alone', async () => {
    const start = [
      'The tenant shall keep the premises in good repair and',
      'shall return them at the end of the term in the',
    ];
    const bytes = await createTestPdf(
      { content: showLines(start, 72, 140) + showText('1', 300, 40) },
      { content: showText('condition in which they were received.', 72, 700) },
    );
    const document = await openPdfDocument(nodeRuntime, bytes);
    const pages = await document.readPages?.([1], silentCallContext);
    expect(pages?.[0].blocks[0].continuesPrevious).toBe(true);
  });

  it('frees its memory when it is closed', async () => {
    const pdfium = await loadPdfium(nodeRuntime);
    const bytes = await createTestPdf({ content: `${LETTER.content}%${'x'.repeat(1e6)}` });
    const getHeapTop = (): number => withMemory(pdfium, 8e6, (pointer) => pointer);
    await readAllPages(bytes);
    const heapTop = getHeapTop();
    for (let count = 0; count < 10; count++) await readAllPages(bytes);
    expect(getHeapTop() - heapTop).toBeLessThan(1e6);
  });
});
