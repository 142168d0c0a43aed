import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BadgeButton } from '../../design/Badge';
import { Button } from '../../design/Button';
import { Screen, ScreenHeader, useGoBack } from '../../design/Screen';
import { QueryFallback } from '../../design/States';
import { LANGUAGES } from '../../domain/languages';
import { useWorkflowContext } from '../../shared/appContext';
import { useDocument, type DocumentWithPages } from '../../shared/useDocument';
import { useTranslationSummaries } from '../../shared/useTranslationSummaries';
import type { TranslationSummary } from '../../storage/documentSummaryRepository';
import { exportDocument, type ExportResult } from '../../workflows/export/exportDocument';
import { isPageFormat } from '../../workflows/export/exportPlan';
import { createExportPreview, type ExportPreview } from '../../workflows/export/exportPreview';
import { ExportAction } from './components/ExportAction';
import { ExportedFiles } from './components/ExportedFiles';
import { ExportForm } from './components/ExportForm';
import { PreviewModal } from './components/PreviewModal';
import { parseFormat, resolveOptions, type ExportChoices } from './exportChoices';
import { useExportBlocker } from './hooks/useExportBlocker';
import { useExportTask } from './hooks/useExportTask';

interface LoadedExportProps extends DocumentWithPages {
  translations: TranslationSummary[];
  initialChoices: ExportChoices;
}

function LoadedExport({
  document,
  pages,
  translations,
  initialChoices,
}: LoadedExportProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const context = useWorkflowContext();
  const [choices, setChoices] = useState(initialChoices);
  const exportTask = useExportTask<ExportResult>();
  const previewTask = useExportTask<ExportPreview>();
  const options = resolveOptions(document, translations, choices);
  const blocker = useExportBlocker(pages, options);
  const translation = translations.find(({ id }) => id === options.translationId);
  const languageSuffix = translation ? ` (${LANGUAGES[translation.targetLang].nativeName})` : '';
  const fileName = choices.fileName ?? document.title + languageSuffix;

  /** A file that is being written, or is finished, no longer matches after a change. */
  function changeChoices(changes: ExportChoices): void {
    exportTask.reset();
    setChoices((previous) => ({ ...previous, ...changes }));
  }

  function openReview(blockId?: string): void {
    exportTask.reset();
    router.navigate({
      pathname: '/documents/[id]/review',
      params: {
        id: document.id,
        translationId: options.translationId,
        ...(blockId && { blockId }),
      },
    });
  }

  function startPreview(): void {
    previewTask.start((call) => createExportPreview(context, options, call));
  }

  if (exportTask.state.status === 'done') {
    return (
      <Screen>
        <ScreenHeader title={t('export.readyTitle')} onBack={exportTask.reset}>
          <View>
            <Button label={t('common.done')} size="small" variant="text" onPress={goBack} />
          </View>
        </ScreenHeader>
        <ExportedFiles
          sourceKind={document.sourceKind}
          options={options}
          result={exportTask.state.result}
          onShare={exportTask.retainFiles}
          onOpenBlock={openReview}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('common.export')}>
        {translation && translation.warningCount > 0 && (
          <BadgeButton
            tone="warning"
            icon="warning"
            label={t('common.warningCount', { count: translation.warningCount })}
            onPress={() => openReview()}
          />
        )}
      </ScreenHeader>
      <ExportForm
        document={document}
        translations={translations}
        options={options}
        fileName={fileName}
        blocker={blocker}
        onChange={changeChoices}
        onPreview={startPreview}
      />
      <ExportAction
        options={options}
        state={exportTask.state}
        blocker={blocker}
        onStart={() =>
          exportTask.start((call) => exportDocument(context, { ...options, fileName }, call))
        }
        onCancel={exportTask.reset}
      />
      <PreviewModal
        state={previewTask.state}
        isApproximate={!isPageFormat(options.format) || options.usesExactLayout}
        onRetry={startPreview}
        onClose={previewTask.reset}
      />
    </Screen>
  );
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, translationId, format } = useLocalSearchParams<{
    id: string;
    translationId?: string;
    format?: string;
  }>();
  const documentQuery = useDocument(id);
  const translationsQuery = useTranslationSummaries(id);
  if (documentQuery.isSuccess && translationsQuery.data) {
    // A link that names only a format, such as "PDF to images", means the document as it is.
    const content = format && !translationId ? 'original' : undefined;
    return (
      <LoadedExport
        {...documentQuery.data}
        translations={translationsQuery.data.filter(({ blockCount }) => blockCount > 0)}
        initialChoices={{ translationId, content, format: parseFormat(format) }}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('common.export')} />
      <QueryFallback query={documentQuery.isError ? documentQuery : translationsQuery} />
    </Screen>
  );
}
