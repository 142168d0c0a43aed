import { PDFName, type PDFDict, type PDFDocument, type PDFObject } from 'pdf-lib';

import { lookUpDictionary, lookUpName } from '../../objects/dictionaries';
import { listRawElements } from '../pdfCollections';
import type { PageImport } from './pageImport';

const CONFIGURATION_LIST_KEYS = ['Order', 'RBGroups', 'Locked', 'AS'];

function listHiddenLayers(properties: PDFDict): PDFObject[] {
  const configuration = lookUpDictionary(properties, 'D');
  if (lookUpName(configuration, 'BaseState') !== 'OFF')
    return listRawElements(configuration, 'OFF');
  const shownLayers = new Set(listRawElements(configuration, 'ON'));
  return listRawElements(properties, 'OCGs').filter((layer) => !shownLayers.has(layer));
}

/** Joins the optional content settings. Without them, viewers would show hidden layers. */
export function joinLayers({ context, catalog }: PDFDocument, imports: PageImport[]): void {
  const copies = imports.flatMap(({ source, copier }) => {
    const properties = lookUpDictionary(source.document.catalog, 'OCProperties');
    return properties ? [copier.copyDictionary(properties)] : [];
  });
  if (copies.length === 0) return;
  const configuration = context.obj({ OFF: copies.flatMap(listHiddenLayers) });
  for (const key of CONFIGURATION_LIST_KEYS) {
    const elements = copies.flatMap((copy) => listRawElements(lookUpDictionary(copy, 'D'), key));
    configuration.set(PDFName.of(key), context.obj(elements));
  }
  const layers = copies.flatMap((copy) => listRawElements(copy, 'OCGs'));
  catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: layers, D: configuration }));
}
