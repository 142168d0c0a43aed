/** Interprets a content stream far enough to know where each glyph, path and image lands. */
import { PDFDict, PDFName, PDFRawStream, type PDFObject } from 'pdf-lib';

import { AppError } from '../../../../src/domain/errors';
import { intersectBoxes, type Box } from '../../../../src/domain/geometry';
import {
  parseContentStream,
  type ContentOperation,
  type Operand,
} from '../../objects/contentStream';
import {
  listElements,
  listNumbers,
  lookUp,
  lookUpDictionary,
  lookUpName,
  lookUpNumber,
} from '../../objects/dictionaries';
import { isLayerHidden } from '../../objects/optionalContent';
import { decodeStream } from '../../objects/streams';
import { multiplyMatrices, transformBox, UNIT_SQUARE, type Matrix } from '../../read/matrix';
import { IDENTITY, toMatrix } from '../transforms';
import type { Content, ContentItem, Outline, PathItem, PatternUse, Scope } from './contentItems';
import { readFont } from './fontMetrics';
import { PathTracker } from './pathTracker';
import { TextCursor, type TextState } from './textCursor';

interface GraphicsState extends TextState {
  matrix: Matrix;
  clipBox: Box;
  scope: Scope | null;
  fillOpacity: number;
  /** The opacity of the enclosing transparency groups. */
  groupOpacity: number;
  isFillWhite: boolean;
  /** True in a color space whose components are amounts of ink, so that 0 is white. */
  isFillSubtractive: boolean;
  fillPattern: PatternUse | null;
  strokePattern: PatternUse | null;
}

/** Shared by a page and the forms that it draws. */
interface PageTraversal {
  openForms: Set<PDFRawStream>;
  operationCount: number;
}

const MAX_OPERATION_COUNT = 5_000_000;
const MAX_FORM_DEPTH = 40;

const SEGMENT_OPERATORS = new Set(['m', 'l', 'c', 'v', 'y', 're']);
const FILL_OPERATORS = new Set(['f', 'F', 'f*']);
const PAINT_OPERATORS = new Set([...FILL_OPERATORS, 'S', 's', 'B', 'B*', 'b', 'b*', 'n']);
const FILL_COLOR_OPERATORS = new Set(['g', 'rg', 'k', 'sc', 'scn']);
const STROKE_COLOR_OPERATORS = new Set(['G', 'RG', 'K', 'SC', 'SCN']);
const SUBTRACTIVE_COLOR_SPACES = new Set(['Separation', 'DeviceN']);
const CMYK_COMPONENT_COUNT = 4;
const STRUCTURE_OPERATORS = new Set(['BT', 'ET', 'BMC', 'BDC', 'EMC']);
const TEXT_PARAMETERS = new Map<string, Exclude<keyof TextState, 'font'>>([
  ['Tc', 'characterSpacing'],
  ['Tw', 'wordSpacing'],
  ['TL', 'leading'],
  ['Ts', 'rise'],
  ['Tr', 'renderMode'],
]);

function toNumber(operand: Operand | undefined): number {
  return typeof operand === 'number' ? operand : 0;
}

function readPattern({ operator, operands }: ContentOperation): PatternUse | null {
  return typeof operands.at(-1) === 'string' ? { operator, operands } : null;
}

function isWhite(components: Operand[], isSubtractive: boolean): boolean {
  const whiteValue = isSubtractive || components.length === CMYK_COMPONENT_COUNT ? 0 : 1;
  return components.every((component) => component === whiteValue);
}

class ContentReader {
  private readonly items: ContentItem[] = [];
  private readonly savedStates: GraphicsState[] = [];
  private readonly cursor = new TextCursor();
  /** For each open marked-content sequence, whether it is a layer that is switched off. */
  private readonly hiddenMarks: boolean[] = [];
  private path: PathTracker | null = null;

  constructor(
    private readonly resources: PDFDict,
    private state: GraphicsState,
    private readonly traversal: PageTraversal,
  ) {}

  readContent(bytes: Uint8Array): Content {
    const { matrix } = this.state;
    const operations = parseContentStream(bytes);
    this.traversal.operationCount += operations.length;
    if (this.traversal.operationCount > MAX_OPERATION_COUNT) {
      throw new AppError('file_too_complex', `A page has over ${MAX_OPERATION_COUNT} operations`);
    }
    for (const operation of operations) this.readOperation(operation);
    return {
      bytes,
      matrix,
      resources: this.resources,
      items: this.items,
      openStateCount: this.savedStates.length,
    };
  }

  private locateOperation(
    operation: ContentOperation,
  ): Pick<ContentItem, 'operation' | 'matrix' | 'scope'> {
    return { operation, matrix: this.state.matrix, scope: this.state.scope };
  }

  private readOperation(operation: ContentOperation): void {
    const { state } = this;
    const { operator } = operation;
    if (SEGMENT_OPERATORS.has(operator)) {
      this.path ??= new PathTracker(operation.start);
      this.path.addSegment(operation, state.matrix);
    } else if (PAINT_OPERATORS.has(operator)) this.paintPath(operation);
    else if (FILL_COLOR_OPERATORS.has(operator)) this.readFillColor(operation);
    else if (STROKE_COLOR_OPERATORS.has(operator)) state.strokePattern = readPattern(operation);
    else if (STRUCTURE_OPERATORS.has(operator)) this.readStructure(operation);
    else if (/^[T'"]/.test(operator)) this.readTextOperation(operation);
    else this.readGraphicsOperation(operation);
  }

  private lookUpResource(category: string, name: Operand | undefined): PDFObject | undefined {
    return lookUp(lookUpDictionary(this.resources, category), String(name));
  }

  private readFillColor(operation: ContentOperation): void {
    const { state } = this;
    // `g`, `rg` and `k` also select their device color space.
    if (!operation.operator.startsWith('sc')) state.isFillSubtractive = false;
    state.fillPattern = readPattern(operation);
    state.isFillWhite = isWhite(operation.operands, state.isFillSubtractive);
  }

  private readFillColorSpace(name: Operand | undefined): void {
    const [family] = listElements(this.lookUpResource('ColorSpace', name));
    this.state.isFillSubtractive =
      family instanceof PDFName && SUBTRACTIVE_COLOR_SPACES.has(family.decodeText());
    this.state.isFillWhite = false;
  }

  private readStructure(operation: ContentOperation): void {
    const {
      operator,
      operands: [tag, name],
    } = operation;
    if (operator === 'BT') this.cursor.setMatrix(IDENTITY);
    if (operator === 'EMC') this.hiddenMarks.pop();
    if (operator === 'BMC' || operator === 'BDC') {
      const layer = tag === 'OC' ? this.lookUpResource('Properties', name) : undefined;
      this.hiddenMarks.push(isLayerHidden(layer));
    }
    this.items.push({ kind: 'structure', ...this.locateOperation(operation) });
  }

  private getOpacity(): number {
    return this.hiddenMarks.includes(true) ? 0 : this.state.fillOpacity * this.state.groupOpacity;
  }

  private readGraphicsOperation(operation: ContentOperation): void {
    const { state } = this;
    const [operand] = operation.operands;
    switch (operation.operator) {
      case 'q':
        this.savedStates.push({ ...state });
        break;
      case 'Q':
        if (this.savedStates.length > 0) this.state = this.savedStates.pop()!;
        else this.items.push({ kind: 'structure', ...this.locateOperation(operation) });
        break;
      case 'cm':
        state.matrix = multiplyMatrices(toMatrix(operation.operands), state.matrix);
        break;
      case 'W':
      case 'W*':
        if (this.path) this.path.isClip = true;
        break;
      case 'cs':
        this.readFillColorSpace(operand);
        break;
      case 'gs':
        this.readStateParameters(operation);
        break;
      case 'sh':
        this.items.push({
          kind: 'shading',
          ...this.locateOperation(operation),
          box: state.clipBox,
          pixelCount: 0,
        });
        break;
      case 'BI':
        this.addImage(
          operation,
          operand instanceof Map ? toNumber(operand.get('W')) * toNumber(operand.get('H')) : 0,
        );
        break;
      case 'Do':
        this.readExternalObject(operation);
    }
  }

  private readTextOperation(operation: ContentOperation): void {
    const { state, cursor } = this;
    const { operator, operands } = operation;
    const [first, second] = [toNumber(operands[0]), toNumber(operands[1])];
    const parameter = TEXT_PARAMETERS.get(operator);
    if (parameter) state[parameter] = first;
    if (operator === 'Tz') state.horizontalScale = first / 100;
    if (operator === 'Tm') cursor.setMatrix(toMatrix(operands));
    if (operator === 'TD') state.leading = -second;
    if (operator === 'Td' || operator === 'TD') cursor.moveLine(first, second);
    if (operator === '"') Object.assign(state, { wordSpacing: first, characterSpacing: second });
    if (['T*', "'", '"'].includes(operator)) cursor.moveLine(0, -state.leading);
    if (operator === 'Tf') {
      const font = lookUpDictionary(lookUpDictionary(this.resources, 'Font'), String(operands[0]));
      state.font = readFont(font ?? PDFDict.withContext(this.resources.context));
      state.fontSize = second;
    }
    if (['Tj', 'TJ', "'", '"'].includes(operator)) {
      const shownText = cursor.showText(operands.slice(-1).flat(), state, state.matrix);
      this.items.push({
        kind: 'text',
        ...this.locateOperation(operation),
        ...shownText,
        clipBox: state.clipBox,
        opacity: this.getOpacity(),
      });
    }
  }

  private getPaint(operator: string): PathItem['paint'] {
    if (operator === 'n') return 'none';
    return FILL_OPERATORS.has(operator) && this.state.isFillWhite ? 'whiteFill' : 'visible';
  }

  private isOpaqueRectangle(operator: string, outline: Outline): boolean {
    const isRectangle = outline.subpathCount === 1 && outline.curveCount + outline.slantCount === 0;
    return isRectangle && /^[fb]/i.test(operator) && this.getOpacity() === 1;
  }

  private paintPath(operation: ContentOperation): void {
    const { path, state } = this;
    this.path = null;
    if (!path || !path.box.every(Number.isFinite)) return;
    const box = intersectBoxes(path.box, state.clipBox);
    const ownScope = path.isClip ? { parent: state.scope, box } : null;
    this.items.push({
      kind: 'path',
      ...this.locateOperation(operation),
      start: path.start,
      box,
      outline: path.outline,
      paint: this.getPaint(operation.operator),
      isOpaqueRectangle: this.isOpaqueRectangle(operation.operator, path.outline),
      patterns: [state.fillPattern, state.strokePattern].filter((pattern) => pattern !== null),
      ownScope,
    });
    if (ownScope) Object.assign(state, { scope: ownScope, clipBox: box });
  }

  private readStateParameters(operation: ContentOperation): void {
    const parameters = lookUpDictionary(
      lookUpDictionary(this.resources, 'ExtGState'),
      String(operation.operands[0]),
    );
    this.state.fillOpacity = lookUpNumber(parameters, 'ca') ?? this.state.fillOpacity;
    if (!lookUpDictionary(parameters, 'SMask')) return;
    const ownScope = { parent: this.state.scope, box: this.state.clipBox };
    this.items.push({ kind: 'softMask', ...this.locateOperation(operation), ownScope });
    this.state.scope = ownScope;
  }

  private addImage(operation: ContentOperation, pixelCount: number): void {
    const box = intersectBoxes(transformBox(this.state.matrix, UNIT_SQUARE), this.state.clipBox);
    this.items.push({ kind: 'image', ...this.locateOperation(operation), box, pixelCount });
  }

  private readExternalObject(operation: ContentOperation): void {
    const stream = this.lookUpResource('XObject', operation.operands[0]);
    if (!(stream instanceof PDFRawStream)) return;
    const { dict } = stream;
    if (lookUpName(dict, 'Subtype') === 'Form') this.readForm(operation, stream);
    else
      this.addImage(
        operation,
        (lookUpNumber(dict, 'Width') ?? 0) * (lookUpNumber(dict, 'Height') ?? 0),
      );
  }

  private readForm(operation: ContentOperation, stream: PDFRawStream): void {
    const { state, traversal } = this;
    if (traversal.openForms.has(stream) || traversal.openForms.size >= MAX_FORM_DEPTH) return;
    const matrix = multiplyMatrices(
      toMatrix(listNumbers(lookUp(stream.dict, 'Matrix'))),
      state.matrix,
    );
    const bounds = listNumbers(lookUp(stream.dict, 'BBox'));
    const clipBox =
      bounds.length === 4
        ? intersectBoxes(transformBox(matrix, bounds as Box), state.clipBox)
        : state.clipBox;
    const ownScope = { parent: state.scope, box: clipBox };
    const resources = lookUpDictionary(stream.dict, 'Resources') ?? this.resources;
    const formState = {
      ...state,
      matrix,
      clipBox,
      scope: ownScope,
      fillPattern: null,
      strokePattern: null,
    };
    const opacity = isLayerHidden(lookUp(stream.dict, 'OC')) ? 0 : this.getOpacity();
    if (opacity === 0 || lookUpDictionary(stream.dict, 'Group'))
      Object.assign(formState, { fillOpacity: 1, groupOpacity: opacity });
    traversal.openForms.add(stream);
    const content = new ContentReader(resources, formState, traversal).readContent(
      decodeStream(stream),
    );
    traversal.openForms.delete(stream);
    this.items.push({
      kind: 'form',
      ...this.locateOperation(operation),
      stream,
      content,
      ownScope,
    });
  }
}

export function readContent(
  bytes: Uint8Array,
  resources: PDFDict,
  userToDisplay: Matrix,
  pageBox: Box,
): Content {
  const initialState: GraphicsState = {
    matrix: userToDisplay,
    clipBox: pageBox,
    scope: null,
    fillOpacity: 1,
    groupOpacity: 1,
    isFillWhite: false,
    isFillSubtractive: false,
    fillPattern: null,
    strokePattern: null,
    font: { isVertical: false, getCodeLength: () => 1, getAdvance: () => 0, blankCodes: new Set() },
    fontSize: 0,
    characterSpacing: 0,
    wordSpacing: 0,
    horizontalScale: 1,
    leading: 0,
    rise: 0,
    renderMode: 0,
  };
  const traversal = { openForms: new Set<PDFRawStream>(), operationCount: 0 };
  return new ContentReader(resources, initialState, traversal).readContent(bytes);
}
