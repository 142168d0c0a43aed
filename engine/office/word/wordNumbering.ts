import { formatListNumber, normalizeBullet } from '../text/listNumbers';
import { findChild, getChildren, type XmlElement } from '../xml/xmlElement';
import { getValue } from './wordSchema';
import { findPropertyValue, type PropertyChain } from './wordStyles';

export interface ListItem {
  marker: string;
  level: number;
  /** The `w:ind` that the list level gives its paragraphs. */
  indentation: XmlElement | undefined;
}

const LEVEL_COUNT = 9;

function indexChildren(
  parent: XmlElement | undefined,
  name: string,
  attribute: string,
): Map<string | undefined, XmlElement> {
  return new Map(getChildren(parent, name).map((child) => [child.attributes[attribute], child]));
}

function findLevel(
  parent: XmlElement | undefined,
  name: string,
  level: number,
): XmlElement | undefined {
  return getChildren(parent, name).find(({ attributes }) => Number(attributes['w:ilvl']) === level);
}

/** Counts list items in document order, to give each the marker that Word shows. */
export class WordNumbering {
  private readonly lists: Map<string | undefined, XmlElement>;
  private readonly definitions: Map<string | undefined, XmlElement>;
  /** Lists that share a definition continue each other's numbers. */
  private readonly countersByDefinition = new Map<XmlElement, number[]>();
  private readonly startedLevels = new Set<string>();

  constructor(private readonly numberingRoot: XmlElement | undefined) {
    this.lists = indexChildren(numberingRoot, 'w:num', 'w:numId');
    this.definitions = indexChildren(numberingRoot, 'w:abstractNum', 'w:abstractNumId');
  }

  /** For text that repeats other text, and so must not advance the counters. */
  createScratchCopy(): WordNumbering {
    return new WordNumbering(this.numberingRoot);
  }

  /** Returns undefined for a paragraph that is not in a list. */
  countItem(paragraphChain: PropertyChain): ListItem | undefined {
    const listId = findPropertyValue(paragraphChain, 'w:numPr', 'w:numId');
    const list = listId === undefined ? undefined : this.lists.get(listId);
    const definition = list && this.definitions.get(getValue(list, 'w:abstractNumId'));
    const level = Number(findPropertyValue(paragraphChain, 'w:numPr', 'w:ilvl') ?? 0);
    if (!definition || !(level >= 0 && level < LEVEL_COUNT)) return undefined;

    const getLevel = (index: number): XmlElement | undefined =>
      findChild(findLevel(list, 'w:lvlOverride', index), 'w:lvl') ??
      findLevel(definition, 'w:lvl', index);
    const getStart = (index: number): number => Number(getValue(getLevel(index), 'w:start') ?? 1);

    const counters = (this.countersByDefinition.get(definition) ?? []).slice(0, level + 1);
    const restart = getValue(findLevel(list, 'w:lvlOverride', level), 'w:startOverride');
    const isRestarted = restart !== undefined && !this.startedLevels.has(`${listId} ${level}`);
    counters[level] = isRestarted ? Number(restart) : (counters[level] ?? getStart(level) - 1) + 1;
    this.startedLevels.add(`${listId} ${level}`);
    this.countersByDefinition.set(definition, counters);

    const template = getValue(getLevel(level), 'w:lvlText');
    const marker =
      template === undefined || getValue(getLevel(level), 'w:numFmt') === 'bullet'
        ? normalizeBullet(template)
        : template.replace(/%([1-9])/g, (_, digit: string) => {
            const index = Number(digit) - 1;
            const style = getValue(getLevel(index), 'w:numFmt') ?? 'decimal';
            return style === 'none'
              ? ''
              : formatListNumber(counters[index] ?? getStart(index), style);
          });
    return { marker, level, indentation: findChild(getLevel(level), 'w:pPr', 'w:ind') };
  }
}
