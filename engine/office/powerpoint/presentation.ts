import { AppError } from '../../../src/domain/errors';
import type { Size } from '../../../src/domain/geometry';
import { readExtent } from '../drawing/drawingParagraph';
import type { OfficeContent, WriteResult } from '../officeContent';
import { readPartById, readPartsByType, type Part } from '../package/relationships';
import { reportSharedUnits } from '../text/bilingualUnits';
import { mergeDuplicates } from '../text/textUnits';
import { findChild, getChildren } from '../xml/xmlElement';
import { pairSlides } from './pairSlides';
import { finishSlide, readSlide, readTemplateShapes, type SlidePage } from './slide';

/** 4:3, in points. */
const DEFAULT_SLIDE_SIZE: Size = { width: 720, height: 540 };

function readSlideSize({ root }: Part): Size {
  const size = readExtent(findChild(root, 'p:sldSz'));
  return size.width > 0 && size.height > 0 ? size : DEFAULT_SLIDE_SIZE;
}

/** The text of unused layouts shows once the user adds a slide. It goes with the last slide. */
function addUnusedTemplates(
  slide: SlidePage,
  presentation: Part,
  visitedTemplateNames: Set<string>,
): void {
  const masters = readPartsByType(presentation, 'slideMaster', 'notesMaster', 'handoutMaster');
  const shapes = [
    ...masters,
    ...masters.flatMap((master) => readPartsByType(master, 'slideLayout')),
  ]
    .filter(({ name }) => !visitedTemplateNames.has(name))
    .flatMap((template) => readTemplateShapes(template, presentation));
  slide.templateShapes.push(...shapes);
  for (const unit of mergeDuplicates(shapes.flatMap(({ units }) => units))) {
    slide.units.push(Object.assign(unit, { bbox: undefined }));
  }
}

export function readPresentation(presentation: Part): OfficeContent {
  const size = readSlideSize(presentation);
  const visitedTemplateNames = new Set<string>();
  const pages = getChildren(findChild(presentation.root, 'p:sldIdLst')).map(({ attributes }) => {
    const part = readPartById(presentation, attributes['r:id']);
    if (!part)
      throw new AppError('damaged_file', `The slide with id=${attributes.id} does not exist`);
    return readSlide(part, presentation, size, visitedTemplateNames);
  });
  const lastSlide = pages.at(-1);
  if (lastSlide) addUnusedTemplates(lastSlide, presentation, visitedTemplateNames);

  async function finishTranslation(result: WriteResult): Promise<void> {
    const translatedSlides = pages.filter((page) => result.translatedPages.has(page));
    for (const slide of translatedSlides) {
      presentation.officePackage.editRoot(slide.part.name);
      await finishSlide(slide, result);
    }
    if (result.content === 'translated') return;
    const partNames = translatedSlides.map(({ part }) => part.name);
    reportSharedUnits(await pairSlides(presentation, partNames), result);
  }

  return { pages, finishTranslation };
}
