import type { InlineCode } from '../../src/domain/richText';
import type { ShapedParagraph, Typesetter } from '../typesetting/typesetter';
import { getParagraphText, type OutlineParagraph } from './outline/outline';

/** Shapes `paragraph`, in `color` wherever a run has none of its own. */
export function shapeOutlineParagraph(
  typesetter: Typesetter,
  paragraph: OutlineParagraph,
  color: string,
): Promise<ShapedParagraph> {
  let end = 0;
  const codes = paragraph.runs.map((run, index): InlineCode => {
    const start = end;
    end += run.text.length;
    const style = {
      ...run,
      bold: run.bold || paragraph.headingLevel !== null,
      color: run.color ?? color,
    };
    return { id: index + 1, type: 'span', start, end, style };
  });
  return typesetter.shapeParagraph(
    { text: getParagraphText(paragraph), codes },
    { language: paragraph.language ?? 'en', direction: paragraph.direction },
  );
}
