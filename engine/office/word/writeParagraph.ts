import type { Direction, LanguageCode } from '../../../src/domain/languages';
import { splitByDirection } from '../text/directionRuns';
import { isTextItem } from '../text/inlineContent';
import { getChildren, type XmlElement } from '../xml/xmlElement';
import type { WordItem } from './fields';
import { getTranslatedProperties, type Wrapper } from './runFormat';
import type { WordParagraph } from './wordParagraph';
import { applyWrappers, createTextRun, type WrappedElement } from './wrappedElements';

export function createRuns(
  items: WordItem[],
  direction: Direction,
  language: LanguageCode,
): WrappedElement[] {
  const texts = items.map((item) => (isTextItem(item) ? item.text : ''));
  const directionRuns = splitByDirection(texts, direction);
  return items.flatMap((item, index) => {
    if (!isTextItem(item)) return item.contents;
    const { format } = item;
    return directionRuns[index].map((run) => ({
      element: createTextRun(
        format.runAttributes,
        getTranslatedProperties(format, run, language),
        run.text,
      ),
      wrappers: format.wrappers,
    }));
  });
}

/** Returns an empty link, field or control for each one whose span the translation lacks. */
function createOmittedWrappers(paragraph: WordParagraph, runs: WrappedElement[]): XmlElement[] {
  const omittedWrappers = new Set<Wrapper>(
    [...paragraph.content.itemsByCodeId.values()]
      .filter(isTextItem)
      .flatMap(({ format }) => format.wrappers),
  );
  for (const wrapper of runs.flatMap((run) => run.wrappers)) omittedWrappers.delete(wrapper);
  return [...omittedWrappers].flatMap((wrapper) => wrapper.wrapContent([]));
}

export function replaceRuns(paragraph: WordParagraph, runs: WrappedElement[]): void {
  paragraph.element.children = [
    ...getChildren(paragraph.element, 'w:pPr'),
    ...applyWrappers(runs),
    ...createOmittedWrappers(paragraph, runs),
  ];
}
