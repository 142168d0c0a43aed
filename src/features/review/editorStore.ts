import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { RichText } from '../../domain/richText';
import { applyTextChange } from '../../domain/richTextEditing';
import type { TextRange } from '../../domain/search';
import type { TranslationMode } from '../../domain/translations';
import type { WorkflowContext } from '../../workflows/context';
import {
  retranslateWithRevision,
  saveTypedText,
  undoRevision,
  type Revision,
} from '../../workflows/review/reviseTranslation';

const MAX_UNDO_COUNT = 200;
/** Typing after a pause of this length starts a new undo step. */
const UNDO_STEP_PAUSE_MS = 1000;
const EMPTY_SELECTION: TextRange = { start: 0, end: 0 };

interface EditorState {
  activeBlockId: string | null;
  /** The active block's typed text. While it is null, the block shows its stored text. */
  draft: RichText | null;
  selection: TextRange;
  /** The newest is last. */
  revisions: Revision[];
  retranslatingBlockId: string | null;
}

/** Each method that returns a promise stores the draft first, and keeps it if that fails. */
interface EditorActions {
  changeText(storedText: RichText, newText: string): void;
  changeSelection(selection: TextRange): void;
  saveDraft(): Promise<void>;
  /** Null closes the editor. */
  activateBlock(blockId: string | null): Promise<void>;
  applyRevision(revise: () => Promise<Revision>): Promise<Revision>;
  retranslate(blockId: string, selection: TextRange, mode: TranslationMode): Promise<void>;
  /** Returns the id of the first block that it restored. */
  undoLastRevision(): Promise<string | undefined>;
}

export type EditorStore = StoreApi<EditorState & EditorActions>;

/** The state lives outside React, so that a keystroke renders only the editor and not the list. */
export function createEditorStore(
  context: WorkflowContext,
  translationId: string,
  initialBlockId: string | null,
): EditorStore {
  // Saves that wait for a slow write find their text stored, and do not fill the database's queue.
  const saveMutex = new Mutex();
  let savedDraft: RichText | null = null;
  let lastKeystrokeTime = 0;
  /** True once a revision holds the text from before the current run of typing. */
  let isUndoStepOpen = false;
  return createStore((set, get) => {
    function addRevision(revision: Revision): void {
      if (revision.length === 0) return;
      set({ revisions: [...get().revisions, revision].slice(-MAX_UNDO_COUNT) });
    }

    function getUnsavedDraft(): RichText | null {
      const { activeBlockId, draft } = get();
      return activeBlockId && draft !== savedDraft ? draft : null;
    }

    async function writeDraft(): Promise<void> {
      const { activeBlockId: blockId } = get();
      const draft = getUnsavedDraft();
      if (!blockId || !draft) return;
      const revision = await saveTypedText(context, { translationId, blockId }, draft);
      if (!isUndoStepOpen) addRevision(revision);
      isUndoStepOpen ||= revision.length > 0;
      savedDraft = draft;
    }

    function saveDraft(): Promise<void> {
      return saveMutex.runExclusive(writeDraft);
    }

    async function releaseDraft(): Promise<void> {
      // Text may be typed during a write.
      while (getUnsavedDraft()) await saveDraft();
      isUndoStepOpen = false;
      set({ draft: null });
    }

    async function applyRevision(revise: () => Promise<Revision>): Promise<Revision> {
      await releaseDraft();
      const revision = await revise();
      addRevision(revision);
      // The user may have opened another block while a re-translation ran.
      const { activeBlockId } = get();
      if (revision.some(({ blockId }) => blockId === activeBlockId))
        set({ selection: EMPTY_SELECTION });
      // Further typing must not join an undo step that is no longer the last one.
      isUndoStepOpen = false;
      return revision;
    }

    return {
      activeBlockId: initialBlockId,
      draft: null,
      selection: EMPTY_SELECTION,
      revisions: [],
      retranslatingBlockId: null,
      changeText(storedText, newText) {
        if (Date.now() - lastKeystrokeTime >= UNDO_STEP_PAUSE_MS) isUndoStepOpen = false;
        lastKeystrokeTime = Date.now();
        set({ draft: applyTextChange(get().draft ?? storedText, newText) });
      },
      changeSelection: (selection) => set({ selection }),
      saveDraft,
      applyRevision,
      async activateBlock(blockId) {
        await releaseDraft();
        set({ activeBlockId: blockId, selection: EMPTY_SELECTION });
      },
      async retranslate(blockId, selection, mode) {
        set({ retranslatingBlockId: blockId });
        const order = { translationId, blockId, selection, mode };
        await applyRevision(() => retranslateWithRevision(context, order)).finally(() =>
          set({ retranslatingBlockId: null }),
        );
      },
      async undoLastRevision() {
        await releaseDraft();
        const revision = get().revisions.at(-1);
        if (!revision) return undefined;
        set({ revisions: get().revisions.slice(0, -1), selection: EMPTY_SELECTION });
        await undoRevision(context, revision).catch((error: unknown) => {
          addRevision(revision);
          throw error;
        });
        return revision[0].blockId;
      },
    };
  });
}
