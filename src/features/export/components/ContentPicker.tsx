import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../design/ListRow';
import { Section } from '../../../design/Section';
import { SegmentedControl } from '../../../design/SegmentedControl';
import { Sheet } from '../../../design/Sheet';
import { formatRecentDate } from '../../../i18n/format';
import type { TranslationSummary } from '../../../storage/documentSummaryRepository';
import type { ExportOptions } from '../../../workflows/export/exportPlan';
import type { ExportChoices } from '../exportChoices';

interface ContentPickerProps {
  options: ExportOptions;
  translations: TranslationSummary[];
  onChange(choices: ExportChoices): void;
}

function TranslationPicker({
  options,
  translations,
  onChange,
}: ContentPickerProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = translations.find(({ id }) => id === options.translationId);
  if (!selected || translations.length < 2) return null;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="language"
          title={t('export.translation')}
          value={t(`languages.${selected.targetLang}`)}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet isVisible={isOpen} title={t('export.translation')} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {translations.map(({ id, targetLang, createdAt }) => (
            <ListRow
              key={id}
              title={t(`languages.${targetLang}`)}
              description={formatRecentDate(createdAt)}
              isSelected={id === selected.id}
              onPress={() => {
                onChange({ translationId: id });
                setIsOpen(false);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

export function ContentPicker(props: ContentPickerProps): ReactElement {
  const {
    options: { content, documentId },
    translations,
    onChange,
  } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const disabled = translations.length === 0;
  const isBilingual = content === 'sideBySide' || content === 'interleaved';
  return (
    <Section title={t('export.content')}>
      <SegmentedControl
        label={t('export.content')}
        value={content}
        options={[
          { value: 'original', label: t('common.original') },
          { value: 'translated', label: t('common.translated'), disabled },
          { value: isBilingual ? content : 'sideBySide', label: t('common.bilingual'), disabled },
        ]}
        onChange={(value) => onChange({ content: value })}
      />
      {isBilingual && (
        <SegmentedControl
          label={t('export.bilingualLayout')}
          value={content}
          options={[
            { value: 'sideBySide', label: t('export.sideBySide') },
            { value: 'interleaved', label: t('export.interleaved') },
          ]}
          onChange={(value) => onChange({ content: value })}
        />
      )}
      {disabled && (
        <ListGroup>
          <ListRow
            icon="translate"
            title={t('export.translateFirst')}
            onPress={() => router.navigate(`/documents/${documentId}/translate`)}
          />
        </ListGroup>
      )}
      <TranslationPicker {...props} />
    </Section>
  );
}
