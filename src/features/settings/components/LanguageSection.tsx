import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguagePickerSheet } from '../../../design/LanguagePickerSheet';
import { ListGroup, ListRow } from '../../../design/ListRow';
import { Section } from '../../../design/Section';
import {
  useDefaultTargetLanguage,
  usePreferences,
  useUpdatePreferences,
} from '../../../shared/usePreferences';

export function LanguageSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { sourceLanguage, recentLanguages } = usePreferences();
  const targetLanguage = useDefaultTargetLanguage();
  const updatePreferences = useUpdatePreferences();
  const [openPicker, setOpenPicker] = useState<'source' | 'target' | null>(null);
  const pickerProps = { recentLanguages, onClose: () => setOpenPicker(null) };
  return (
    <Section title={t('settings.translation')}>
      <ListGroup>
        <ListRow
          icon="text"
          title={t('settings.translateFrom')}
          value={
            sourceLanguage === 'auto' ? t('settings.automatic') : t(`languages.${sourceLanguage}`)
          }
          onPress={() => setOpenPicker('source')}
        />
        <ListRow
          icon="translate"
          title={t('settings.translateTo')}
          value={t(`languages.${targetLanguage}`)}
          onPress={() => setOpenPicker('target')}
        />
        <ListRow
          icon="glossary"
          title={t('settings.glossaries')}
          onPress={() => router.navigate('/glossaries')}
        />
      </ListGroup>
      <LanguagePickerSheet
        {...pickerProps}
        isVisible={openPicker === 'source'}
        title={t('settings.translateFrom')}
        value={sourceLanguage === 'auto' ? null : sourceLanguage}
        automaticOption={{
          label: t('common.detectAutomatically'),
          onSelect: () => updatePreferences({ sourceLanguage: 'auto' }),
        }}
        onSelect={(language) => updatePreferences({ sourceLanguage: language })}
      />
      <LanguagePickerSheet
        {...pickerProps}
        isVisible={openPicker === 'target'}
        title={t('settings.translateTo')}
        value={targetLanguage}
        onSelect={(language) => updatePreferences({ targetLanguage: language })}
      />
    </Section>
  );
}
