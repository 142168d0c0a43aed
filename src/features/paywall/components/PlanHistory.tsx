import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../design/Button';
import { ListGroup, ListRow } from '../../../design/ListRow';
import { Section } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { formatNumber, formatRecentDate } from '../../../i18n/format';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import { listHistory, type HistoryEntry } from '../../../storage/creditRepository';
import { ledgerEntries } from '../../../storage/schema/credits';

const ENTRIES_PER_PAGE = 20;

function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const { reason, delta, jobKind, documentTitle, at } = entry;
  const date = formatRecentDate(at);
  return (
    <ListRow
      title={reason === 'charge' && jobKind ? t(`plan.job_${jobKind}`) : t(`plan.reason_${reason}`)}
      description={documentTitle ? t('plan.entryDetails', { title: documentTitle, date }) : date}
      trailing={
        <Text variant="strong" color={delta > 0 ? 'success' : 'primary'} direction="ltr">
          {`${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`}
        </Text>
      }
    />
  );
}

export function PlanHistory(): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(ENTRIES_PER_PAGE);
  const { data: entries } = useDatabaseQuery({
    key: ['planHistory'],
    tables: [ledgerEntries],
    read: listHistory,
  });
  if (!entries?.length) return null;
  return (
    <Section title={t('plan.history')}>
      <ListGroup>
        {entries.slice(0, visibleCount).map((entry) => (
          <HistoryRow key={entry.id} entry={entry} />
        ))}
      </ListGroup>
      {entries.length > visibleCount && (
        <Button
          label={t('plan.showOlder')}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + ENTRIES_PER_PAGE)}
        />
      )}
    </Section>
  );
}
