import type { ShapedParagraph } from './typesetter';

/** Returns `paragraph` with its glyphs at `widthScale` of their width, and at their full height. */
export function condenseParagraph(paragraph: ShapedParagraph, widthScale: number): ShapedParagraph {
  // Clusters form a run only if their face is the same object.
  const faces = new Map(paragraph.clusters.map(({ face }) => [face, { ...face, widthScale }]));
  const clusters = paragraph.clusters.map((cluster) => ({
    ...cluster,
    face: faces.get(cluster.face)!,
    advance: cluster.advance * widthScale,
  }));
  return { ...paragraph, clusters };
}
