import type { FlowContent } from '../flowDocument';
import { getRootElement, parseHtmlTree } from './htmlTree';
import { readHtmlSegments } from './readHtmlSegments';
import { writeHtmlTranslation } from './writeHtmlTranslation';

export function parseHtml(text: string): FlowContent {
  const { segments, images } = readHtmlSegments(getRootElement(parseHtmlTree(text)));
  return {
    format: 'html',
    blocks: segments.map(({ block }) => block),
    pageBreakIndexes: new Set(),
    images,
    writeTranslation: (translation) => writeHtmlTranslation(text, translation),
  };
}
