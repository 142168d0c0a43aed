/** Tells a reference such as 4.2, which must be kept verbatim, from a decimal or a date. */
import { getSurroundings, WORD_START, type FinderContext, type Surroundings } from './value';

const REFERENCE_PATTERN = new RegExp(
  `(?:§|${WORD_START}(?:v|art|para|paragraph|clauses?|sections?|articles?|chapter|version[e]?|` +
    'table|figure|item|schedule|annex|appendix|punkt|pkt|punto|pasal|' +
    'ziffer|abschnitt|artikel|clausula|seccion|articulo|apartado|articolo|artigo|versao|madde|' +
    'п|пункт[а-я]{0,2}|стать[а-я]{1,2}|раздел[а-я]{0,2}|версия))\\.? ?$',
);

export function followsReferenceWord({ before }: Surroundings): boolean {
  return REFERENCE_PATTERN.test(before);
}

/** Returns true for the 4.2 of "4.2 The tenant". */
export function isLeadingClauseNumber(match: RegExpExecArray, context: FinderContext): boolean {
  const isAtLineStart = match.index === 0 || match.input[match.index - 1] === '\n';
  if (!isAtLineStart || !/^\d{1,2}\.(?:[1-9]|1\d)$/.test(match[0])) return false;
  const { after } = getSurroundings(match);
  const gapLength = /^[.)]?\s+(?=\p{L}{2})/u.exec(after)?.[0].length;
  if (!gapLength) return false;
  const wordStart = match.index + match[0].length + gapLength;
  return context.isUpperCaseAt(wordStart) && !context.isUpperCaseAt(wordStart + 1);
}
