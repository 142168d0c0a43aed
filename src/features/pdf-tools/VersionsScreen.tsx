import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenContent, ScreenHeader } from '../../design/Screen';
import { Section } from '../../design/Section';
import { EmptyState } from '../../design/States';
import { useDatabaseQuery } from '../../shared/useDatabaseQuery';
import { listVersions, type DocumentCover } from '../../storage/documentCoverRepository';
import { documents } from '../../storage/schema/documents';
import { DocumentSummaryCard } from './components/DocumentSummary';
import { QueryScreen } from './components/QueryScreen';
import { VersionCard } from './components/VersionCard';

function VersionList({ versions }: { versions: DocumentCover[] }): ReactElement {
  const { t } = useTranslation();
  const current = versions.find(({ document }) => document.currentVersionId === null);
  const earlier = versions.filter(({ document }) => document.currentVersionId !== null);
  return (
    <ScreenContent>
      {current && (
        <Section title={t('tools.currentVersion')}>
          <DocumentSummaryCard {...current} />
        </Section>
      )}
      {earlier.length > 0 ? (
        <Section title={t('document.earlierVersions')} footer={t('tools.restoreNote')}>
          {earlier.map((version) => (
            <VersionCard key={version.document.id} {...version} />
          ))}
        </Section>
      ) : (
        <EmptyState
          icon="history"
          title={t('tools.noVersionsTitle')}
          message={t('tools.noVersionsMessage')}
        />
      )}
    </ScreenContent>
  );
}

export function VersionsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t('tools.versions');
  const query = useDatabaseQuery({
    key: ['versions', id],
    tables: [documents],
    read: (session) => listVersions(session, id),
  });
  return (
    <QueryScreen title={title} query={query}>
      {(versions) => (
        <Screen>
          <ScreenHeader title={title} />
          <VersionList versions={versions} />
        </Screen>
      )}
    </QueryScreen>
  );
}
