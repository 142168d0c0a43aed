import { PDFContext, type PDFDict, type PDFRef } from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import { readFont } from './fontMetrics';

const context = PDFContext.create();

function createCompositeFont(Encoding: PDFRef | string): PDFDict {
  const descendant = { DW: 900, W: [1, [500, 600], 10, 12, 700] };
  return context.obj({ Subtype: 'Type0', Encoding, DescendantFonts: [descendant] });
}

describe('readFont', () => {
  it('takes the widths of a standard font from its metrics and differences', () => {
    const font = readFont(
      context.obj({ BaseFont: 'Times-Roman', Encoding: { Differences: [1, 'W'] } }),
    );
    expect([65, 1].map(font.getAdvance)).toEqual([expect.closeTo(0.722), expect.closeTo(0.944)]);
  });

  it('scales the widths of a Type 3 font by its matrix', () => {
    const font = readFont(
      context.obj({
        Subtype: 'Type3',
        FirstChar: 5,
        Widths: [40],
        FontMatrix: [0.01, 0, 0, 0.01, 0, 0],
      }),
    );
    expect(font.getAdvance(5)).toBeCloseTo(0.4);
  });

  it('reads both forms of CID widths, and the default', () => {
    const { getAdvance } = readFont(createCompositeFont('Identity-H'));
    expect([2, 11, 13].map((code) => Math.round(getAdvance(code) * 1000))).toEqual([600, 700, 900]);
  });

  it('maps codes of mixed lengths through an embedded CMap', () => {
    const cmap =
      'begincodespacerange <00> <7f> <8000> <ffff> endcodespacerange begincidrange <8000> <80ff> 10 endcidrange begincidchar <41> 2 endcidchar';
    const font = readFont(createCompositeFont(context.register(context.stream(cmap))));
    expect([0x41, 0x80].map(font.getCodeLength)).toEqual([1, 2]);
    expect([0x41, 0x8001].map((code) => Math.round(font.getAdvance(code) * 1000))).toEqual([
      600, 700,
    ]);
  });

  it('distinguishes half-width from full-width codes in Shift JIS', () => {
    const font = readFont(createCompositeFont('90ms-RKSJ-V'));
    expect([0x41, 0xb1, 0x88].map(font.getCodeLength)).toEqual([1, 1, 2]);
  });

  it('reads the vertical writing mode from the name of a CMap', () => {
    expect(readFont(createCompositeFont('90ms-RKSJ-V')).isVertical).toBe(true);
  });

  it('finds the codes of spaces in ToUnicode', () => {
    const ToUnicode = context.register(
      context.stream('beginbfchar <20> <0041> <03> <0020> endbfchar'),
    );
    expect([...readFont(context.obj({ Widths: [500], ToUnicode })).blankCodes]).toEqual([3]);
  });
});
