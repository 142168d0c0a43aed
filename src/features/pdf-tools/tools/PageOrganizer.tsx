import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../design/Button';
import { IconButton } from '../../../design/IconButton';
import { ActionBar, Screen, ScreenHeader } from '../../../design/Screen';
import { Text } from '../../../design/Text';
import { SPACING } from '../../../design/tokens';
import type { SelectedPage } from '../../../domain/engine/pdfToolsApi';
import { addRotations, rotateSize } from '../../../domain/geometry';
import { useWorkflowContext } from '../../../shared/appContext';
import { PageThumbnail } from '../../../shared/PageThumbnail';
import type { DocumentWithPages } from '../../../shared/useDocument';
import { arrangePages } from '../../../workflows/pdfTools/editPdf';
import { saveEditedPdf } from '../../../workflows/pdfTools/saveEditedPdf';
import type { CellContent } from '../components/GridCell';
import { ReorderGrid } from '../components/ReorderGrid';
import { SaveSheet } from '../components/SaveSheet';
import { SelectionToolbar } from '../components/SelectionToolbar';
import { useArrangement } from '../hooks/useArrangement';

type PageItem = SelectedPage & { id: string };

interface PageOrganizerProps extends DocumentWithPages {
  /** All four offer every action. It selects the title, the hint and the main button. */
  tool: 'reorder' | 'rotate' | 'extract' | 'delete';
}

export function PageOrganizer({ tool, document, pages }: PageOrganizerProps): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const arrangement = useArrangement<PageItem>(() =>
    pages.map(({ id, index }) => ({ id, pageIndex: index, rotation: 0 })),
  );
  const { items, selectedIds, changeItems } = arrangement;
  const [sheet, setSheet] = useState({ isVisible: false, isExtracting: false });
  const { isExtracting } = sheet;
  const hasChanges =
    items.length !== pages.length ||
    items.some(({ pageIndex, rotation }, index) => pageIndex !== index || rotation !== 0);
  const isAllSelected = selectedIds.size === items.length;
  const savedItems = isExtracting ? items.filter(({ id }) => selectedIds.has(id)) : items;
  const openExtractSheet = (): void => setSheet({ isVisible: true, isExtracting: true });

  function rotateSelection(): void {
    changeItems((current) =>
      current.map((item) =>
        selectedIds.has(item.id) ? { ...item, rotation: addRotations(item.rotation, 90) } : item,
      ),
    );
  }

  function describePage({ pageIndex, rotation }: PageItem): CellContent {
    const number = pageIndex + 1;
    return {
      number,
      label: t(rotation === 0 ? 'common.pageNumber' : 'tools.rotatedPage', {
        number,
        angle: rotation,
      }),
      pageSize: rotateSize(pages[pageIndex], rotation),
      renderPage: (size) => (
        <PageThumbnail
          page={pages[pageIndex]}
          {...rotateSize(size, rotation)}
          style={{ transform: [{ rotate: `${rotation}deg` }] }}
        />
      ),
    };
  }

  return (
    <Screen>
      <ScreenHeader title={t(`tools.${tool}`)}>
        <IconButton
          icon="undo"
          label={t('common.undo')}
          disabled={!arrangement.canUndo}
          onPress={arrangement.undo}
        />
      </ScreenHeader>
      <View style={styles.status}>
        <Text
          variant="caption"
          color="secondary"
          aria-live="polite"
          numberOfLines={2}
          style={styles.hint}
        >
          {selectedIds.size > 0
            ? t('tools.selected', { number: selectedIds.size, total: items.length })
            : t(`tools.${tool}Hint`)}
        </Text>
        <Button
          label={t(isAllSelected ? 'tools.selectNone' : 'tools.selectAll')}
          variant="text"
          size="small"
          onPress={() =>
            arrangement.setSelectedIds(new Set(isAllSelected ? [] : items.map(({ id }) => id)))
          }
        />
      </View>
      <ReorderGrid arrangement={arrangement} describeItem={describePage} />
      <ActionBar>
        <SelectionToolbar
          arrangement={arrangement}
          actions={[
            { icon: 'rotate', label: t('tools.rotate'), onPress: rotateSelection },
            { icon: 'extract', label: t('tools.extract'), onPress: openExtractSheet },
          ]}
        />
        {tool === 'extract' && (selectedIds.size > 0 || !hasChanges) ? (
          <Button
            label={t('tools.extractAction')}
            disabled={selectedIds.size === 0}
            onPress={openExtractSheet}
          />
        ) : (
          <Button
            label={t('tools.saveChanges')}
            disabled={!hasChanges}
            onPress={() => setSheet({ isVisible: true, isExtracting: false })}
          />
        )}
      </ActionBar>
      <SaveSheet
        isVisible={sheet.isVisible}
        sources={[document]}
        defaultTitle={t(isExtracting ? 'tools.extractedTitle' : 'tools.editedTitle', {
          title: document.title,
        })}
        canReplace={!isExtracting}
        hasChanges={hasChanges}
        removesPages={savedItems.length < pages.length}
        keepsToolOpen={isExtracting && hasChanges}
        save={async (target) =>
          saveEditedPdf(context, await arrangePages(context, document.id, savedItems), target)
        }
        onClose={() => setSheet({ isVisible: false, isExtracting })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.xl,
    paddingEnd: SPACING.xs,
  },
  hint: { flex: 1 },
});
