import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../design/Button';
import { Text } from '../../design/Text';
import { SPACING } from '../../design/tokens';
import { useDatabaseQuery } from '../../shared/useDatabaseQuery';
import { documents } from '../../storage/schema/documents';
import { findInterruptedScan } from '../../workflows/scan/scanRecords';
import { PAGE_STRIP_HEIGHT, PageStrip } from './PageStrip';
import type { Scan } from './useScan';

interface TrayMessageProps {
  message: string;
  action?: { label: string; onPress(): void };
}

function TrayMessage({ message, action }: TrayMessageProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text
        variant={action ? 'label' : 'caption'}
        color={action ? 'primary' : 'secondary'}
        align={action ? 'start' : 'center'}
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button {...action} size="small" variant="tinted" style={styles.action} />}
    </View>
  );
}

function EmptyTray({ documentId }: { documentId: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: interrupted } = useDatabaseQuery({
    key: ['interruptedScan'],
    tables: [documents],
    read: findInterruptedScan,
  });
  if (!interrupted || interrupted.id === documentId)
    return <TrayMessage message={t('scanner.emptyTray')} />;
  const pages = t('common.pageCount', { count: interrupted.pageCount });
  return (
    <TrayMessage
      message={t('scanner.unfinishedScan', { pages })}
      action={{
        label: t('common.continue'),
        onPress: () => router.setParams({ documentId: interrupted.id }),
      }}
    />
  );
}

/** The row under the preview. Its height is constant, so that the preview does not move. */
export function ScanTray({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { documentId, pages, retakenPage } = scan;
  if (retakenPage) {
    return (
      <TrayMessage
        message={t('scanner.retaking', { number: retakenPage.index + 1 })}
        action={{ label: t('scanner.keepPage'), onPress: scan.cancelRetake }}
      />
    );
  }
  if (pages.length === 0) return <EmptyTray documentId={documentId} />;
  return (
    <PageStrip
      pages={pages}
      selectedPage={pages.at(-1)}
      onSelect={({ id }) =>
        router.navigate({ pathname: '/scan/edit', params: { documentId, pageId: id } })
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    height: PAGE_STRIP_HEIGHT,
    paddingHorizontal: SPACING.xl,
  },
  message: { flex: 1 },
  action: { alignSelf: 'center' },
});
