/** Removes and moves items of a content stream. Every other byte is copied unchanged. */
import { mergeIntoTypedArray, PDFName, type PDFDict, type PDFRawStream } from 'pdf-lib';

import { concatenateBytes } from '../../../../src/domain/bytes';
import type { ContentOperation } from '../../objects/contentStream';
import { deleteEntries } from '../../objects/dictionaries';
import { invertMatrix, type Matrix } from '../../read/matrix';
import { IDENTITY, isSameMatrix } from '../transforms';
import {
  flattenItems,
  isPaint,
  type Content,
  type ContentItem,
  type FormItem,
  type ImageItem,
  type PathItem,
  type Scope,
  type TextItem,
} from './contentItems';
import { planScopes, type ContentPlan } from './contentPlan';
import { formatNumbers, formatText, getLocalTransform } from './formatOperators';
import { ResourceEditor } from './resourceEditor';

export interface RewrittenContent {
  bytes: Uint8Array;
  resources: PDFDict;
}

interface Edit {
  start: number;
  end: number;
  text: string;
}

const FIRST_CLIP_RENDER_MODE = 4;
const EMPTY_CLIP = '0 0 0 0 re W n';

class ContentRewriter {
  private readonly edits: Edit[] = [];
  private readonly resourceEditor: ResourceEditor;
  /** The open marked-content operations, outermost first, that may still hold source text. */
  private readonly openMarks: (ContentOperation | null)[] = [];
  /** After one edit, the rest of a text object needs absolute positions. */
  private isTextObjectEdited = false;
  private clipTextState: 'none' | 'removed' | 'kept' = 'none';

  constructor(
    private readonly content: Content,
    private readonly plan: ContentPlan,
    private readonly getScopeTransform: (scope: Scope) => Matrix,
    /** The transform in effect for the stream's drawing operators, and for its patterns. */
    private readonly transforms: { drawing: Matrix; patterns: Matrix },
  ) {
    this.resourceEditor = new ResourceEditor(content.resources);
  }

  rewriteItems(): RewrittenContent & { isEdited: boolean } {
    for (const item of this.content.items) this.rewriteItem(item);
    const { bytes } = this.content;
    const parts: (Uint8Array | string)[] = [];
    let offset = 0;
    for (const { start, end, text } of this.edits.sort(
      (first, second) => first.start - second.start || first.end - second.end,
    )) {
      parts.push(bytes.subarray(offset, start), `\n${text}\n`);
      offset = end;
    }
    parts.push(bytes.subarray(offset), '\nQ'.repeat(this.content.openStateCount));
    return {
      bytes: joinParts(parts),
      resources: this.resourceEditor.resources,
      isEdited: this.edits.length > 0,
    };
  }

  private rewriteItem(item: ContentItem): void {
    switch (item.kind) {
      case 'text':
        return this.rewriteText(item);
      case 'path':
        return this.rewritePath(item);
      case 'form':
        return this.rewriteForm(item);
      case 'softMask':
        return this.moveItem(item, this.getScopeTransform(item.ownScope));
      case 'structure':
        return this.rewriteStructure(item.operation);
      default:
        return this.rewriteImage(item);
    }
  }

  private replaceOperation({ start, end }: ContentOperation, text: string): void {
    this.edits.push({ start, end, text });
  }

  private insertText(offset: number, text: string): void {
    this.edits.push({ start: offset, end: offset, text });
  }

  /** Undoes the move with the inverse matrix, since `Q` would also end a clip or mask. */
  private moveItem(item: ContentItem, transform: Matrix): void {
    const local = getLocalTransform(item.matrix, transform, this.transforms.drawing);
    if (local === IDENTITY) return;
    this.insertText(
      item.kind === 'path' ? item.start : item.operation.start,
      `${formatNumbers(local)} cm`,
    );
    this.insertText(item.operation.end, `${formatNumbers(invertMatrix(local))} cm`);
  }

  private rewriteText(item: TextItem): void {
    const { drawing } = this.transforms;
    const transforms = item.glyphs.map((glyph) => this.plan.getGlyphTransform(glyph, item));
    if (transforms.includes(null)) this.removeReplacementText();
    if (item.renderMode >= FIRST_CLIP_RENDER_MODE && this.clipTextState !== 'kept') {
      this.clipTextState = transforms.some(Boolean) ? 'kept' : 'removed';
    }
    this.isTextObjectEdited ||= transforms.some(
      (transform) => !transform || !isSameMatrix(transform, drawing),
    );
    if (this.isTextObjectEdited)
      this.replaceOperation(item.operation, formatText(item, transforms, drawing));
  }

  /** `ActualText`, `Alt` and `E` repeat the text that they enclose. */
  private removeReplacementText(): void {
    this.openMarks.forEach((mark, index) => {
      if (mark) this.replaceOperation(mark, '/Span BMC');
      this.openMarks[index] = null;
    });
  }

  private rewriteStructure(operation: ContentOperation): void {
    const { operator, operands } = operation;
    if (operator === 'Q') this.replaceOperation(operation, '');
    if (operator === 'EMC') this.openMarks.pop();
    if (operator === 'BMC' || operator === 'BDC') {
      const isLayer = operands[0] === 'OC';
      this.openMarks.push(operator === 'BDC' && !isLayer ? operation : null);
    }
    if (operator !== 'ET') return;
    // What was painted through the outlines of removed text must not spread over the page.
    if (this.clipTextState === 'removed') this.insertText(operation.end, EMPTY_CLIP);
    this.clipTextState = 'none';
    this.isTextObjectEdited = false;
  }

  private rewritePath(item: PathItem): void {
    const paintTransform = isPaint(item) ? this.plan.getPaintTransform(item) : null;
    if (paintTransform) this.movePatterns(item, paintTransform);
    else if (item.paint !== 'none') this.replaceOperation(item.operation, 'n');
    const transform = paintTransform ?? (item.ownScope && this.getScopeTransform(item.ownScope));
    if (transform) this.moveItem(item, transform);
  }

  private movePatterns(item: PathItem, transform: Matrix): void {
    if (this.plan.pageTransform === IDENTITY) return;
    for (const { operator, operands } of item.patterns) {
      const local = getLocalTransform(this.content.matrix, transform, this.transforms.patterns);
      const name = this.resourceEditor.addMovedPattern(String(operands.at(-1)), local);
      const components = formatNumbers(operands.filter((operand) => typeof operand === 'number'));
      if (name) this.insertText(item.start, `${components} ${name} ${operator}`);
    }
  }

  private rewriteImage(item: ImageItem): void {
    const transform = this.plan.getPaintTransform(item);
    if (!transform) return this.replaceOperation(item.operation, '');
    if (item.operation.operator === 'Do')
      this.resourceEditor.keepExternalObject(String(item.operation.operands[0]));
    this.moveItem(item, transform);
  }

  /** An edited form is copied, since other pages may draw it too. */
  private rewriteForm(item: FormItem): void {
    const transform = this.getScopeTransform(item.ownScope);
    const transforms = { drawing: transform, patterns: transform };
    const form = new ContentRewriter(
      item.content,
      this.plan,
      this.getScopeTransform,
      transforms,
    ).rewriteItems();
    const inheritsResources = !item.stream.dict.has(PDFName.of('Resources'));
    if (form.isEdited || inheritsResources) {
      if (form.isEdited) this.removeReplacementText();
      const name = this.resourceEditor.addResource('XObject', copyForm(item.stream, form));
      this.replaceOperation(item.operation, `${name} Do`);
    } else {
      this.resourceEditor.keepExternalObject(String(item.operation.operands[0]));
    }
    this.moveItem(item, transform);
  }
}

function joinParts(parts: (Uint8Array | string)[]): Uint8Array {
  const encoder = new TextEncoder();
  return concatenateBytes(
    parts.map((part) => (typeof part === 'string' ? encoder.encode(part) : part)),
  );
}

function copyForm(source: PDFRawStream, { bytes, resources }: RewrittenContent): PDFRawStream {
  const entries = source.dict.clone();
  deleteEntries(entries, ['Filter', 'DecodeParms', 'Length', 'PieceInfo']);
  entries.set(PDFName.of('Resources'), resources);
  const copy = entries.context.flateStream(bytes);
  for (const [key, value] of entries.entries()) copy.dict.set(key, value);
  return copy;
}

/** The result leaves the graphics state as it found it. */
export function rewriteContent(content: Content, plan: ContentPlan): RewrittenContent {
  const getScopeTransform = planScopes(flattenItems(content), plan);
  const transforms = { drawing: plan.pageTransform, patterns: IDENTITY };
  const { bytes, resources } = new ContentRewriter(
    content,
    plan,
    getScopeTransform,
    transforms,
  ).rewriteItems();
  const pageMatrix = getLocalTransform(content.matrix, plan.pageTransform, IDENTITY);
  return {
    bytes: mergeIntoTypedArray(`q ${formatNumbers(pageMatrix)} cm\n`, bytes, '\nQ\n'),
    resources,
  };
}
