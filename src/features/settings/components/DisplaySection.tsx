import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../design/Card';
import { Dropdown } from '../../../design/Dropdown';
import { Section } from '../../../design/Section';
import { SegmentedControl } from '../../../design/SegmentedControl';
import { Text } from '../../../design/Text';
import { showErrorToast } from '../../../design/Toast';
import { SPACING } from '../../../design/tokens';
import { getLanguageDirection, LANGUAGES } from '../../../domain/languages';
import {
  getInterfaceLanguage,
  INTERFACE_LANGUAGES,
  type InterfaceLanguage,
} from '../../../domain/preferences';
import { useServices, useWorkflowContext } from '../../../shared/appContext';
import { usePreferences, useUpdatePreferences } from '../../../shared/usePreferences';
import { updatePreferences } from '../../../storage/preferenceRepository';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function DisplaySection(): ReactElement {
  const { t, i18n } = useTranslation();
  const { layoutDirection, systemSettings } = useServices();
  const { database } = useWorkflowContext();
  const preferences = usePreferences();
  const savePreferences = useUpdatePreferences();

  async function changeLanguage(choice: InterfaceLanguage | 'device'): Promise<void> {
    const interfaceLanguage = choice === 'device' ? null : choice;
    await database.write((session) => updatePreferences(session, { interfaceLanguage }));
    const language = getInterfaceLanguage(
      { ...preferences, interfaceLanguage },
      systemSettings.getLanguageTags(),
    );
    const direction = getLanguageDirection(language);
    if (direction === layoutDirection.current) await i18n.changeLanguage(language);
    else await layoutDirection.changeDirection(direction);
  }

  return (
    <Section title={t('settings.display')}>
      <Card style={styles.card}>
        <Text weight="medium">{t('settings.appearance')}</Text>
        <SegmentedControl
          label={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={preferences.appearance}
          onChange={(appearance) => savePreferences({ appearance })}
        />
        <Text weight="medium" style={styles.secondLabel}>
          {t('settings.interfaceLanguage')}
        </Text>
        <Dropdown<InterfaceLanguage | 'device'>
          key={i18n.language}
          options={[
            { value: 'device', label: t('settings.sameAsPhone') },
            ...INTERFACE_LANGUAGES.map((value) => ({ value, label: LANGUAGES[value].nativeName })),
          ]}
          value={preferences.interfaceLanguage ?? 'device'}
          onChange={(choice) => changeLanguage(choice).catch(showErrorToast)}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 14 },
  secondLabel: { marginTop: SPACING.sm },
});
