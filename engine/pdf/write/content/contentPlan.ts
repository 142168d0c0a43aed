import type { Box } from '../../../../src/domain/geometry';
import type { Matrix } from '../../read/matrix';
import { isSameMatrix } from '../transforms';
import {
  isPaint,
  type ContentItem,
  type Glyph,
  type PaintItem,
  type Scope,
  type TextItem,
} from './contentItems';

/** Where each thing on a page goes, as a transform of display space. Null removes it. */
export interface ContentPlan {
  /** The transform of most of the page. */
  pageTransform: Matrix;
  getGlyphTransform(glyph: Glyph, item: TextItem): Matrix | null;
  getPaintTransform(item: PaintItem): Matrix | null;
  /** For a clip, mask or form whose items go different ways. */
  getAreaTransform(box: Box): Matrix;
}

/** Returns the transform of each scope: the one that all its items share, if there is one. */
export function planScopes(items: ContentItem[], plan: ContentPlan): (scope: Scope) => Matrix {
  const sharedTransforms = new Map<Scope, Matrix | 'mixed'>();

  function recordTransform(innermostScope: Scope | null, transform: Matrix | null): void {
    for (let scope = innermostScope; scope && transform; scope = scope.parent) {
      const shared = sharedTransforms.get(scope);
      if (shared === 'mixed' || (shared && isSameMatrix(shared, transform))) return;
      sharedTransforms.set(scope, shared ? 'mixed' : transform);
    }
  }

  for (const item of items) {
    if (isPaint(item)) recordTransform(item.scope, plan.getPaintTransform(item));
    if (item.kind !== 'text' || !item.scope) continue;
    for (const glyph of item.glyphs)
      recordTransform(item.scope, plan.getGlyphTransform(glyph, item));
  }
  return (scope) => {
    const shared = sharedTransforms.get(scope);
    return shared && shared !== 'mixed' ? shared : plan.getAreaTransform(scope.box);
  };
}
