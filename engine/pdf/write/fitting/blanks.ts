/** A blank is a typed run of underscores or dots. It absorbs the change in its line's length. */
import { getLast, splitBefore } from '../../../layout/collections';
import { getSum } from '../../../layout/statistics';
import type { ShapedParagraph, TextCluster } from '../../../typesetting/typesetter';

const BLANK_CHARACTER_PATTERN = /^[_.…＿]$/;
const MIN_BLANK_LENGTH = 5;
/** A blank keeps this share of its length, so that it can still be filled in. */
const MIN_SCALE = 0.4;
const MAX_SCALE = 1.5;

function isBlankCharacter({ glyphs }: TextCluster): boolean {
  return BLANK_CHARACTER_PATTERN.test(glyphs.text);
}

function isBlank(run: TextCluster[]): boolean {
  return run.length >= MIN_BLANK_LENGTH && isBlankCharacter(run[0]);
}

function getAdvance(clusters: TextCluster[]): number {
  return getSum(clusters.map(({ advance }) => advance));
}

function resizeBlank(blank: TextCluster[], scale: number): TextCluster[] {
  const length = Math.floor(scale * blank.length);
  // The last cluster stays, since it carries the break opportunity.
  return [...Array<TextCluster>(length - 1).fill(blank[0]), getLast(blank)];
}

/** Scales all blanks of `paragraph` alike, so that its width approaches `widthEm`. */
export function resizeBlanks(paragraph: ShapedParagraph, widthEm: number): ShapedParagraph {
  const runs = splitBefore(
    paragraph.clusters,
    (cluster, previous) => isBlankCharacter(cluster) !== isBlankCharacter(previous),
  );
  const blankWidthEm = getAdvance(runs.filter(isBlank).flat());
  if (blankWidthEm === 0) return paragraph;
  const slackEm = widthEm - getAdvance(paragraph.clusters);
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, 1 + slackEm / blankWidthEm));
  const clusters = runs.flatMap((run) => (isBlank(run) ? resizeBlank(run, scale) : run));
  return { ...paragraph, clusters };
}
