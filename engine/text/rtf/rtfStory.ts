import type { BlockKind, TableRef } from '../../../src/domain/blocks';
import {
  encodeInlineItems,
  findDominantFormat,
  isTextItem,
  type InlineContent,
  type InlineItem,
} from '../../office/text/inlineContent';
import { checkCount } from '../limits';
import type { RtfFormat, RtfProperties } from './rtfState';
import type { RtfControl, RtfNode } from './rtfTree';

/** A field, picture, footnote or symbol, which is moved as a whole. */
export interface RtfObject {
  node: RtfNode;
  format: RtfFormat;
  /** True if a bilingual file may hold it twice, as it may a page number. */
  isRepeatable: boolean;
}

type RtfItem = InlineItem<RtfFormat, RtfObject>;

export type StoryKind = Extract<BlockKind, 'header' | 'footer'> | 'body' | 'note';

export interface RtfParagraph {
  storyKind: StoryKind;
  content: InlineContent<RtfFormat, RtfObject>;
  /** The nodes that hold the content, in order. */
  nodes: RtfNode[];
  /** `\par` or `\cell`. The last paragraph of a story may have none. */
  terminator: RtfControl | null;
  properties: RtfProperties;
  listMarker: { node: RtfNode; text: string } | null;
  tableRef: TableRef | null;
  followsPageBreak: boolean;
  /** The paragraphs of the footnotes and text boxes that are anchored here. */
  notes: RtfParagraph[];
}

/** Collects the paragraphs of one flow of text: the body, a header, a footnote or a text box. */
export class RtfStory {
  readonly paragraphs: RtfParagraph[] = [];
  items: RtfItem[] = [];
  nodes: RtfNode[] = [];
  notes: RtfParagraph[] = [];
  listMarker: RtfParagraph['listMarker'] = null;
  followsPageBreak = false;
  private cell: TableRef = { table: 0, row: 0, col: 0 };

  constructor(readonly kind: StoryKind) {}

  getTableIndex(): number {
    return this.cell.table;
  }

  addObject(object: RtfObject, displayText: string): void {
    const previous = this.items.at(-1);
    this.nodes.push(object.node);
    if (previous?.type === 'object') {
      previous.contents.push(object);
      previous.displayText += displayText;
    } else {
      this.items.push({ type: 'object', contents: [object], displayText });
    }
  }

  endParagraph(terminator: RtfControl | null, properties: RtfProperties): void {
    const { items, nodes, notes, listMarker, followsPageBreak } = this;
    const isInTable = properties.intbl !== undefined || terminator?.name === 'cell';
    const baseFormat = findDominantFormat(
      items.filter(isTextItem).filter(({ text }) => text.trim()),
    );
    if (baseFormat) {
      this.paragraphs.push({
        storyKind: this.kind,
        content: encodeInlineItems(items, removeLink(baseFormat)),
        tableRef: isInTable && this.kind === 'body' ? this.cell : null,
        nodes,
        terminator,
        properties,
        listMarker,
        followsPageBreak,
        notes,
      });
      checkCount('blocks', this.paragraphs.length);
      this.followsPageBreak = false;
    } else {
      for (const note of notes) this.paragraphs.push(note);
    }
    Object.assign(this, { items: [], nodes: [], notes: [], listMarker: null });
    if (terminator?.name === 'cell') this.cell = { ...this.cell, col: this.cell.col + 1 };
    if (!isInTable && this.cell.row > 0) this.cell = { table: this.cell.table + 1, row: 0, col: 0 };
  }

  endRow(): void {
    this.cell = { table: this.cell.table, row: this.cell.row + 1, col: 0 };
  }
}

/** A link stays a span even where it covers most of the paragraph. */
function removeLink(format: RtfFormat): RtfFormat {
  if (!format.link) return format;
  const character = { ...format.character, cs: undefined, cf: undefined, underline: undefined };
  const style = { ...format.style, color: undefined, underline: false, linkUrl: undefined };
  return { key: 'unlinked', style, character, link: null };
}
