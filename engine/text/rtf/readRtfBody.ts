import { CharacterReader, getFont, readPlainText } from './rtfCharacters';
import type { RtfHeader } from './rtfHeader';
import { applyFormatControl, getRunFormat, INITIAL_STATE, type RtfState } from './rtfState';
import { RtfStory, type RtfParagraph, type StoryKind } from './rtfStory';
import {
  findChildGroup,
  getChildGroups,
  getDestination,
  type RtfControl,
  type RtfGroup,
  type RtfNode,
} from './rtfTree';

/** The `\trowd` that starts a row's definition, and the words in it that set its direction. */
export interface RtfRowDefinition {
  table: number;
  start: RtfControl;
  directionControls: RtfControl[];
}

interface RtfBody {
  paragraphs: RtfParagraph[];
  rowDefinitions: RtfRowDefinition[];
  /** Each `\pict` group, with the number of body paragraphs before it. */
  pictures: { group: RtfGroup; paragraphIndex: number }[];
}

/** Groups that hold no text of the document, although they are not marked as optional. */
const SKIPPED_DESTINATIONS = new Set(
  'fonttbl colortbl stylesheet info listtable listoverridetable nonshppict nonesttables shprslt sp xe tc upr'.split(
    ' ',
  ),
);
/** Optional groups that can hold a text box. */
const SHAPE_DESTINATIONS = new Set(['shpinst', 'do']);
const OBJECT_DESTINATIONS = new Set(['pict', 'shppict', 'object', 'mmath']);
const PARAGRAPH_TERMINATORS = new Set(['par', 'cell', 'nestcell', 'sect']);
/** The number of a footnote or a page, and the current date or time. */
const AUTOMATIC_VALUES = new Set(['chftn', 'chpgn', 'chdate', 'chtime']);
const ROW_DIRECTIONS = new Set(['ltrrow', 'rtlrow', 'taprtl']);
const HYPERLINK_PATTERN = /^\s*HYPERLINK\s+(\\l\s+)?"?([^"\s]+)/i;

function getStoryKind(destination: string): StoryKind | null {
  if (/^header[lrf]?$/.test(destination)) return 'header';
  if (/^footer[lrf]?$/.test(destination)) return 'footer';
  return ['footnote', 'shptxt', 'dptxbxtext'].includes(destination) ? 'note' : null;
}

function containsTerminator(group: RtfGroup): boolean {
  return (
    group.children.some(
      (node) => node.type === 'control' && PARAGRAPH_TERMINATORS.has(node.name),
    ) || getChildGroups(group).some(containsTerminator)
  );
}

export function readRtfBody(root: RtfGroup, header: RtfHeader): RtfBody {
  const body = new RtfStory('body');
  const rowDefinitions: RtfRowDefinition[] = [];
  const pictures: RtfBody['pictures'] = [];

  function addObject(
    story: RtfStory,
    node: RtfNode,
    state: RtfState,
    displayText: string | null,
  ): void {
    const format = getRunFormat(state, header);
    story.addObject({ node, format, isRepeatable: displayText !== null }, displayText ?? '');
  }

  function addText(story: RtfStory, node: RtfNode, state: RtfState, text: string): void {
    if (state.character.v || state.character.deleted) return;
    if (header.symbolFonts.has(getFont(state, header)) && node.type === 'text' && text.trim()) {
      return addObject(story, node, state, '');
    }
    story.nodes.push(node);
    const previous = story.items.at(-1);
    const hasSameFormat =
      previous?.type === 'text' &&
      previous.format.character === state.character &&
      previous.format.link === state.link;
    if (hasSameFormat) previous.text += text;
    else story.items.push({ type: 'text', text, format: getRunFormat(state, header) });
  }

  function readControl(story: RtfStory, control: RtfControl, state: RtfState): void {
    const { name } = control;
    if (PARAGRAPH_TERMINATORS.has(name)) story.endParagraph(control, state.paragraph);
    else if (AUTOMATIC_VALUES.has(name))
      addObject(story, control, state, name === 'chftn' ? null : '');
    else if (name === 'row') story.endRow();
    else if (name === 'page' || name === 'pagebb') story.followsPageBreak = true;
    else if (name === 'trowd' && story === body) {
      rowDefinitions.push({ table: story.getTableIndex(), start: control, directionControls: [] });
    } else if (ROW_DIRECTIONS.has(name) && story === body) {
      rowDefinitions.at(-1)?.directionControls.push(control);
    } else applyFormatControl(state, control);
  }

  function readField(story: RtfStory, field: RtfGroup, state: RtfState): void {
    const instruction = findChildGroup(field, 'fldinst');
    const result = findChildGroup(field, 'fldrslt');
    const match = instruction && HYPERLINK_PATTERN.exec(readPlainText(instruction, state, header));
    if (result && containsTerminator(result)) {
      readChildren(story, result, state);
    } else if (result && match) {
      story.nodes.push(field);
      const url = match[1] ? `#${match[2]}` : match[2];
      readChildren(story, result, { ...state, link: { url, instruction } });
    } else {
      addObject(story, field, state, result ? readPlainText(result, state, header) : '');
    }
  }

  function readStory(kind: StoryKind, group: RtfGroup, state: RtfState): RtfParagraph[] {
    const story = new RtfStory(kind);
    const finalState = readChildren(story, group, {
      ...INITIAL_STATE,
      fallbackLength: state.fallbackLength,
    });
    story.endParagraph(null, finalState.paragraph);
    return story.paragraphs;
  }

  function readGroup(story: RtfStory, group: RtfGroup, state: RtfState): void {
    const { name, isOptional } = getDestination(group);
    const storyKind = getStoryKind(name);
    if (storyKind) {
      const destination = storyKind === 'note' ? story.notes : story.paragraphs;
      for (const paragraph of readStory(storyKind, group, state)) destination.push(paragraph);
      if (name === 'footnote') addObject(story, group, state, null);
    } else if (OBJECT_DESTINATIONS.has(name)) {
      const picture = name === 'pict' ? group : findChildGroup(group, 'pict');
      if (picture && story === body)
        pictures.push({ group: picture, paragraphIndex: body.paragraphs.length });
      addObject(story, group, state, null);
    } else if (name === 'field') {
      readField(story, group, state);
    } else if (name === 'listtext' || name === 'pntext') {
      story.listMarker = { node: group, text: readPlainText(group, state, header).trim() };
    } else if (isOptional ? SHAPE_DESTINATIONS.has(name) : !SKIPPED_DESTINATIONS.has(name)) {
      readChildren(story, group, state);
    }
  }

  /** Returns the state at the end of `group`. */
  function readChildren(story: RtfStory, group: RtfGroup, outerState: RtfState): RtfState {
    const state = { ...outerState };
    const reader = new CharacterReader(header);
    for (const node of group.children) {
      const text = reader.readCharacters(node, state);
      if (text !== null) addText(story, node, state, text);
      else if (node.type === 'control') readControl(story, node, state);
      else if (node.type === 'group') readGroup(story, node, state);
    }
    return state;
  }

  body.endParagraph(null, readChildren(body, root, INITIAL_STATE).paragraph);
  return { paragraphs: body.paragraphs, rowDefinitions, pictures };
}
