/** Charts and SmartArt keep their text in parts of their own. */
import type { TextUnit } from '../officeContent';
import { readPartById, readPartsByType, type Part } from '../package/relationships';
import { attachDuplicates, createPlainUnits, mergeDuplicates } from '../text/textUnits';
import {
  findChild,
  findDescendants,
  getChildren,
  getText,
  type XmlElement,
} from '../xml/xmlElement';
import { readExtent } from './drawingParagraph';
import { readTextBody, type TextBody } from './drawingUnits';
import type { TextFrame } from './textFit';

export interface GraphicText {
  units: TextUnit[];
  /** Series and category names, which a chart copies from worksheet cells. */
  cachedLabels: TextUnit[];
  /** The shapes of a SmartArt diagram. */
  frames: TextFrame[];
}

const LABEL_CONTAINERS = ['c:strCache', 'c:multiLvlStrCache', 'c:strLit'];

/** Returns the text bodies at any depth of `part`. */
export function readTextBodies(part: Part, inheritedStyles: XmlElement[] = []): TextBody[] {
  const bodies: TextBody[] = [];
  function visitElement(element: XmlElement): void {
    if (findChild(element, 'a:p')) {
      bodies.push(readTextBody(element, part, inheritedStyles));
      return;
    }
    for (const child of element.children) if (typeof child !== 'string') visitElement(child);
  }
  visitElement(part.root);
  return bodies;
}

function readLabels(chart: Part, values: XmlElement[]): TextUnit[] {
  return mergeDuplicates(
    values.flatMap((value) => createPlainUnits(chart.name, value, getText(value))),
  );
}

function readChart(chart: Part): GraphicText {
  const parts = [chart, ...readPartsByType(chart, 'chartUserShapes')];
  const units = parts.flatMap((part) => readTextBodies(part)).flatMap((body) => body.units);
  const containers = findDescendants(chart.root, ...LABEL_CONTAINERS);
  const getValues = (isLiteral: boolean): XmlElement[] =>
    containers
      .filter(({ name }) => (name === 'c:strLit') === isLiteral)
      .flatMap((container) => findDescendants(container, 'c:v'));
  const typedNames = findDescendants(chart.root, 'c:tx', 'cx:txData')
    .filter((text) => !findChild(text, 'cx:f'))
    .flatMap((text) => findChild(text, 'c:v') ?? findChild(text, 'cx:v') ?? []);
  const labels = readLabels(chart, [...typedNames, ...getValues(true)]);
  return {
    units: [...units, ...attachDuplicates(units, labels)],
    cachedLabels: readLabels(chart, getValues(false)),
    frames: [],
  };
}

/** Reads a shape of a diagram or a sheet. Office ignores `fontScale` in both. */
export function readShapeFrame(body: TextBody, extent: XmlElement | undefined): TextFrame {
  const propertyChain = getChildren(body.element, 'a:bodyPr');
  return { body, propertyChain, ...readExtent(extent), hasAutofit: false };
}

function readDiagramFrames(drawing: Part): TextFrame[] {
  return findDescendants(drawing.root, 'dsp:sp').flatMap((shape) => {
    const body = findChild(shape, 'dsp:txBody');
    if (!body) return [];
    const extent =
      findChild(shape, 'dsp:txXfrm', 'a:ext') ?? findChild(shape, 'dsp:spPr', 'a:xfrm', 'a:ext');
    return readShapeFrame(readTextBody(body, drawing), extent);
  });
}

/** The data part is what Office edits. The drawing part is its last layout, which viewers show. */
function readDiagram(owner: Part, data: Part): GraphicText {
  const units = readTextBodies(data).flatMap((body) => body.units);
  const [drawingReference] = findDescendants(data.root, 'dsp:dataModelExt');
  const drawingId = drawingReference?.attributes.relId;
  const drawing = readPartById(owner, drawingId) ?? readPartsByType(data, 'diagramDrawing').at(0);
  const frames = drawing ? readDiagramFrames(drawing) : [];
  const drawnUnits = frames.flatMap(({ body }) => body.units);
  return { units: [...units, ...attachDuplicates(units, drawnUnits)], cachedLabels: [], frames };
}

/** Reads the charts and diagrams that `container`, an element of `owner`, refers to. */
export function readGraphics(owner: Part, container: XmlElement): GraphicText {
  const graphics = findDescendants(container, 'c:chart', 'cx:chart', 'dgm:relIds').flatMap(
    (reference) => {
      const part = readPartById(
        owner,
        reference.attributes['r:id'] ?? reference.attributes['r:dm'],
      );
      if (!part) return [];
      return reference.name === 'dgm:relIds' ? readDiagram(owner, part) : readChart(part);
    },
  );
  return {
    units: graphics.flatMap(({ units }) => units),
    cachedLabels: graphics.flatMap(({ cachedLabels }) => cachedLabels),
    frames: graphics.flatMap(({ frames }) => frames),
  };
}
