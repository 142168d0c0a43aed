/** What does not fit on its page ends in a numbered marker, and continues on an appended page. */
import type { PDFPage } from 'pdf-lib';

import { A4_PAGE_SIZE, getBoxWidth, type Box } from '../../../src/domain/geometry';
import {
  getLanguageDirection,
  type Direction,
  type LanguageCode,
} from '../../../src/domain/languages';
import { groupBy } from '../../layout/collections';
import { getLineHeight, layOutLines } from '../../typesetting/lineLayout';
import type { ShapedParagraph, TextCluster } from '../../typesetting/typesetter';
import { addPageLink } from './annotations';
import { formatContinuationLabel } from './continuationLabels';
import type { FittedBlock } from './fitting/fitBlocks';
import { getParagraphWidth } from './fitting/textFlow';
import type { SourcePage } from './sourcePage';
import type { WriterSession } from './writerSession';

export interface Overflow {
  number: number;
  page: SourcePage;
  /** Where the block stands on its page, in display space. */
  box: Box;
  remainder: ShapedParagraph;
}

const MIN_ELLIPSIS_WIDTH_EM = 7;
const MAX_REPEATED_CLUSTER_COUNT = 80;
const MARGIN_POINTS = 56;
const FONT_SIZE_POINTS = 11;
const ENTRY_GAP_POINTS = 5;
const HEADING_GAP_POINTS = 14;

function shapeMarker(
  { typesetter }: WriterSession,
  text: string,
  language: LanguageCode,
  direction: Direction,
  color?: string,
): Promise<ShapedParagraph> {
  return typesetter.shapeParagraph({ text, codes: [] }, { language, direction, color, bold: true });
}

/** Returns how many of `clusters` fit in `widthEm`, ending between words where there is a choice. */
function countFittingClusters(clusters: TextCluster[], widthEm: number): number {
  let advance = 0;
  let wholeWordCount = 0;
  for (const [index, cluster] of clusters.entries()) {
    advance += cluster.advance;
    if (advance > widthEm && !cluster.isSpace) return wholeWordCount || index;
    if (cluster.breakAfter !== 'never') wholeWordCount = index + 1;
  }
  return clusters.length;
}

/** Ends the last line of `block` with the marker `number`, and returns the text that is left over. */
export async function splitOverflow(
  session: WriterSession,
  block: FittedBlock,
  number: number,
  language: LanguageCode,
): Promise<{ block: FittedBlock; remainder: ShapedParagraph }> {
  const { paragraph, alignment, firstLineIndent } = block.slot.flow;
  const { clusters, direction } = paragraph;
  const { lines } = block;
  const { fontSize, nextClusterIndex } = lines[lines.length - 1];
  const width = getBoxWidth(block.slot.area);
  const ellipsis = width >= MIN_ELLIPSIS_WIDTH_EM * fontSize ? '…' : '';
  const marker = await shapeMarker(
    session,
    `${ellipsis}[${number}]`,
    language,
    direction,
    clusters[0].face.style.color,
  );
  const start = lines.at(-2)?.nextClusterIndex ?? 0;
  const indent = lines.length === 1 ? firstLineIndent : 0;
  const freeWidthEm = (width - indent) / fontSize - getParagraphWidth(marker, 1);
  const end = start + countFittingClusters(clusters.slice(start, nextClusterIndex), freeWidthEm);
  const shown = clusters.slice(start, end);
  while (shown.at(-1)?.isSpace) shown.pop();
  const markedParagraph = { direction, clusters: [...shown, ...marker.clusters] };
  const markedWidth = Math.max(width, getParagraphWidth(markedParagraph, fontSize) + indent);
  const [lastLine] = layOutLines(markedParagraph, {
    fontSize,
    width: markedWidth,
    alignment,
    firstLineIndent: indent,
  });
  // The rest of a short label would make no sense alone, and nor would the rest of a word.
  let remainderStart = clusters.length <= MAX_REPEATED_CLUSTER_COUNT ? 0 : end;
  while (remainderStart > 0 && clusters[remainderStart - 1].breakAfter === 'never')
    remainderStart--;
  return {
    block: { ...block, lines: [...lines.slice(0, -1), lastLine] },
    remainder: { direction, clusters: clusters.slice(remainderStart) },
  };
}

/** Light text would vanish on the white page. */
function removeColors({ clusters }: ShapedParagraph): TextCluster[] {
  const faces = new Map(
    clusters.map(({ face }) => [
      face,
      { ...face, style: { ...face.style, color: undefined, highlight: undefined } },
    ]),
  );
  return clusters.map((cluster) => ({ ...cluster, face: faces.get(cluster.face)! }));
}

class ContinuationWriter {
  private page: PDFPage | null = null;
  private y = 0;

  constructor(private readonly session: WriterSession) {}

  /** Returns where the paragraph starts. */
  writeParagraph(paragraph: ShapedParagraph, gapBefore: number): { page: PDFPage; y: number } {
    const { width, height } = A4_PAGE_SIZE;
    const lines = layOutLines(paragraph, {
      fontSize: FONT_SIZE_POINTS,
      width: width - 2 * MARGIN_POINTS,
    });
    const lineHeight = getLineHeight(lines, FONT_SIZE_POINTS);
    this.y -= gapBefore;
    const positions = lines.map((line) => {
      if (!this.page || this.y - lineHeight < MARGIN_POINTS) {
        this.page = this.session.document.addPage([width, height]);
        this.y = height - MARGIN_POINTS;
      }
      const position = { page: this.page, y: this.y };
      this.y -= lineHeight;
      this.session.painter.drawLine(this.page, line, { x: MARGIN_POINTS, y: this.y });
      return position;
    });
    return positions[0];
  }
}

export async function appendContinuationPages(
  session: WriterSession,
  overflows: Overflow[],
  language: LanguageCode,
): Promise<void> {
  const writer = new ContinuationWriter(session);
  const pageNumbers = new Map(
    session.document.getPages().map((page, index) => [page.ref, index + 1]),
  );
  const headingOptions = { language, direction: getLanguageDirection(language), bold: true };
  for (const [page, pageOverflows] of groupBy(overflows, (overflow) => overflow.page)) {
    const text = formatContinuationLabel(language, pageNumbers.get(page.pdfPage.ref)!);
    writer.writeParagraph(
      await session.typesetter.shapeParagraph({ text, codes: [] }, headingOptions),
      HEADING_GAP_POINTS,
    );
    for (const { number, box, remainder } of pageOverflows) {
      const { direction } = remainder;
      const marker = await shapeMarker(session, `[${number}] `, language, direction);
      const entry = { direction, clusters: [...marker.clusters, ...removeColors(remainder)] };
      const start = writer.writeParagraph(entry, ENTRY_GAP_POINTS);
      addPageLink(page, box, start.page, start.y);
    }
  }
}
