import { addDirectionMarks } from '../office/text/directionRuns';
import { encodePlainText, markLineDirection } from '../text/txt/plainText';
import {
  getMarkedText,
  isCellOrigin,
  type Outline,
  type OutlineElement,
  type OutlineParagraph,
  type OutlineTable,
} from './outline/outline';

const LIST_INDENTATION = '    ';

function formatParagraph(paragraph: OutlineParagraph): string {
  const indentation = LIST_INDENTATION.repeat(paragraph.list?.level ?? 0);
  return addDirectionMarks(getMarkedText(paragraph), paragraph.direction)
    .split('\n')
    .map((line) => markLineDirection(indentation + line, paragraph.direction))
    .join('\n');
}

/** One line a row, with a tab between cells, as spreadsheets paste it. */
function formatTable({ grid, direction, role }: OutlineTable): string {
  const lines = grid.map((cells, row) => {
    const texts = cells.map((cell, col) =>
      isCellOrigin(cell, row, col) ? cell.paragraphs.map(getMarkedText) : [],
    );
    const line = texts.map((parts) => parts.join(' ').replace(/[\t\n]/g, ' ')).join('\t');
    return markLineDirection(line, direction);
  });
  return lines.join(role === 'data' ? '\n' : '\n\n');
}

function formatElements(elements: OutlineElement[]): string {
  const textElements = elements.filter((element) => element.type !== 'image');
  const isListItem = (index: number): boolean => {
    const element = textElements.at(index);
    return element?.type === 'paragraph' && element.list !== null;
  };
  return textElements
    .map((element, index) => {
      const text = element.type === 'table' ? formatTable(element) : formatParagraph(element);
      return text + (isListItem(index) && isListItem(index + 1) ? '\n' : '\n\n');
    })
    .join('');
}

export function writeTxt({ sections }: Outline): Uint8Array {
  const texts = sections.map(({ headers, elements, footers }) =>
    formatElements([...headers, ...elements, ...footers]),
  );
  return encodePlainText(`${texts.join('').trimEnd()}\n`);
}
