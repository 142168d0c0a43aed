import { PDFDict, PDFName, PDFRawStream, type PDFObject } from 'pdf-lib';

import { listNumbers, lookUp, lookUpDictionary } from '../../objects/dictionaries';
import { multiplyMatrices, type Matrix } from '../../read/matrix';
import { toMatrix } from '../transforms';

/** Builds the resources of a rewritten stream. The source's may be shared, so they stay unchanged. */
export class ResourceEditor {
  readonly resources: PDFDict;

  constructor(private readonly source: PDFDict) {
    const { context } = source;
    this.resources = source.clone();
    for (const category of ['Font', 'Pattern', 'ExtGState']) {
      const entries = lookUpDictionary(source, category)?.clone() ?? context.obj({});
      this.resources.set(PDFName.of(category), entries);
    }
    // Only the objects that are still drawn get listed, so that replaced ones leave the file.
    this.resources.set(PDFName.of('XObject'), context.obj({}));
  }

  keepExternalObject(name: string): void {
    const entry = lookUpDictionary(this.source, 'XObject')?.get(PDFName.of(name));
    if (entry) lookUpDictionary(this.resources, 'XObject')?.set(PDFName.of(name), entry);
  }

  /** Returns the new name, with its slash. */
  addResource(category: 'XObject' | 'Pattern', object: PDFObject): string {
    const ref = this.source.context.register(object);
    const name = PDFName.of(`Twinleaf${ref.objectNumber}`);
    lookUpDictionary(this.resources, category)?.set(name, ref);
    return name.toString();
  }

  /** Patterns ignore `cm`, so a moved shape needs a moved copy of its pattern. */
  addMovedPattern(name: string, transform: Matrix): string | null {
    const pattern = lookUp(lookUpDictionary(this.source, 'Pattern'), name);
    if (!(pattern instanceof PDFDict || pattern instanceof PDFRawStream)) return null;
    const dictionary = (pattern instanceof PDFDict ? pattern : pattern.dict).clone();
    const matrix = multiplyMatrices(toMatrix(listNumbers(lookUp(dictionary, 'Matrix'))), transform);
    dictionary.set(PDFName.of('Matrix'), this.source.context.obj(matrix));
    const copy =
      pattern instanceof PDFDict ? dictionary : PDFRawStream.of(dictionary, pattern.contents);
    return this.addResource('Pattern', copy);
  }
}
