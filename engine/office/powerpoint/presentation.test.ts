import { describe, expect, it } from 'vitest';

import {
  readOfficeFile,
  readZipEntry,
  translateOfficeFile,
} from '../../../dev/testing/officeTestDriver';
import { createRoot } from '../testing/packageFixtures';
import {
  createPptx,
  createShape,
  createSlideParagraph,
  createSlideRoot,
  createTransform,
} from '../testing/slideFixtures';

const SLIDE = 'ppt/slide1.xml';
const SENTENCE = 'The quarterly results show steady growth in every region. ';

function createTableFrame(rows: string[][]): string {
  const rowElements = rows.map(
    (cells) =>
      `<a:tr h="381000">${cells.map((text) => `<a:tc><a:txBody>${createSlideParagraph(text)}</a:txBody></a:tc>`).join('')}</a:tr>`,
  );
  const columns = rows[0].map(() => '<a:gridCol w="2540000"/>');
  return `<p:graphicFrame><p:xfrm>${createTransform([0, 400, 400, 460])}</p:xfrm>
    <a:tbl><a:tblPr/><a:tblGrid>${columns.join('')}</a:tblGrid>${rowElements.join('')}</a:tbl></p:graphicFrame>`;
}

function createDeckWithNotes(): Promise<Uint8Array> {
  return createPptx(
    [{ shapes: createShape('Agenda'), relationships: [['n', 'notesSlide', 'notes.xml']] }],
    {
      'ppt/notes.xml': {
        content: createSlideRoot('p:notes', createShape('Smile')),
        relationships: [['s', 'slide', 'slide1.xml']],
      },
    },
  );
}

describe('slide text', () => {
  it('translates shapes in nested groups and maps their boxes to the slide', async () => {
    const transform =
      createTransform([100, 100, 300, 300]) + createTransform([0, 0, 100, 100], true);
    const shape = createShape('Deep', { box: [0, 0, 100, 50] });
    const shapes = `<p:grpSp><p:grpSpPr><a:xfrm>${transform}</a:xfrm></p:grpSpPr><p:grpSp>${shape}</p:grpSp></p:grpSp>`;
    const { blocks } = await translateOfficeFile(createPptx([{ shapes }]));
    expect(blocks[0].text).toBe('DEEP');
    expect(blocks[0].bbox?.map(Math.round)).toEqual([100, 100, 300, 200]);
  });

  it('puts the title first, at the position that it inherits from the layout', async () => {
    const placeholder = '<p:ph type="title"/>';
    const layout = createSlideRoot(
      'p:sldLayout',
      createShape('Click to edit', { box: [10, 20, 410, 80], placeholder }),
    );
    const shapes = createShape('Body') + createShape('Title', { box: null, placeholder });
    const { blocks } = await readOfficeFile(
      createPptx([{ shapes, relationships: [['l', 'slideLayout', 'layout.xml']] }], {
        'ppt/layout.xml': { content: layout },
      }),
    );
    expect(blocks.map(({ kind, text }) => `${kind} ${text}`)).toEqual([
      'heading Title',
      'paragraph Body',
    ]);
    expect(blocks[0].bbox?.map(Math.round)).toEqual([10, 20, 410, 80]);
  });

  it('numbers list items', async () => {
    const item = '<a:pPr><a:buAutoNum type="alphaLcParenR"/></a:pPr><a:r><a:t>Item</a:t></a:r>';
    const { blocks } = await readOfficeFile(createPptx([{ shapes: createShape([item, item]) }]));
    expect(blocks.map(({ style }) => style.listMarker)).toEqual(['a)', 'b)']);
  });

  it('reads speaker notes as blocks of their slide and translates them', async () => {
    expect((await translateOfficeFile(createDeckWithNotes())).markups).toEqual(['AGENDA', 'SMILE']);
  });

  it('translates the label of a malformed link and leaves its target', async () => {
    const run = '<a:r><a:rPr><a:hlinkClick r:id="l"/></a:rPr><a:t>Write</a:t></a:r>';
    const source = await createPptx([
      { shapes: createShape(run), relationships: [['l', 'hyperlink', 'mailto:a b@[%zz']] },
    ]);
    const { markups, readPart } = await translateOfficeFile(source);
    expect(markups).toEqual(['WRITE']);
    expect(await readPart(SLIDE)).toContain('<a:hlinkClick r:id="l"/>');
    expect(await readPart('ppt/_rels/slide1.xml.rels')).toBe(
      await readZipEntry(source, 'ppt/_rels/slide1.xml.rels'),
    );
  });

  it('translates the data and the drawing of SmartArt from one block', async () => {
    const paragraph = createSlideParagraph('Plan');
    const source = createPptx(
      [
        {
          shapes: '<p:graphicFrame><dgm:relIds r:dm="data"/></p:graphicFrame>',
          relationships: [
            ['data', 'diagramData', 'data.xml'],
            ['drawing', 'diagramDrawing', 'drawing.xml'],
          ],
        },
      ],
      {
        'ppt/data.xml': {
          content: createRoot(
            'dgm:dataModel',
            `<dgm:t>${paragraph}</dgm:t><dsp:dataModelExt relId="drawing"/>`,
          ),
        },
        'ppt/drawing.xml': {
          content: createRoot(
            'dsp:drawing',
            `<dsp:sp><dsp:txBody>${paragraph}</dsp:txBody></dsp:sp>`,
          ),
        },
      },
    );
    const { markups, readPart } = await translateOfficeFile(source);
    expect(markups).toEqual(['PLAN']);
    expect(await readPart('ppt/drawing.xml')).toContain('>PLAN<');
  });
});

describe('fitting', () => {
  async function fitText(
    translation: string,
  ): Promise<{ outcome: string; scale?: number; xml: string }> {
    const source = SENTENCE.repeat(5).trim();
    const shapes = createShape(source, {
      box: [0, 0, 500, 118],
      bodyProperties: '<a:bodyPr><a:spAutoFit/></a:bodyPr>',
    });
    const { report, readPart } = await translateOfficeFile(createPptx([{ shapes }]), {
      translations: { [source]: translation },
    });
    return { ...report[0], xml: await readPart(SLIDE) };
  }

  it('leaves text that fits at its size', async () => {
    const { outcome, xml } = await fitText(SENTENCE.repeat(4));
    expect(outcome).toBe('fitted');
    expect(xml).toContain('<a:spAutoFit/>');
  });

  it('writes the measured scale for a full box with 40% more text', async () => {
    const { outcome, scale = 0, xml } = await fitText(SENTENCE.repeat(7));
    expect(outcome).toBe('scaled');
    expect(scale).toBeGreaterThan(0.7);
    expect(scale).toBeLessThan(0.95);
    expect(xml).toContain(
      `<a:bodyPr><a:normAutofit fontScale="${Math.round(scale * 100_000)}"/></a:bodyPr>`,
    );
  });

  it('stops at half the size and reports the overflow', async () => {
    expect(await fitText(SENTENCE.repeat(40))).toMatchObject({ outcome: 'overflowed', scale: 0.5 });
  });

  it('shrinks a whole table that would grow past the slide', async () => {
    const source = createPptx([
      {
        shapes: createTableFrame([
          ['Goal', 'Owner'],
          ['Risk', 'Date'],
        ]),
      },
    ]);
    const { blocks } = await translateOfficeFile(source, {
      translations: { Goal: SENTENCE.repeat(2) },
    });
    expect(new Set(blocks.map(({ style }) => style.fontSize)).size).toBe(1);
    expect(blocks[0].style.fontSize).toBeLessThan(18);
  });
});

describe('slide direction', () => {
  const translations = { Goal: 'هدف' };

  it('mirrors paragraphs and tables, and mirrors them back', async () => {
    const arabic = await translateOfficeFile(
      createPptx([{ shapes: createTableFrame([['Goal']]) }]),
      { language: 'ar', translations },
    );
    expect(await arabic.readPart(SLIDE)).toMatch(
      /<a:tblPr rtl="1"\/>.*<a:pPr algn="r" rtl="1"\/><a:r><a:rPr lang="ar-SA"><a:cs typeface="Arial"\/>/,
    );
    const english = await translateOfficeFile(arabic.bytes, {
      language: 'en',
      translations: { هدف: 'Goal' },
    });
    expect(await english.readPart(SLIDE)).toMatch(/<a:tblPr\/>.*<a:pPr algn="l" rtl="0"\/>/);
  });

  it('keeps mirrored text clear of a logo at the end of its shape', async () => {
    const logo = `<p:pic><p:spPr><a:xfrm>${createTransform([500, 0, 600, 50])}</a:xfrm></p:spPr></p:pic>`;
    const shapes = createShape('Goal', { box: [0, 0, 600, 50] }) + logo;
    const { readPart } = await translateOfficeFile(createPptx([{ shapes }]), {
      language: 'ar',
      translations,
    });
    expect(await readPart(SLIDE)).toContain('<a:bodyPr rIns="1361440"/>');
  });

  it('leaves a label on its side of the picture behind it', async () => {
    const picture = `<p:pic><p:blipFill><a:blip r:embed="i"/></p:blipFill>
      <p:spPr><a:xfrm>${createTransform([0, 0, 600, 400])}</a:xfrm></p:spPr></p:pic>`;
    const shapes = picture + createShape('Goal', { box: [0, 0, 600, 50] });
    const source = createPptx([{ shapes, relationships: [['i', 'image', 'screenshot.png']] }]);
    const { readPart } = await translateOfficeFile(source, { language: 'ar', translations });
    expect(await readPart(SLIDE)).toContain('<a:pPr algn="l" rtl="1"/>');
  });
});

describe('bilingual presentations', () => {
  it('puts a translated copy, with its own notes, after each slide', async () => {
    const { pages, readPart } = await translateOfficeFile(createDeckWithNotes(), {
      content: 'interleaved',
    });
    expect(pages.map(({ blocks }) => blocks.map(({ text }) => text))).toEqual([
      ['Agenda', 'Smile'],
      ['AGENDA', 'SMILE'],
    ]);
    expect(await readPart('ppt/_rels/notes_1.xml.rels')).toContain('Target="slide1_1.xml"');
  });

  it('copies only the slides of the range', async () => {
    const source = createPptx([{ shapes: createShape('One') }, { shapes: createShape('Two') }]);
    const { markups } = await translateOfficeFile(source, {
      content: 'sideBySide',
      pageIndexes: [0],
    });
    expect(markups).toEqual(['One', 'ONE', 'Two']);
  });
});
