import type { BlockStyle } from '../../../../src/domain/blocks';
import { getTranslationDirection } from '../../../../src/domain/direction';
import type { Box } from '../../../../src/domain/geometry';
import {
  getLanguageDirection,
  type Direction,
  type LanguageCode,
} from '../../../../src/domain/languages';
import type { RichText } from '../../../../src/domain/richText';
import { getSum } from '../../../layout/statistics';
import type { ShapedParagraph, Typesetter } from '../../../typesetting/typesetter';
import type { TextFrame } from '../textFrame';
import { resizeBlanks } from './blanks';

type Side = 'left' | 'center' | 'right';

/** A translation, shaped, with the frame of the text that it replaces. */
export interface TextFlow {
  frame: TextFrame;
  paragraph: ShapedParagraph;
  marker: ShapedParagraph | null;
  /** One dot of the row that leads to a page number. */
  leader: ShapedParagraph | null;
  /** The edge that the source text is anchored to. */
  side: Side;
  alignment: NonNullable<BlockStyle['alignment']>;
  firstLineIndent: number;
  /** The width on a single line at the source's font size, in points. */
  naturalWidth: number;
  /** The box within which the text may widen, in frame space. */
  widthLimits: Box;
}

interface FlowOptions extends Pick<TextFlow, 'widthLimits'> {
  language: LanguageCode;
  color: string | undefined;
  /** That of the source page. */
  pageDirection: Direction;
}

const MIN_INDENT_EM = 0.5;

function getAnchoredSide(alignment: TextFlow['alignment'], direction: Direction): Side {
  if (alignment === 'center') return 'center';
  return (alignment === 'end') === (direction === 'ltr') ? 'right' : 'left';
}

/** A hanging indent is not kept: its first line would start outside the other lines' edge. */
function getFirstLineIndent({ lines, box, fontSize, direction, block }: TextFrame): number {
  const { alignment } = block.style;
  if (alignment === 'center' || alignment === 'end') return 0;
  const indent = direction === 'ltr' ? lines[0].left - box[0] : box[2] - lines[0].right;
  return indent >= MIN_INDENT_EM * fontSize ? indent : 0;
}

export function getParagraphWidth(paragraph: ShapedParagraph, fontSize: number): number {
  return getSum(paragraph.clusters.map((cluster) => cluster.advance)) * fontSize;
}

export async function createTextFlow(
  typesetter: Typesetter,
  frame: TextFrame,
  translation: RichText,
  { language, color, pageDirection, widthLimits }: FlowOptions,
): Promise<TextFlow> {
  const { bold, italic, listMarker, listMarkerColor } = frame.block.style;
  const alignment = frame.hasLeader ? 'start' : (frame.block.style.alignment ?? 'start');
  const textDirection = getTranslationDirection(translation.text, language);
  // A name or an address in the other script lines up with the text around it.
  const isLongText = frame.lines.length > 1 && !listMarker;
  const direction = isLongText ? textDirection : getLanguageDirection(language);
  const options = { language, direction, bold, italic, color };
  const shaped = await typesetter.shapeParagraph(translation, {
    ...options,
    direction: textDirection,
  });
  const sourceWidth = getSum(frame.lines.map(({ left, right }) => right - left));
  const paragraph = resizeBlanks({ ...shaped, direction }, sourceWidth / frame.fontSize);
  const shapeText = (text: string, textColor = color): Promise<ShapedParagraph> =>
    typesetter.shapeParagraph({ text, codes: [] }, { ...options, color: textColor });
  // Text in the other script that was set against the page's own margin follows that margin.
  const followsMargin =
    alignment === 'end' && ![frame.direction, direction].includes(pageDirection);
  const firstLineIndent = getFirstLineIndent(frame);
  return {
    frame,
    paragraph,
    marker: frame.markerBox && listMarker ? await shapeText(listMarker, listMarkerColor) : null,
    leader: frame.hasLeader ? await shapeText(' .') : null,
    side: getAnchoredSide(alignment, frame.direction),
    alignment: followsMargin ? 'start' : alignment,
    firstLineIndent,
    naturalWidth: getParagraphWidth(paragraph, frame.fontSize) + firstLineIndent,
    widthLimits,
  };
}
