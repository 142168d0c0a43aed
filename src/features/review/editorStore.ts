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
  let savedDraft: RichText | null = null;
  return createStore((set, get) => {
    function addRevision(revision: Revision): void {
      if (revision.length === 0) return;
      set({ revisions: [...get().revisions, revision].slice(-MAX_UNDO_COUNT) });
    }

    async function saveDraft(): Promise<void> {
      const { activeBlockId: blockId, draft } = get();
      if (!blockId || !draft || draft === savedDraft) return;
      addRevision(await saveTypedText(context, { translationId, blockId }, draft));
      savedDraft = draft;
      // Text may have been typed during the write.
      await saveDraft();
    }

    async function releaseDraft(): Promise<void> {
      await saveDraft();
      set({ draft: null });
    }

    async function applyRevision(revise: () => Promise<Revision>): Promise<Revision> {
      await releaseDraft();
      const revision = await revise();
      addRevision(revision);
      set({ selection: EMPTY_SELECTION });
      return revision;
    }

    return {
      activeBlockId: initialBlockId,
      draft: null,
      selection: EMPTY_SELECTION,
      revisions: [],
      retranslatingBlockId: null,
      changeText: (storedText, newText) =>
        set({ draft: applyTextChange(get().draft ?? storedText, newText) }),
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
