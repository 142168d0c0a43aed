import { PDFBool, PDFName, type PDFDict, type PDFDocument } from 'pdf-lib';

import { lookUp, lookUpDictionary } from '../../objects/dictionaries';
import {
  addMissingEntries,
  createUniqueName,
  decodeText,
  encodeText,
  listDictionaries,
  listRawElements,
  pickEntries,
} from '../pdfCollections';
import type { PageImport } from './pageImport';

/** The default font and alignment. Each source has its own, so they move to its fields. */
const INHERITED_KEYS = ['DA', 'Q'];

/** XFA is left out: it describes the whole source, with the values of every page. */
function copyForm({ source, copier }: PageImport): PDFDict | undefined {
  const form = lookUpDictionary(source.document.catalog, 'AcroForm');
  if (!form) return undefined;
  const selected = pickEntries(form, ['Fields', 'CO', 'NeedAppearances', ...INHERITED_KEYS]);
  // The default resources can be the dictionary that all pages share.
  const resources = lookUpDictionary(form, 'DR');
  if (resources) selected.set(PDFName.of('DR'), pickEntries(resources, ['Font']));
  return copier.copyDictionary(selected);
}

/** Returns the fields that give the first part of a full name. A group may have no name. */
function listNamedRoots(form: PDFDict): PDFDict[] {
  const nodes = new Set(listDictionaries(form, 'Fields'));
  for (const node of nodes) {
    if (!lookUp(node, 'T')) listDictionaries(node, 'Kids').forEach((child) => nodes.add(child));
  }
  return [...nodes].filter((node) => lookUp(node, 'T'));
}

/** Fields with one name share one value, so a name that an earlier source uses gets a number. */
function renameFields(forms: PDFDict[]): void {
  const getName = (field: PDFDict): string => decodeText(lookUp(field, 'T')) ?? '';
  const takenNames = new Set(forms.flatMap(listNamedRoots).map(getName));
  const earlierNames = new Set<string>();
  for (const form of forms) {
    const newNames = new Map<string, string>();
    for (const field of listNamedRoots(form)) {
      const name = getName(field);
      const newName =
        newNames.get(name) ?? (earlierNames.has(name) ? createUniqueName(name, takenNames) : name);
      newNames.set(name, newName);
      takenNames.add(newName);
      if (newName !== name) field.set(PDFName.of('T'), encodeText(newName));
    }
    for (const name of newNames.keys()) earlierNames.add(name);
  }
}

export function joinForms({ context, catalog }: PDFDocument, imports: PageImport[]): void {
  const forms = imports
    .map(copyForm)
    .filter((form): form is PDFDict => listRawElements(form, 'Fields').length > 0);
  if (forms.length === 0) return;
  renameFields(forms);
  const fonts = context.obj({});
  const joined = context.obj({
    Fields: forms.flatMap((form) => listRawElements(form, 'Fields')),
    CO: forms.flatMap((form) => listRawElements(form, 'CO')),
    NeedAppearances: forms.some((form) => lookUp(form, 'NeedAppearances') === PDFBool.True),
    DR: { Font: fonts },
  });
  for (const form of forms) {
    const defaults = pickEntries(form, INHERITED_KEYS);
    for (const field of listDictionaries(form, 'Fields')) addMissingEntries(field, defaults);
    addMissingEntries(fonts, lookUpDictionary(lookUpDictionary(form, 'DR'), 'Font'));
  }
  catalog.set(PDFName.of('AcroForm'), context.register(joined));
}
