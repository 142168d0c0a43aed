import type { Box } from '../../../src/domain/geometry';
import { EMU_PER_POINT } from '../drawing/drawingParagraph';
import {
  createPackage,
  createRoot,
  OFFICE_CONTENT_TYPE,
  type PartFixture,
  type PartFixtures,
} from './packageFixtures';

interface SlideFixture {
  shapes: string;
  relationships?: PartFixture['relationships'];
}

/** `box` is in points. */
export function createTransform([left, top, right, bottom]: Box, isChildSpace = false): string {
  const [x, y, cx, cy] = [left, top, right - left, bottom - top].map(
    (value) => value * EMU_PER_POINT,
  );
  return isChildSpace
    ? `<a:chOff x="${x}" y="${y}"/><a:chExt cx="${cx}" cy="${cy}"/>`
    : `<a:off x="${x}" y="${y}"/><a:ext cx="${cx}" cy="${cy}"/>`;
}

/** `content` is XML, or the text of one plain run. */
export function createSlideParagraph(content: string): string {
  return `<a:p>${content.startsWith('<') ? content : `<a:r><a:t>${content}</a:t></a:r>`}</a:p>`;
}

interface ShapeOptions {
  /** Null for a placeholder that inherits its position. */
  box?: Box | null;
  placeholder?: string;
  bodyProperties?: string;
}

export function createShape(
  contents: string | string[],
  { box = [0, 0, 600, 200], placeholder = '', bodyProperties = '<a:bodyPr/>' }: ShapeOptions = {},
): string {
  return `<p:sp><p:nvSpPr><p:cNvPr id="2" name="Shape"/><p:cNvSpPr/><p:nvPr>${placeholder}</p:nvPr></p:nvSpPr>
    <p:spPr>${box ? `<a:xfrm>${createTransform(box)}</a:xfrm>` : ''}</p:spPr>
    <p:txBody>${bodyProperties}${[contents].flat().map(createSlideParagraph).join('')}</p:txBody></p:sp>`;
}

export function createSlideRoot(name: string, shapes: string): string {
  return createRoot(name, `<p:cSld><p:spTree>${shapes}</p:spTree></p:cSld>`);
}

export function createPptx(slides: SlideFixture[], parts: PartFixtures = {}): Promise<Uint8Array> {
  const entries = slides.map(
    (_, index) => `<p:sldId id="${256 + index}" r:id="slide${index + 1}"/>`,
  );
  const slideParts = slides.map(({ shapes, relationships }, index) => [
    `ppt/slide${index + 1}.xml`,
    {
      content: createSlideRoot('p:sld', shapes),
      contentType: `${OFFICE_CONTENT_TYPE}.presentationml.slide+xml`,
      relationships,
    },
  ]);
  return createPackage({
    'ppt/presentation.xml': {
      content: createRoot(
        'p:presentation',
        `<p:sldIdLst>${entries.join('')}</p:sldIdLst><p:sldSz cx="9144000" cy="6858000"/>`,
      ),
      contentType: `${OFFICE_CONTENT_TYPE}.presentationml.presentation.main+xml`,
      relationships: slides.map((_, index) => [
        `slide${index + 1}`,
        'slide',
        `slide${index + 1}.xml`,
      ]),
    },
    ...Object.fromEntries(slideParts),
    ...parts,
  });
}
