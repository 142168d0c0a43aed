import { formatMarkup } from '../../../src/domain/markup';
import { splitIntoRuns, type RichText } from '../../../src/domain/richText';
import { groupBy } from '../../layout/collections';
import type { TextUnit } from '../officeContent';
import type { XmlElement } from '../xml/xmlElement';

/** Returns the text with each placeholder replaced by what it shows. */
export function getDisplayText(richText: RichText): string {
  return splitIntoRuns(richText)
    .map(({ text, placeholder }) => placeholder?.displayText ?? text)
    .join('');
}

/** Returns a unit for the unformatted `text` of `element`, or none if it is blank. */
export function createPlainUnits(partName: string, element: XmlElement, text: string): TextUnit[] {
  if (text.trim() === '') return [];
  return [
    {
      partName,
      richText: { text: text.trim(), codes: [] },
      kind: 'paragraph',
      style: {},
      writeTranslation(translation) {
        element.children = [translation.text];
      },
    },
  ];
}

/**
 * Attaches each of `candidates` to the unit of `units` that has the same text, matching repeated
 * text in order. Returns the candidates that match no unit.
 */
export function attachDuplicates(units: TextUnit[], candidates: TextUnit[]): TextUnit[] {
  const unitsByMarkup = groupBy(units, ({ richText }) => formatMarkup(richText));
  return candidates.filter((candidate) => {
    const equalUnits = unitsByMarkup.get(formatMarkup(candidate.richText));
    if (!equalUnits) return true;
    const [unit] = equalUnits.length > 1 ? equalUnits.splice(0, 1) : equalUnits;
    (unit.duplicates ??= []).push(candidate);
    return false;
  });
}

/** Returns one unit for each distinct text of `units`. */
export function mergeDuplicates(units: TextUnit[]): TextUnit[] {
  const unitsByMarkup = new Map<string, TextUnit>();
  for (const unit of units) {
    const markup = formatMarkup(unit.richText);
    const first = unitsByMarkup.get(markup);
    if (first) (first.duplicates ??= []).push(unit);
    else unitsByMarkup.set(markup, unit);
  }
  return [...unitsByMarkup.values()];
}
