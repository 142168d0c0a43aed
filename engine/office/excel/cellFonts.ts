import type { LanguageCode } from '../../../src/domain/languages';
import { chooseScriptFont } from '../text/officeLanguages';
import { cloneElement, findChild, getChildren, type XmlElement } from '../xml/xmlElement';

/** A style names its font in `name`, and a run of rich text in `rFont`. */
function findFontName(font: XmlElement | undefined): XmlElement | undefined {
  return findChild(font, 'x:name') ?? findChild(font, 'x:rFont');
}

/**
 * Returns a copy of `font` with a typeface that has the script of `language`, or undefined if it
 * needs no change. A cell has one typeface for all scripts, and no language.
 */
export function createScriptFont(
  font: XmlElement | undefined,
  language: LanguageCode,
): XmlElement | undefined {
  const sourceName = findFontName(font)?.attributes.val;
  const scriptName = chooseScriptFont(language, sourceName);
  if (!font || !sourceName || !scriptName || scriptName === sourceName) return undefined;
  const copy = cloneElement(font);
  findFontName(copy)!.attributes.val = scriptName;
  // A theme scheme would override the name, and the character set belongs to the old typeface.
  copy.children = getChildren(copy).filter(
    ({ name }) => name !== 'x:scheme' && name !== 'x:charset',
  );
  return copy;
}
