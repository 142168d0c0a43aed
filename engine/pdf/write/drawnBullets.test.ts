import { describe, expect, it } from 'vitest';

import {
  addMappedFont,
  createTestPdf,
  readTestPage,
  showText,
} from '../../../dev/testing/handwrittenPdf';
import {
  findCharacters,
  findTextBox,
  getDarkestValue,
  renderWithPoppler,
  writeTestPdf,
} from '../../../dev/testing/writtenPdf';

const ITEMS = ['Pay the rent', 'Keep the keys', 'Lock the door'];

/** Returns a round path of 4 by 4 points whose left edge is at `x`. */
function createCircle(x: number, y: number): string {
  const [right, top, bottom] = [x + 4, y + 2, y - 2];
  return `${x} ${y} m ${x} ${top} ${right} ${top} ${right} ${y} c ${right} ${bottom} ${x} ${bottom} ${x} ${y} c`;
}

function drawDisc(y: number): string {
  return `${createCircle(100, y)} f`;
}

/** The baselines are at 100, 114 and 128 on the display, and the text starts at 112. */
function createList(drawBullet: (y: number) => string, items = ITEMS): string {
  return items
    .map(
      (text, index) =>
        `q ${drawBullet(703 - 14 * index)} Q ${showText(text, 112, 700 - 14 * index)}`,
    )
    .join('');
}

async function readMarkers(content: string): Promise<(string | undefined)[]> {
  return (await readTestPage({ content })).blocks.map((block) => block.style.listMarker);
}

describe('a shape before each line', () => {
  it.each([
    ['•', drawDisc],
    ['◦', (y: number) => `${createCircle(100, y)} S`],
    ['▪', (y: number) => `100 ${y - 2} 4 4 re f`],
  ])('is read as the list marker %s', async (marker, drawBullet) => {
    expect(await readMarkers(createList(drawBullet))).toEqual([marker, marker, marker]);
  });

  it('is a list marker on the right of right-to-left text', async () => {
    const content = [700, 686].map(
      (y) => `${showText('AB', 400, y, 'Mapped')} 421 ${y + 1} 4 4 re f `,
    );
    const { blocks } = await readTestPage({
      content: content.join(''),
      customize: (page) => addMappedFont(page, { A: 'ם', B: 'ש' }),
    });
    expect(blocks.map((block) => block.style.listMarker)).toEqual(['▪', '▪']);
  });

  it('keeps its color', async () => {
    const { blocks } = await readTestPage({
      content: createList((y) => `1 0 0 rg ${drawDisc(y)}`),
    });
    expect(blocks[0].style.listMarkerColor).toBe('#ff0000');
  });

  it.each([
    ['a check box', createList((y) => `100 ${y - 4} 8 8 re S`)],
    ['an arrowhead', createList((y) => `100 ${y - 2} m 104 ${y} l 100 ${y + 2} l f`)],
    ['a single labeled point', createList(drawDisc, ['Harbour'])],
  ])('is no list marker if it is %s', async (_, content) => {
    expect((await readMarkers(content)).filter(Boolean)).toEqual([]);
  });
});

describe('a translated list with drawn bullets', () => {
  function lengthenFirstItem(text: string): string {
    return text === ITEMS[0] ? 'Die Miete zahlen '.repeat(20) : 'Kurz';
  }

  it('pushes the later items down at full size', async () => {
    const source = await createTestPdf({ content: createList(drawDisc) });
    const { report } = await writeTestPdf(source, lengthenFirstItem);
    expect(report.map(({ outcome }) => outcome)).toEqual(['fitted', 'fitted', 'fitted']);
  });

  it('leaves no bullet at the position of a moved item', async () => {
    const source = await createTestPdf({ content: createList(drawDisc) });
    const { bytes } = await writeTestPdf(source, lengthenFirstItem);
    expect(getDarkestValue(await renderWithPoppler(bytes), [98, 106, 106, 116])).toBe(255);
  });

  it('draws a marker on the baseline of a moved item', async () => {
    const source = await createTestPdf({ content: createList(drawDisc) });
    const { bytes } = await writeTestPdf(source, lengthenFirstItem);
    const [marker, letter] = await findCharacters(bytes, '•K');
    expect(marker.origin[1]).toBeCloseTo(letter.origin[1]);
  });

  it('keeps the bullet before an untranslated item on a mirrored page', async () => {
    const source = await createTestPdf({ content: createList(drawDisc) });
    const { bytes } = await writeTestPdf(source, (text) => (text === ITEMS[1] ? null : 'إشعار'), {
      language: 'ar',
    });
    const left = Math.round((await findTextBox(bytes, 'Keep'))[0]);
    const image = await renderWithPoppler(bytes);
    expect(getDarkestValue(image, [left - 13, 109, left - 8, 113])).toBeLessThan(100);
  });
});
