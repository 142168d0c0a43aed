import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LanguagePickerSheet } from '../../../design/LanguagePickerSheet';
import { ListGroup, ListRow } from '../../../design/ListRow';
import { Section } from '../../../design/Section';
import { SegmentedControl } from '../../../design/SegmentedControl';
import { SPACING } from '../../../design/tokens';
import type { Rotation } from '../../../domain/geometry';
import type { LanguageCode } from '../../../domain/languages';
import { OCR_PAGES_PER_OPERATION } from '../../../domain/segments/estimate';
import { formatNumber } from '../../../i18n/format';
import { PageThumbnail } from '../../../shared/PageThumbnail';
import type { PageRecord } from '../../../storage/schema/documents';
import type { PageScope, RecognitionMethod, ScopeOption, ScopePage } from '../pageScopes';

interface OptionProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

const PREVIEW_SIZE = 132;
const ROTATIONS: Rotation[] = [0, 90, 180, 270];

export function MethodOptions({ value, onChange }: OptionProps<RecognitionMethod>): ReactElement {
  const { t } = useTranslation();
  return (
    <Section footer={t(value === 'cloud' ? 'recognition.cloudPrivacy' : 'recognition.keepsWork')}>
      <ListGroup>
        <ListRow
          icon="phone"
          title={t('recognition.device')}
          description={t('recognition.deviceDescription')}
          isSelected={value === 'device'}
          onPress={() => onChange('device')}
        />
        <ListRow
          icon="cloud"
          title={t('recognition.cloud')}
          description={t('recognition.cloudDescription', { pageCount: OCR_PAGES_PER_OPERATION })}
          isSelected={value === 'cloud'}
          onPress={() => onChange('cloud')}
        />
      </ListGroup>
    </Section>
  );
}

export function ScopeOptions({
  options,
  value,
  onChange,
}: OptionProps<PageScope> & { options: ScopeOption<ScopePage>[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('recognition.pages')}>
      <ListGroup>
        {options.map(({ scope, pages }) => (
          <ListRow
            key={scope}
            title={
              scope === 'page'
                ? t('common.pageNumber', { number: pages[0].index + 1 })
                : t(`recognition.${scope}Pages`)
            }
            description={
              scope === 'page' ? undefined : t('common.pageCount', { count: pages.length })
            }
            isSelected={scope === value}
            onPress={() => onChange(scope)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function LanguageOption({
  value,
  onChange,
}: OptionProps<LanguageCode | null>): ReactElement {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <Section title={t('recognition.language')}>
      <ListGroup>
        <ListRow
          icon="language"
          title={value ? t(`languages.${value}`) : t('common.detectAutomatically')}
          onPress={() => setIsPickerVisible(true)}
        />
      </ListGroup>
      <LanguagePickerSheet
        isVisible={isPickerVisible}
        title={t('recognition.language')}
        value={value}
        automaticOption={{
          label: t('common.detectAutomatically'),
          onSelect: () => onChange(null),
        }}
        onSelect={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </Section>
  );
}

/** Shows `page` as it will be turned. */
export function RotationOptions({
  page,
  value,
  onChange,
}: OptionProps<Rotation | null> & { page: PageRecord }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('recognition.rotation')} footer={t('recognition.rotationHint')}>
      <View style={styles.preview}>
        <PageThumbnail
          page={page}
          width={(PREVIEW_SIZE * page.width) / Math.max(page.width, page.height)}
          height={(PREVIEW_SIZE * page.height) / Math.max(page.width, page.height)}
          style={{ transform: [{ rotate: `${value ?? 0}deg` }] }}
        />
      </View>
      <SegmentedControl<Rotation | 'auto'>
        label={t('recognition.rotation')}
        options={[
          { value: 'auto', label: t('recognition.automatic') },
          ...ROTATIONS.map((rotation) => ({
            value: rotation,
            label: `${formatNumber(rotation)}°`,
          })),
        ]}
        value={value ?? 'auto'}
        onChange={(option) => onChange(option === 'auto' ? null : option)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_SIZE + SPACING.sm, alignItems: 'center', justifyContent: 'center' },
});
