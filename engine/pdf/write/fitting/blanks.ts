/** A blank is a typed run of underscores or dots. It gives up width before its line wraps. */
import { splitBefore } from '../../../layout/collections';
import { getSum } from '../../../layout/statistics';
import type { ShapedParagraph, TextCluster } from '../../../typesetting/typesetter';

const BLANK_CHARACTER_PATTERN = /^[_.…＿]$/;
const MIN_BLANK_LENGTH = 5;
/** A blank keeps this share of its length, so that it can still be filled in. */
const MIN_KEPT_SHARE = 0.4;

function isBlankCharacter({ glyphs }: TextCluster): boolean {
  return BLANK_CHARACTER_PATTERN.test(glyphs.text);
}

function isBlank(run: TextCluster[]): boolean {
  return run.length >= MIN_BLANK_LENGTH && isBlankCharacter(run[0]);
}

function getAdvance(clusters: TextCluster[]): number {
  return getSum(clusters.map(({ advance }) => advance));
}

/** Shortens all blanks of `paragraph` by the same share, until it is at most `widthEm` wide. */
export function shortenBlanks(paragraph: ShapedParagraph, widthEm: number): ShapedParagraph {
  const excessEm = getAdvance(paragraph.clusters) - widthEm;
  const runs = splitBefore(
    paragraph.clusters,
    (cluster, previous) => isBlankCharacter(cluster) !== isBlankCharacter(previous),
  );
  const blankWidthEm = getAdvance(runs.filter(isBlank).flat());
  if (excessEm <= 0 || blankWidthEm === 0) return paragraph;
  const keptShare = Math.max(MIN_KEPT_SHARE, 1 - excessEm / blankWidthEm);
  // The last cluster stays, since it carries the break opportunity.
  const clusters = runs.flatMap((run) =>
    isBlank(run) ? run.slice(-Math.floor(keptShare * run.length)) : run,
  );
  return { ...paragraph, clusters };
}
