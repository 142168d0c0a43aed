import { getLanguageDirection } from '../../../src/domain/languages';
import { fitTextFrame, type TextFrame } from '../drawing/textFit';
import type { OfficeContent, OfficePage, TextUnit, WriteResult } from '../officeContent';
import {
  isStrictPart,
  readPartById,
  readPartByType,
  readPartsByType,
  type Part,
} from '../package/relationships';
import { mergeDuplicates } from '../text/textUnits';
import { findChild, findDescendants, type XmlElement } from '../xml/xmlElement';
import { RunFormatCache } from './runFormat';
import {
  getEventUnits,
  readStory,
  readStoryElement,
  type StoryContext,
  type StoryEvent,
} from './storyReader';
import { fitTextBox, type TextBox } from './textBoxes';
import { NOTE_REFERENCE_NAMES, WordNotes, type Note } from './wordNotes';
import { WordNumbering } from './wordNumbering';
import { WordPageBuilder } from './wordPageBuilder';
import { getPropertyChain } from './wordParagraph';
import { isSwitchedOn } from './wordSchema';
import { getPageBreaks, getSectionPageSize, splitSections, startsOnNewPage } from './wordSections';
import { findProperty, WordStyles } from './wordStyles';
import { WordWriter, type LocatedParagraph } from './wordWriter';

const TRACKED_CHANGE_NAMES = ['w:ins', 'w:del', 'w:moveFrom', 'w:moveTo'];
const MARGIN_KINDS = { 'w:hdr': 'header', 'w:ftr': 'footer' };

/** Reads a document once, from its first section to its last. */
class WordReader {
  readonly context: StoryContext;
  /** Every paragraph, with or without text, and its page. */
  readonly paragraphPages = new Map<LocatedParagraph, OfficePage>();
  readonly diagramFrames: TextFrame[] = [];
  readonly textBoxes: TextBox[] = [];
  private readonly builder = new WordPageBuilder();
  private readonly notes: WordNotes;
  private readonly marginPartNames = new Set<string>();

  constructor(private readonly documentPart: Part) {
    let tableCount = 0;
    const styles = new WordStyles(readPartByType(documentPart, 'styles')?.root);
    this.notes = new WordNotes(documentPart);
    this.context = {
      part: documentPart,
      styles,
      runFormats: new RunFormatCache(styles),
      numbering: new WordNumbering(readPartByType(documentPart, 'numbering')?.root),
      writer: new WordWriter(isStrictPart(documentPart)),
      countNoteReference: (reference) => this.notes.countReference(reference),
      createTableId: () => tableCount++,
      ancestors: [],
    };
  }

  readPages(body: XmlElement): OfficePage[] {
    for (const { section, elements } of splitSections(body)) {
      if (startsOnNewPage(section)) this.builder.requestBreak();
      this.builder.markBoundary(getSectionPageSize(section));
      const references = findDescendants(section, 'w:headerReference', 'w:footerReference');
      this.readMargins(
        references.flatMap(
          ({ attributes }) => readPartById(this.documentPart, attributes['r:id']) ?? [],
        ),
      );
      const context = { ...this.context, section, ancestors: [body] };
      for (const element of elements) this.addMainText(readStoryElement(element, context), section);
    }
    this.readMargins(readPartsByType(this.documentPart, 'header', 'footer'));
    for (const note of this.notes.takeRemainingNotes()) this.readNote(note);
    return this.builder.finishPages();
  }

  private addMainText(events: StoryEvent[], section: XmlElement | undefined): void {
    const pageSize = getSectionPageSize(section);
    for (const event of events) {
      if (event.type === 'boundary') this.builder.markBoundary(pageSize);
      if (event.type === 'unit') this.builder.addUnit(event.unit);
      if (event.type === 'picture') this.builder.addFigure(event.partName, event.size);
      if (event.type === 'paragraph') this.enterParagraph(event.paragraph);
      this.recordEvent(event);
    }
  }

  private enterParagraph(paragraph: LocatedParagraph): void {
    const breaks = getPageBreaks(paragraph.element);
    const hasBreakProperty = isSwitchedOn(
      findProperty(getPropertyChain(paragraph), 'w:pageBreakBefore'),
    );
    const isNested = paragraph.ancestors.some(
      ({ name }) => name === 'w:tbl' || name === 'w:txbxContent',
    );
    if (!isNested && (breaks.isBefore || hasBreakProperty)) {
      this.builder.requestBreak();
      this.builder.markBoundary(getSectionPageSize(paragraph.section));
    }
    if (breaks.isAfter) this.builder.requestBreak();
    for (const reference of findDescendants(paragraph.element, ...NOTE_REFERENCE_NAMES)) {
      const note = this.notes.takeNote(reference);
      if (note) this.readNote(note);
    }
  }

  private recordEvent(event: StoryEvent): void {
    if (event.type === 'paragraph')
      this.paragraphPages.set(event.paragraph, this.builder.currentPage);
    if (event.type === 'diagramShape') this.diagramFrames.push(event.frame);
    if (event.type === 'textBox') this.textBoxes.push(event.textBox);
  }

  private readSideStory(part: Part, container: XmlElement): TextUnit[] {
    const events = readStory(container, { ...this.context, part });
    for (const event of events) this.recordEvent(event);
    return getEventUnits(events);
  }

  private readNote({ part, element, marker }: Note): void {
    const units = this.readSideStory(part, element);
    if (marker && units[0]?.kind === 'paragraph') {
      units[0].kind = 'list_item';
      units[0].style = { ...units[0].style, listMarker: marker, listLevel: 0 };
    }
    for (const unit of units) this.builder.addNote(unit);
  }

  /** First, even and default headers often have equal text, which then makes one block. */
  private readMargins(parts: Part[]): void {
    const unreadParts: Part[] = [];
    for (const part of parts) {
      if (!this.marginPartNames.has(part.name)) unreadParts.push(part);
      this.marginPartNames.add(part.name);
    }
    for (const [rootName, kind] of Object.entries(MARGIN_KINDS)) {
      const units = unreadParts
        .filter(({ root }) => root.name === rootName)
        .flatMap((part) => this.readSideStory(part, part.root))
        .filter((unit) => unit.writeTranslation);
      for (const unit of mergeDuplicates(units)) {
        Object.assign(unit, { kind, tableRef: undefined });
        if (kind === 'header') this.builder.addUnit(unit);
        else this.builder.addNote(unit);
      }
    }
  }
}

async function finishTranslation(reader: WordReader, result: WriteResult): Promise<void> {
  const { writer } = reader.context;
  for (const frame of reader.diagramFrames) await fitTextFrame(frame, result);
  for (const textBox of reader.textBoxes) await fitTextBox(textBox, result);
  if (result.content !== 'translated') {
    writer.insertBilingualParagraphs();
    return;
  }
  const direction = getLanguageDirection(result.targetLanguage);
  const translatedPartNames = new Set([...result.outcomes.keys()].map(({ partName }) => partName));
  for (const [paragraph, page] of reader.paragraphPages) {
    if (!result.translatedPages.has(page) || !translatedPartNames.has(paragraph.partName)) continue;
    writer.alignUntranslatedParagraph(paragraph, direction);
  }
}

export function readWordDocument(documentPart: Part): OfficeContent {
  const reader = new WordReader(documentPart);
  const body = findChild(documentPart.root, 'w:body') ?? documentPart.root;
  return {
    pages: reader.readPages(body),
    hasTrackedChanges: findDescendants(body, ...TRACKED_CHANGE_NAMES).length > 0,
    finishTranslation: (result) => finishTranslation(reader, result),
  };
}
