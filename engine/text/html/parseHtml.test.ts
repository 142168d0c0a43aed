import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { nodeRuntime } from '../../../dev/node/nodeRuntime';
import {
  openTextFile,
  readTextBlocks,
  readTextMarkups,
  readTextPages,
  translateTextFile,
} from '../../../dev/testing/textFiles';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

function createPng(): Promise<Buffer> {
  return sharp({ create: { width: 40, height: 20, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
}

describe('reading', () => {
  test('reads a sentence with inline markup as one block', async () => {
    const markups = await readTextMarkups(
      '<html><p>\n My <b>name</b>\n is <a href="x">Ana</a><br> <code>id</code>',
    );
    expect(markups).toEqual(['My <g1>name</g1> is <g2>Ana</g2>\n<x3/>']);
  });

  test('reads no script, style or comment', async () => {
    const html =
      '<html><style>p {}</style><script>run()</script><!-- note --><p>Text</p><template>Hidden</template>';
    expect(await readTextMarkups(html)).toEqual(['Text']);
  });

  test('numbers and nests list items', async () => {
    const blocks = await readTextBlocks(
      '<html><ol start="3"><li>One<ul><li>Inner</ul><li><p>Two</ol>',
    );
    expect(blocks.map(({ style }) => [style.listMarker, style.listLevel])).toEqual([
      ['3.', 0],
      ['•', 1],
      ['4.', 0],
    ]);
  });

  test('numbers list items from zero', async () => {
    const blocks = await readTextBlocks('<html><ol start="0"><li>A<li>B<li value="0">C</ol>');
    expect(blocks.map(({ style }) => style.listMarker)).toEqual(['0.', '1.', '0.']);
  });

  test('gives cells the grid positions that merged cells leave free', async () => {
    const blocks = await readTextBlocks(
      '<html><table><tr><td rowspan=2>A<td colspan=2>B<tr><td>C<td>D',
    );
    expect(blocks.map(({ tableRef }) => [tableRef?.row, tableRef?.col])).toEqual([
      [0, 0],
      [0, 1],
      [1, 1],
      [1, 2],
    ]);
  });

  test('excludes code listings and text marked translate="no"', async () => {
    const blocks = await readTextBlocks(
      '<html translate="no"><p>Prose</p><pre><code>let a</code></pre><p translate="no">Brand',
    );
    expect(blocks.map((block) => block.isTranslatable)).toEqual([true, false, false]);
  });

  test('takes figures only from images inside the file', async () => {
    const png = await createPng();
    const [page] = await readTextPages(
      `<html><p>Text</p><img src="remote.png"><img src="data:image/png;base64,${png.toString('base64')}">`,
    );
    expect(page.figures).toEqual([{ anchor: '0', blockIndex: 1, width: 30, height: 15 }]);
  });

  test('does not decode an image past the pixel limit', async () => {
    const png = await createPng();
    png.writeUInt32BE(20_000, PNG_WIDTH_OFFSET);
    png.writeUInt32BE(20_000, PNG_HEIGHT_OFFSET);
    const decodeImage = vi.spyOn(nodeRuntime.imageCodec, 'decodeImage');
    onTestFinished(() => decodeImage.mockRestore());

    await readTextPages(`<html><p>Text<img src="data:image/png;base64,${png.toString('base64')}">`);

    expect(decodeImage).not.toHaveBeenCalled();
  });

  test('refuses nesting past the limit', async () => {
    await expect(openTextFile(`<html>${'<div>'.repeat(100_000)}Text`)).rejects.toMatchObject({
      code: 'file_too_complex',
    });
  });
});

describe('translating in place', () => {
  test('moves links and formatting with their words', async () => {
    const output = await translateTextFile(
      '<html><p class="a">The <a href="/r" id="l">red <b>big</b></a> car<img src="c.png"></p>',
      {
        'The <g1>red </g1><g2>big</g2> car': 'El coche <g2>grande</g2><g1> rojo</g1>',
      },
    );
    expect(output).toContain(
      '<p class="a">El coche <a href="/r" id="l"><b>grande</b> rojo</a><img src="c.png"></p>',
    );
  });

  test('sets the language and direction, and mirrors sides in styles', async () => {
    const html =
      '<html lang="en"><style>p { text-align: left; margin-left: 2em }</style><body dir="ltr"><p>Rent</p>';
    const output = await translateTextFile(html, { Rent: 'إيجار' }, { targetLanguage: 'ar' });
    expect(output).toContain('<html lang="ar" dir="rtl">');
    expect(output).toContain('p { text-align: right; margin-right: 2em }');
    expect(output).toContain('<body dir="rtl"><p>إيجار</p>');
  });

  test('keeps the direction of a paragraph without a translation', async () => {
    const output = await translateTextFile(
      '<html lang="en"><p>Rent</p><p>Other</p>',
      { Rent: 'إيجار' },
      { targetLanguage: 'ar' },
    );
    expect(output).toContain('<p lang="en" dir="ltr">Other</p>');
  });

  test('translates the title and image descriptions, and keeps the values of options', async () => {
    const output = await translateTextFile(
      '<html><title>Car</title><img alt="Car"><select><option>Car</select>',
      { Car: 'Coche' },
    );
    expect(output).toContain('<title>Coche</title>');
    expect(output).toContain('<img alt="Coche"><select><option value="Car">Coche</option>');
  });

  test('declares the encoding that it writes', async () => {
    const output = await translateTextFile('<html><meta charset="iso-8859-1"><p>Year', {
      Year: 'Año',
    });
    expect(output.match(/charset="[^"]*"/g)).toEqual(['charset="utf-8"']);
  });

  test('writes markup in a translation as text', async () => {
    const output = await translateTextFile('<html><title>Car</title><p>Car', {
      Car: '&lt;/title&gt;&lt;script&gt;run()',
    });
    expect(output).not.toContain('<script>');
    expect(output).toContain('<p>&lt;/title&gt;&lt;script&gt;run()</p>');
  });

  test.each(['sideBySide', 'interleaved'] as const)(
    '%s content repeats no id or image',
    async (content) => {
      const html = '<html><p>A <a id="l" href="/r">car</a><img src="c.png"></p>';
      const output = await translateTextFile(
        html,
        { 'A <g1>car</g1>': 'Un <g1>coche</g1>' },
        { content },
      );
      expect(output).toContain('A <a id="l" href="/r">car</a><img src="c.png">');
      expect(output).toContain('Un <a href="/r">coche</a></span>');
    },
  );
});
