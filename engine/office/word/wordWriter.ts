import { getTranslationDirection, hasLetters } from '../../../src/domain/direction';
import { getLanguageDirection, type Direction } from '../../../src/domain/languages';
import type { RichText } from '../../../src/domain/richText';
import type { WriteOptions } from '../officeContent';
import { isDirectionNeutral } from '../text/directionRuns';
import { decodeInlineItems } from '../text/inlineContent';
import { getDisplayText } from '../text/textUnits';
import { findChild, getNumber, type XmlElement, type XmlNode } from '../xml/xmlElement';
import {
  createTranslationParagraph,
  insertTranslations,
  removeUniqueContent,
  type TableOptions,
} from './bilingualParagraphs';
import { allowSeveralParagraphs, unbindContentControl } from './paragraphAtoms';
import {
  copyComplexProperties,
  getParagraphDirection,
  setListMarkerDirection,
  setParagraphDirection,
  setSectionDirection,
  setTableDirection,
} from './wordDirection';
import { hasFloatingShape } from './wordDrawings';
import type { WordParagraph } from './wordParagraph';
import { getSectionTextWidth } from './wordSections';
import { allowRowGrowth } from './wordTables';
import { applyWrappers } from './wrappedElements';
import { createRuns, replaceRuns } from './writeParagraph';

/** A paragraph and its location in the package. */
export interface LocatedParagraph extends WordParagraph {
  partName: string;
  /** From the outermost element of the story to the paragraph's parent. */
  ancestors: XmlElement[];
  /** The `w:sectPr` of a paragraph of the main text. */
  section: XmlElement | undefined;
  /** Set once the translation is written. In bilingual output, `element` is a new paragraph. */
  written?: { text: RichText; element: XmlElement };
}

/** Writes the paragraphs of one document, and defers the insertion of bilingual paragraphs. */
export class WordWriter {
  private readonly translationsByContainer = new Map<XmlElement, Map<XmlNode, XmlElement>>();
  private readonly tableOptions = new Map<XmlElement, TableOptions>();
  private readonly visitedContainers = new Set<XmlElement>();

  constructor(private readonly isStrict: boolean) {}

  writeParagraph(paragraph: LocatedParagraph, translation: RichText, options: WriteOptions): void {
    const { targetLanguage } = options;
    const direction = getTranslationDirection(translation.text, targetLanguage);
    const documentDirection = getLanguageDirection(targetLanguage);
    const change = { textDirection: direction, documentDirection, isStrict: this.isStrict };
    const items = decodeInlineItems(paragraph.content, translation);
    for (const ancestor of paragraph.ancestors) {
      if (ancestor.name === 'w:sdt') unbindContentControl(ancestor);
      if (ancestor.name === 'w:tr') allowRowGrowth(ancestor);
    }
    if (options.content === 'translated') {
      replaceRuns(paragraph, createRuns(items, direction, targetLanguage));
      setParagraphDirection(paragraph, change);
      setListMarkerDirection(paragraph, documentDirection, targetLanguage);
      paragraph.written = { text: translation, element: paragraph.element };
      this.setContainerDirections(paragraph, documentDirection);
      return;
    }
    paragraph.ancestors.filter(({ name }) => name === 'w:sdt').forEach(allowSeveralParagraphs);
    const translationParagraph = createTranslationParagraph(paragraph);
    const runs = createRuns(removeUniqueContent(items, paragraph), direction, targetLanguage);
    translationParagraph.element.children.push(...applyWrappers(runs));
    setParagraphDirection(translationParagraph, change);
    paragraph.written = { text: translation, element: translationParagraph.element };
    this.addTranslation(paragraph, translationParagraph.element, options);
  }

  /** Gives a paragraph of only numbers or pictures the direction of the translated ones. */
  alignUntranslatedParagraph(paragraph: LocatedParagraph, documentDirection: Direction): void {
    const { richText } = paragraph.content;
    if (hasLetters(richText.text) || getParagraphDirection(paragraph) === documentDirection) return;
    // LibreOffice mirrors the positions of floating shapes, but not their arrowheads.
    if (hasFloatingShape(paragraph.element)) return;
    const textDirection = isDirectionNeutral(getDisplayText(richText)) ? documentDirection : 'ltr';
    setParagraphDirection(paragraph, { textDirection, documentDirection, isStrict: this.isStrict });
    if (textDirection === 'rtl') copyComplexProperties(paragraph);
    this.setContainerDirections(paragraph, documentDirection);
  }

  insertBilingualParagraphs(): void {
    for (const [container, translations] of this.translationsByContainer) {
      insertTranslations(container, translations, (paragraph) => this.tableOptions.get(paragraph));
    }
  }

  private setContainerDirections(paragraph: LocatedParagraph, direction: Direction): void {
    const { ancestors, section } = paragraph;
    for (const element of section ? [...ancestors, section] : ancestors) {
      if (this.visitedContainers.has(element)) continue;
      this.visitedContainers.add(element);
      if (element.name === 'w:tbl') setTableDirection(element, direction);
      if (element.name === 'w:sectPr') setSectionDirection(element, direction);
    }
  }

  private addTranslation(
    source: LocatedParagraph,
    translation: XmlElement,
    options: WriteOptions,
  ): void {
    const container = source.ancestors[source.ancestors.length - 1];
    const translations = this.translationsByContainer.get(container) ?? new Map();
    this.translationsByContainer.set(container, translations.set(source.element, translation));

    const columnCount = getNumber(findChild(source.section, 'w:cols'), 'w:num') ?? 1;
    if (options.content === 'sideBySide' && container.name === 'w:body' && columnCount === 1) {
      // The right-to-left text of the pair takes the right column.
      const isRtl = getParagraphDirection(source) === 'rtl';
      this.tableOptions.set(source.element, { width: getSectionTextWidth(source.section), isRtl });
    }
  }
}
