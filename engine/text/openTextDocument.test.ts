import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { openTextFile, readTextMarkups, readTextPages } from '../../dev/testing/textFiles';
import { MAX_COUNTS } from './limits';

const ENGLISH_TEXT = 'The tenant and the landlord have agreed to meet at the café in the morning.';

describe('format', () => {
  test.each([
    ['{\\rtf1 Hello}', 'letter.txt', 'rtf'],
    ['<!-- saved --><!DOCTYPE html><p>Hello', 'page.txt', 'html'],
    ['<p>Hello</p>', 'fragment.html', 'html'],
    ['<p>Hello</p>', 'notes.txt', 'txt'],
    ['Hello', 'page.html', 'txt'],
  ])('reads %s in %s as %s', async (content, fileName, format) => {
    expect((await openTextFile(content, fileName)).info.format).toBe(format);
  });

  test('refuses random data', async () => {
    const property = fc.asyncProperty(
      fc.noBias(fc.uint8Array({ minLength: 500, maxLength: 2000 })),
      async (bytes) => {
        await expect(openTextFile(bytes)).rejects.toMatchObject({ code: 'unsupported_type' });
      },
    );
    await fc.assert(property, { seed: 20240312, numRuns: 200 });
  });

  test('refuses binary data that starts like UTF-16', async () => {
    const bytes = Uint8Array.from({ length: 4000 }, (_, index) => (index * 37) % 256);
    await expect(openTextFile(bytes)).rejects.toMatchObject({ code: 'unsupported_type' });
  });

  test.each([' \r\n\t', '<html><script>run()</script></html>', '{\\rtf1\\par}'])(
    'reports %j as empty',
    async (content) => {
      await expect(openTextFile(content)).rejects.toMatchObject({ code: 'empty_file' });
    },
  );
});

describe('encoding', () => {
  test.each([
    ['UTF-8 with one accented letter', Buffer.from(ENGLISH_TEXT)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${ENGLISH_TEXT}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${ENGLISH_TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${ENGLISH_TEXT}`, 'utf16le').swap16()],
    ['Latin-1', Buffer.from(ENGLISH_TEXT, 'latin1')],
  ])('decodes %s', async (_, bytes) => {
    expect(await readTextMarkups(bytes)).toEqual([ENGLISH_TEXT]);
  });

  test('keeps the quotation marks and euro sign of windows-1252', async () => {
    const bytes = Buffer.from(`${ENGLISH_TEXT} \x93\x805\x94`, 'latin1');
    expect(await readTextMarkups(bytes)).toEqual([`${ENGLISH_TEXT} “€5”`]);
  });

  test('decodes a web page in a legacy code page, however much English its markup has', async () => {
    const text = 'арендатор платит арендную плату в первый день каждого месяца';
    const letters = [...text].map((letter) =>
      letter === ' ' ? 0x20 : letter.charCodeAt(0) - 0x350,
    );
    const markup = `<html><style>${'.content { font-family: the standard font }\n'.repeat(50)}</style><p>`;
    expect(
      await readTextMarkups(Buffer.concat([Buffer.from(markup), Buffer.from(letters)])),
    ).toEqual([text]);
  });

  test.each([
    ['windows-1250', Buffer.from('\xe8\xe1stka', 'latin1')],
    ['iso-8859-1', Buffer.from('částka')],
    ['unknown-label', Buffer.from('částka')],
  ])('decodes one word of a web page that declares %s', async (label, wordBytes) => {
    const markup = `<meta http-equiv="Content-Type" content="text/html; charset=${label}"><p>`;
    expect(await readTextMarkups(Buffer.concat([Buffer.from(markup), wordBytes]))).toEqual([
      'částka',
    ]);
  });

  test.each([
    ['colors', '\x1b[1;31mError:\x1b[0m café \x1b[38:5:196mclosed\x1b[m\x1b[K'],
    ['a character set reset', '\x1b[1mError:\x1b(B\x1b[m café closed\x1b(B\x1b[m'],
    ['a link', 'Error: \x1b]8;;https://example.org\x1b\\café\x1b]8;;\x07 closed'],
  ])('removes the terminal escape sequences for %s', async (_, content) => {
    expect(await readTextMarkups(content)).toEqual(['Error: café closed']);
  });

  test('reads ASCII terminal output that resembles ISO-2022-JP', async () => {
    const line = '\x1b[1mPassed\x1b(B\x1b[m\x1b(B\n';
    expect(await readTextMarkups(line.repeat(20))).toEqual(Array(20).fill('Passed'));
  });

  test('decodes ISO-2022-JP, whose escape sequences select character sets', async () => {
    const line = '\x1b$BF|K\\\x1b(B\n';
    expect(await readTextMarkups(line.repeat(5))).toEqual(Array(5).fill('日本'));
  });

  test('names an encoding that cannot be decoded', async () => {
    const utf32Bytes = new Uint8Array(
      Uint32Array.from('\ufeffHello', (character) => character.charCodeAt(0)).buffer,
    );
    await expect(openTextFile(utf32Bytes)).rejects.toMatchObject({ code: 'unknown_text_encoding' });
  });
});

describe('pages', () => {
  test('splits near 3,000 characters, between blocks', async () => {
    const pages = await readTextPages(`${'word '.repeat(200)}\n\n`.repeat(7));
    expect(pages.map((page) => page.blocks.length)).toEqual([3, 3, 1]);
  });

  test.each(['One\fTwo', '{\\rtf1 One\\par\\page Two}'])(
    'splits %j at its page break',
    async (content) => {
      const pages = await readTextPages(content);
      expect(pages.map((page) => page.blocks[0].text)).toEqual(['One', 'Two']);
    },
  );

  test('refuses text for more pages than the limit', async () => {
    await expect(openTextFile('word '.repeat(1_300_000))).rejects.toMatchObject({
      code: 'too_many_pages',
    });
  });

  test.each([
    ['blocks', '', 'a\t'],
    ['txtLines', '', 'a\n'],
    ['htmlElements', '<html>', '<br>'],
    ['rtfNodes', '{\\rtf1', '\\b'],
  ] as const)('refuses more %s than the limit', async (name, prefix, part) => {
    await expect(openTextFile(prefix + part.repeat(MAX_COUNTS[name] + 1))).rejects.toMatchObject({
      code: 'file_too_complex',
      message: expect.stringContaining(name),
    });
  });

  test('keeps a table row on one page', async () => {
    const row = `<tr><td>${'a '.repeat(500)}<td>${'b '.repeat(500)}`;
    const pages = await readTextPages(`<html><table>${row.repeat(3)}`);
    expect(pages.map((page) => page.blocks[0].tableRef?.col)).toEqual([0, 0]);
  });
});
