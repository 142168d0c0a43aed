/** What a content stream draws. Boxes and points are in display space. */
import { TextRenderingMode, type PDFDict, type PDFRawStream } from 'pdf-lib';

import type { Box, Point } from '../../../../src/domain/geometry';
import type { ContentOperation, Operand } from '../../objects/contentStream';
import type { Matrix } from '../../read/matrix';

/** A clip, soft mask or form. It must move together with the items that are drawn under it. */
export interface Scope {
  parent: Scope | null;
  box: Box;
}

interface ItemBase {
  /** For a path, the operator that paints it. */
  operation: ContentOperation;
  /** From the item's user space to display space. */
  matrix: Matrix;
  scope: Scope | null;
}

export interface PatternUse {
  operator: string;
  /** The last operand is the pattern's name. */
  operands: Operand[];
}

export interface Outline {
  subpathCount: number;
  curveCount: number;
  /** Straight segments that are neither horizontal nor vertical. */
  slantCount: number;
}

export interface PathItem extends ItemBase {
  kind: 'path';
  /** The byte offset of the path's first operator. */
  start: number;
  box: Box;
  outline: Outline;
  paint: 'none' | 'whiteFill' | 'visible';
  isOpaqueRectangle: boolean;
  patterns: PatternUse[];
  /** The scope that the path opens, if it clips. */
  ownScope: Scope | null;
}

export interface ImageItem extends ItemBase {
  kind: 'image' | 'shading';
  /** The visible part. */
  box: Box;
  pixelCount: number;
}

export interface Glyph {
  code: Uint8Array;
  /** The `TJ` number before the glyph. */
  adjustment: number;
  /** From the start of the operation, along the writing direction, in text space. */
  offset: number;
  center: Point;
  /** False for a combining mark. */
  hasAdvance: boolean;
  isBlank: boolean;
}

export interface TextItem extends ItemBase {
  kind: 'text';
  glyphs: Glyph[];
  textMatrix: Matrix;
  lineMatrix: Matrix;
  isVertical: boolean;
  /** In points. */
  fontSize: number;
  /** Clockwise, in degrees. */
  angle: number;
  renderMode: number;
  /** The bounds of the page and of the clipping paths. */
  clipBox: Box;
  /** From 0 to 1; 0 also for text on a hidden layer. */
  opacity: number;
}

export interface FormItem extends ItemBase {
  kind: 'form';
  stream: PDFRawStream;
  content: Content;
  ownScope: Scope;
}

export interface SoftMaskItem extends ItemBase {
  kind: 'softMask';
  ownScope: Scope;
}

/** `BT`, `ET`, marked content, and a `Q` without its `q`. */
export interface StructureItem extends ItemBase {
  kind: 'structure';
}

export type PaintItem = PathItem | ImageItem;

export type ContentItem = PaintItem | TextItem | FormItem | SoftMaskItem | StructureItem;

export interface Content {
  bytes: Uint8Array;
  resources: PDFDict;
  /** From the stream's initial user space to display space. */
  matrix: Matrix;
  items: ContentItem[];
  /** The number of `q` operators that the stream leaves open. */
  openStateCount: number;
}

/** Returns all items in drawing order, those inside forms included. */
export function flattenItems(content: Content): ContentItem[] {
  return content.items.flatMap((item) =>
    item.kind === 'form' ? flattenItems(item.content) : item,
  );
}

export function isText(item: ContentItem): item is TextItem {
  return item.kind === 'text';
}

export function isInvisibleText(item: TextItem): boolean {
  return item.renderMode === TextRenderingMode.Invisible;
}

export function isPaint(item: ContentItem): item is PaintItem {
  if (item.kind === 'path') return item.paint !== 'none';
  return item.kind === 'image' || item.kind === 'shading';
}
