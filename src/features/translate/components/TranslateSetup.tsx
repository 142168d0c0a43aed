import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../design/Button';
import { EmptyState, ErrorState, LoadingState } from '../../../design/States';
import { hasFixedLayout } from '../../../domain/documents';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import type { DocumentWithPages } from '../../../shared/useDocument';
import { useDefaultTargetLanguage, usePreferences } from '../../../shared/usePreferences';
import { listGlossaries } from '../../../storage/glossaryRepository';
import { pages as pagesTable, textBlocks } from '../../../storage/schema/documents';
import { glossaries } from '../../../storage/schema/glossaries';
import { translations } from '../../../storage/schema/translations';
import { listTranslations } from '../../../storage/translationRepository';
import { loadTranslationSource } from '../../../workflows/translate/translateDocument';
import type { TranslationJobControls } from '../hooks/useTranslationJob';
import { getInitialValues } from '../setupValues';
import { SetupForm } from './SetupForm';

function NoTextState({ document, pages }: DocumentWithPages): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  if (pages.some((page) => page.recognitionStatus === 'pending')) {
    return <LoadingState message={t('translate.readingDocument')} />;
  }
  return (
    <EmptyState
      icon="text"
      title={t('translate.noTextTitle')}
      message={t('translate.noTextMessage')}
    >
      {hasFixedLayout(document.sourceKind) && (
        <Button
          label={t('translate.recognizeAgain')}
          variant="secondary"
          onPress={() => router.navigate(`/documents/${document.id}/recognize`)}
        />
      )}
    </EmptyState>
  );
}

/** Loads what the form starts from. */
export function TranslateSetup({
  document,
  pages,
  translationJob,
}: DocumentWithPages & { translationJob: TranslationJobControls }): ReactElement {
  const { translationId } = useLocalSearchParams<{ translationId?: string }>();
  const preferences = usePreferences();
  const deviceLanguage = useDefaultTargetLanguage();
  const source = useDatabaseQuery({
    key: ['translationSource', document.id, document.language],
    tables: [textBlocks, pagesTable],
    read: (session) => loadTranslationSource(session, document.id),
    keepsPreviousResult: true,
  });
  const choices = useDatabaseQuery({
    key: ['translationChoices', document.id],
    tables: [translations, glossaries],
    read: async (session) => ({
      translations: await listTranslations(session, document.id),
      glossaries: await listGlossaries(session),
    }),
  });

  const error = source.error ?? choices.error;
  if (error) return <ErrorState error={error} />;
  // The form takes its initial values once, so a cached result must not supply them.
  const isCached = choices.isStale && !choices.isFetchedAfterMount;
  if (!source.data || !choices.data || isCached) return <LoadingState />;
  const { segments, detectedLanguage } = source.data;
  if (segments.length === 0) return <NoTextState document={document} pages={pages} />;

  // Review names the translation to continue.
  const latestTranslation =
    choices.data.translations.find(({ id }) => id === translationId) ??
    choices.data.translations.at(0);
  return (
    <SetupForm
      document={document}
      pages={pages}
      source={{ documentId: document.id, segments, loadedAt: source.dataUpdatedAt }}
      detectedLanguage={detectedLanguage}
      glossaries={choices.data.glossaries}
      initialValues={getInitialValues({
        preferences,
        deviceLanguage,
        detectedLanguage,
        latestTranslation,
      })}
      translationJob={translationJob}
    />
  );
}
