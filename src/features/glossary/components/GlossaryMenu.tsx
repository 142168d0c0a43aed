import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../design/ConfirmSheet';
import { IconButton } from '../../../design/IconButton';
import { ListGroup, ListRow } from '../../../design/ListRow';
import { useGoBack } from '../../../design/Screen';
import { Sheet, useActionAfterClose } from '../../../design/Sheet';
import { showErrorToast } from '../../../design/Toast';
import { useServices, useWorkflowContext } from '../../../shared/appContext';
import { deleteGlossary, updateGlossary } from '../../../storage/glossaryRepository';
import type { GlossaryRecord } from '../../../storage/schema/glossaries';
import { writeGlossaryFile } from '../../../workflows/glossary/glossaryFiles';
import { NameSheet } from './NameSheet';

interface GlossaryMenuProps {
  glossary: GlossaryRecord;
  onImport(): void;
}

export function GlossaryMenu({ glossary, onImport }: GlossaryMenuProps): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const { sharing } = useServices();
  const goBack = useGoBack();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { closeThen, runAction } = useActionAfterClose(closeSheet);
  const { database } = context;

  function shareCsv(): void {
    writeGlossaryFile(context, glossary)
      .then((file) => sharing.shareFile(file))
      .catch(showErrorToast);
  }

  function deleteAndGoBack(): void {
    database.write((session) => deleteGlossary(session, glossary.id)).then(goBack, showErrorToast);
  }

  return (
    <>
      <IconButton icon="more" label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      <Sheet
        isVisible={openSheet === 'menu'}
        title={glossary.name}
        onClose={closeSheet}
        onClosed={runAction}
      >
        <ListGroup>
          <ListRow
            icon="edit"
            title={t('library.rename')}
            trailing={null}
            onPress={() => closeThen(() => setOpenSheet('rename'))}
          />
          <ListRow
            icon="import"
            title={t('glossary.importCsv')}
            trailing={null}
            onPress={() => closeThen(onImport)}
          />
          <ListRow
            icon="export"
            title={t('glossary.exportCsv')}
            trailing={null}
            disabled={glossary.entries.length === 0}
            onPress={() => closeThen(shareCsv)}
          />
          <ListRow
            icon="delete"
            title={t('common.delete')}
            trailing={null}
            isDestructive
            onPress={() => closeThen(() => setOpenSheet('delete'))}
          />
        </ListGroup>
      </Sheet>
      <NameSheet
        isVisible={openSheet === 'rename'}
        title={t('library.rename')}
        initialName={glossary.name}
        saveName={(name) =>
          database.write((session) => updateGlossary(session, glossary.id, { name }))
        }
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title={t('glossary.deleteTitle', { name: glossary.name })}
        message={t('glossary.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteAndGoBack}
        onClose={closeSheet}
      />
    </>
  );
}
