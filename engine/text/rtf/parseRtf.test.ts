import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  openTextFile,
  readTextBlocks,
  readTextMarkups,
  translateTextFile,
} from '../../../dev/testing/textFiles';
import { AppError } from '../../../src/domain/errors';
import { formatMarkup } from '../../../src/domain/markup';

const SEED = 20240312;
const HEADER = String.raw`{\rtf1\ansi\ansicpg1252{\fonttbl{\f0\fcharset0 Arial;}{\f1\fcharset204 Arial;}{\f2\fcharset128 Mincho;}}{\stylesheet{\s2 heading 2;}}`;
const TABLE = String.raw`\trowd\ltrrow\cellx2000\cellx4000\pard\intbl Item\cell 900\cell\row\pard `;
const LINK = String.raw`{\field{\*\fldinst HYPERLINK "https://example.org"}{\fldrslt terms}}`;

function createRtf(body: string): string {
  return `${HEADER}${body}}`;
}

describe('reading', () => {
  test.each([
    [String.raw`caf\'e9 \'80`, 'café €'],
    [String.raw`\f1\'c4\'e0`, 'Да'],
    [String.raw`\f2\'93\'fa\'96\{`, '日本'],
    [String.raw`\u1513?\uc2\u1500\'3f\'3f!`, 'של!'],
    [String.raw`\u-10179?\u-8704?`, '😀'],
    [String.raw`a\{b\}\\\tab c\line d\emdash`, 'a{b}\\\tc\nd—'],
    [String.raw`a{\*\unknown b}{\v hidden}c`, 'ac'],
    [String.raw`a{\*\data\bin3 }}}}b`, 'ab'],
  ])('decodes %s', async (body, text) => {
    expect((await readTextBlocks(createRtf(body)))[0].text).toBe(text);
  });

  test('reads headers, headings, list items, cells and footnotes', async () => {
    const body = String.raw`{\header Top\par}\s2 Title\par\pard{\listtext 1.\tab}Point{\footnote Note}\par${TABLE}`;
    const blocks = await readTextBlocks(createRtf(body));
    expect(blocks.map(({ kind, text }) => `${kind} ${text}`)).toEqual([
      'header Top',
      'heading Title',
      'list_item Point',
      'paragraph Note',
      'table_cell Item',
      'table_cell 900',
    ]);
  });

  test('refuses a file that was cut off', async () => {
    await expect(openTextFile(`${HEADER}{Text`)).rejects.toMatchObject({ code: 'damaged_file' });
  });

  test('refuses nesting past the limit', async () => {
    await expect(openTextFile(HEADER + '{'.repeat(100_000))).rejects.toMatchObject({
      code: 'file_too_complex',
    });
  });
});

describe('translating in place', () => {
  test('moves formatting, links and fields with their words', async () => {
    const body = String.raw`Please read {\b our} ${LINK} on page {\field{\*\fldinst PAGE}{\fldrslt 2}}\par`;
    const [source] = await readTextMarkups(createRtf(body));
    const output = await translateTextFile(createRtf(body), {
      [source]: 'En la página <x3/>, lea <g2>las condiciones</g2><g1> nuestras</g1>',
    });
    const [block] = await readTextBlocks(output);
    expect(formatMarkup(block)).toBe(
      'En la página <x1/>, lea <g2>las condiciones</g2><g3> nuestras</g3>',
    );
    expect(block.codes).toMatchObject([
      { displayText: '2' },
      { style: { linkUrl: 'https://example.org' } },
      { style: { bold: true } },
    ]);
  });

  test('translates a footnote inside a translated paragraph', async () => {
    const output = await translateTextFile(createRtf(String.raw`Rent{\footnote Note}\par`), {
      'Rent<x1/>': 'Alquiler<x1/>',
      Note: 'Nota',
    });
    expect(await readTextMarkups(output)).toEqual(['Alquiler<x1/>', 'Nota']);
  });

  test('sets the direction of paragraphs and rows, and leaves the next paragraph as it was', async () => {
    const output = await translateTextFile(
      createRtf(String.raw`${TABLE}Rent\par Kept\par`),
      { Item: 'بند', Rent: 'إيجار' },
      { targetLanguage: 'ar' },
    );
    expect(output).toContain(String.raw`\trowd\rtlrow`);
    expect(output).not.toContain(String.raw`\ltrrow`);
    expect(output).toContain(String.raw`{\rtlpar\qr\li0\ri0\lin0\rin0\par }Kept\par`);
  });

  test('writes control words in a translation as text', async () => {
    const text = String.raw`}{\rtf1\object \'41`;
    expect(
      await readTextMarkups(await translateTextFile(createRtf('Rent'), { Rent: text })),
    ).toEqual([text]);
  });

  test.each([
    ['sideBySide', 'table_cell'],
    ['interleaved', 'paragraph'],
  ] as const)('writes %s content', async (content, kind) => {
    const output = await translateTextFile(
      createRtf(String.raw`Rent\par Kept\par`),
      { Rent: 'Alquiler' },
      { content },
    );
    expect(await readTextBlocks(output)).toMatchObject([
      { text: 'Rent', kind },
      { text: 'Alquiler', kind },
      { text: 'Kept', kind: 'paragraph' },
    ]);
  });
});

describe('fuzzing', () => {
  const words = String.raw`\par \cell \row \trowd \intbl \pard \plain \b \b0 \v \f1 \f99 \cf7 \fs-4 \uc0 \uc9 \u1488 \u-1 \'e9 \'z \bin2 \bin-1 \* \ \\ \field \fldinst \fldrslt \footnote \header \listtext \pict \pngblip \page \rtlpar \ilvl-3 \constructor word 12 ;`;
  const token = fc.constantFrom(...words.split(' ').map((word) => `${word} `), LINK);
  const { body } = fc.letrec<{ body: string }>((tie) => ({
    body: fc
      .array(
        fc.oneof(
          { maxDepth: 4 },
          token,
          token,
          tie('body').map((inner) => `{${inner}}`),
        ),
        { maxLength: 12 },
      )
      .map((parts) => parts.join('')),
  }));

  async function tryReading(content: string | Uint8Array): Promise<string[] | null> {
    try {
      return await readTextMarkups(content);
    } catch (error) {
      expect(error).toBeInstanceOf(AppError);
      return null;
    }
  }

  test('random bytes give blocks or a typed error', async () => {
    const property = fc.asyncProperty(fc.uint8Array({ maxLength: 300 }), async (bytes) => {
      await tryReading(Buffer.concat([Buffer.from(HEADER), bytes, Buffer.from(' }')]));
    });
    await fc.assert(property, { seed: SEED, numRuns: 300 });
  });

  test('every readable file is still readable after translation, and holds the translation', async () => {
    const contents = fc.constantFrom('translated', 'sideBySide', 'interleaved');
    const property = fc.asyncProperty(body, contents, async (source, content) => {
      const rtf = createRtf(source);
      const markups = (await tryReading(rtf))?.filter((markup) => markup.includes('word')) ?? [];
      fc.pre(markups.length > 0);
      const translations = Object.fromEntries(
        markups.map((markup) => [markup, markup.replaceAll('word', 'كلمة')]),
      );
      const output = await translateTextFile(rtf, translations, { content, targetLanguage: 'ar' });
      expect((await readTextMarkups(output)).join()).toContain('كلمة');
    });
    await fc.assert(property, { seed: SEED, numRuns: 500 });
  });
});
