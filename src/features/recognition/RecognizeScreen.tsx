import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../design/Notice';
import { Screen, ScreenContent, ScreenHeader } from '../../design/Screen';
import { EmptyState, QueryFallback } from '../../design/States';
import { hasFixedLayout } from '../../domain/documents';
import type { Rotation } from '../../domain/geometry';
import { getJobStatus } from '../../domain/jobs';
import type { LanguageCode } from '../../domain/languages';
import { CloudActionBar } from './components/CloudActionBar';
import { CloudJobNotice } from './components/CloudJobNotice';
import { DeviceActionBar } from './components/DeviceActionBar';
import {
  LanguageOption,
  MethodOptions,
  RotationOptions,
  ScopeOptions,
} from './components/RecognitionOptions';
import { useCloudAction } from './hooks/useCloudAction';
import { useRecognitionState, type RecognitionState } from './hooks/useRecognitionState';
import { listScopeOptions, type PageScope, type RecognitionMethod } from './pageScopes';

type RouteParameters = { id: string; pageIndex?: string; method?: RecognitionMethod };

function RecognizeForm({ state }: { state: RecognitionState }): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<RouteParameters>();
  const [method, setMethod] = useState<RecognitionMethod>(
    parameters.method === 'cloud' ? 'cloud' : 'device',
  );
  const [scope, setScope] = useState<PageScope | null>(null);
  const [language, setLanguage] = useState<LanguageCode | null>(null);
  const [rotation, setRotation] = useState<Rotation | null>(null);
  const cloudAction = useCloudAction();

  const { document, job } = state;
  const jobNotice = job && <CloudJobNotice job={job} cloudAction={cloudAction} />;
  if (job && getJobStatus(job) === 'running') return <ScreenContent>{jobNotice}</ScreenContent>;

  const options = listScopeOptions(
    state,
    parameters.pageIndex ? Number(parameters.pageIndex) : null,
  );
  const selected = options.find((option) => option.scope === scope) ?? options[0];
  const pageIds = selected.pages.map(({ id }) => id);
  const hasUnreadablePage = selected.pages.some((page) => page.recognitionStatus === 'unreadable');
  const replacesNativeText = pageIds.some((id) => state.nativePageIds.includes(id));
  return (
    <>
      <ScreenContent>
        {jobNotice}
        {hasUnreadablePage && (
          <Notice tone="accent" icon="info" message={t('recognition.unreadableHint')} />
        )}
        {replacesNativeText && <Notice tone="warning" message={t('recognition.nativeTextHint')} />}
        <MethodOptions value={method} onChange={setMethod} />
        {options.length > 1 && (
          <ScopeOptions options={options} value={selected.scope} onChange={setScope} />
        )}
        <LanguageOption value={language} onChange={setLanguage} />
        {method === 'device' && (
          <RotationOptions page={selected.pages[0]} value={rotation} onChange={setRotation} />
        )}
      </ScreenContent>
      {method === 'device' ? (
        <DeviceActionBar
          documentId={document.id}
          pageIds={pageIds}
          settings={{ language, rotation }}
        />
      ) : (
        <CloudActionBar
          documentId={document.id}
          pageIds={pageIds}
          language={language}
          cloudAction={cloudAction}
        />
      )}
    </>
  );
}

function RecognizeContent({ documentId }: { documentId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useRecognitionState(documentId);
  if (!query.isSuccess) return <QueryFallback query={query} />;
  if (hasFixedLayout(query.data.document.sourceKind)) return <RecognizeForm state={query.data} />;
  return (
    <EmptyState
      icon="text"
      title={t('recognition.notNeededTitle')}
      message={t('recognition.notNeededMessage')}
    />
  );
}

export function RecognizeScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<RouteParameters>();
  return (
    <Screen>
      <ScreenHeader title={t('recognition.recognizeTitle')} />
      <RecognizeContent documentId={id} />
    </Screen>
  );
}
