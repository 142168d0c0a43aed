import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../design/Button';
import { Card } from '../../design/Card';
import { ActionBar, Screen, ScreenContent, ScreenHeader } from '../../design/Screen';
import { Text } from '../../design/Text';
import { useDatabaseQuery } from '../../shared/useDatabaseQuery';
import { listPages } from '../../storage/pageRepository';
import { translatedBlocks } from '../../storage/schema/translations';
import { getTranslatedPage } from '../../storage/translatedPageRepository';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, translationId } = useLocalSearchParams<{ id: string; translationId: string }>();
  const { data } = useDatabaseQuery({
    key: ['review', translationId],
    tables: [translatedBlocks],
    read: async (session) =>
      getTranslatedPage(session, (await listPages(session, id))[0], translationId),
  });
  return (
    <Screen>
      <ScreenHeader title={t('common.review')} />
      <ScreenContent>
        {data?.pairs.map(({ source, translation }) => (
          <Card key={source.id}>
            <Text color="secondary">{source.text}</Text>
            <Text>{translation?.text}</Text>
          </Card>
        ))}
      </ScreenContent>
      <ActionBar>
        <Button
          label={t('common.export')}
          icon="export"
          onPress={() =>
            router.push({ pathname: '/documents/[id]/export', params: { id, translationId } })
          }
        />
      </ActionBar>
    </Screen>
  );
}
