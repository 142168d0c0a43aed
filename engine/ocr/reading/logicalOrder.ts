import { getFirstStrongDirection } from '../../../src/domain/direction';
import { hasDigits, type LineWord } from './lineWord';

/** Punctuation that ends a right-to-left clause stands to the left of a Latin word or a number. */
const CLAUSE_END_PATTERN = /^([.,:;!?،؛؟]+)(.+)$/;

const PARENTHESES: Record<string, string> = { '(': ')', ')': '(' };

/** Converts a number or a Latin phrase that was read from left to right inside a right-to-left line. */
export function moveClauseEnd(visualText: string): string {
  const text = visualText.replace(CLAUSE_END_PATTERN, '$2$1');
  // An unpaired parenthesis belongs to the surrounding text, where its shape is mirrored.
  const opening = /^([()])([^()]+)$/.exec(text);
  if (opening) return opening[2] + PARENTHESES[opening[1]];
  const closing = /^([^()]+)([()])$/.exec(text);
  return closing ? PARENTHESES[closing[2]] + closing[1] : text;
}

/** Groups consecutive Latin words. Every other word is a run of its own. */
export function splitIntoBidiRuns(words: LineWord[]): LineWord[][] {
  const runs: LineWord[][] = [];
  let isInLatinRun = false;
  for (const word of words) {
    const direction = getFirstStrongDirection(word.text);
    // As in the Unicode bidi algorithm, a number after a Latin word belongs to its run.
    const isLatin: boolean =
      direction === 'ltr' || (isInLatinRun && direction === null && hasDigits(word.text));
    if (isLatin && isInLatinRun) runs[runs.length - 1].push(word);
    else runs.push([word]);
    isInLatinRun = isLatin;
  }
  return runs;
}

/** Orders the words of a right-to-left line, given from left to right, as they are read. */
export function orderRightToLeft(words: LineWord[]): LineWord[] {
  return splitIntoBidiRuns(words).reverse().flat();
}
