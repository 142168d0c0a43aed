import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '../domain/languages';
import { normalizeForSearch } from '../domain/search';
import { ListGroup, ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Section } from './Section';
import { Sheet } from './Sheet';
import { EmptyState } from './States';

interface LanguagePickerSheetProps {
  isVisible: boolean;
  title: string;
  /** Null selects the automatic option. */
  value: LanguageCode | null;
  /** Adds an option above the languages, such as "Detect automatically". */
  automaticOption?: { label: string; onSelect(): void };
  recentLanguages?: LanguageCode[];
  onSelect(language: LanguageCode): void;
  onClose(): void;
}

export function LanguagePickerSheet({
  value,
  automaticOption,
  recentLanguages = [],
  onSelect,
  ...sheet
}: LanguagePickerSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeForSearch(query).trim();
  const getName = (language: LanguageCode): string => t(`languages.${language}`);
  const matchingLanguages = LANGUAGE_CODES.filter((language) =>
    normalizeForSearch(`${getName(language)} ${LANGUAGES[language].nativeName}`).includes(
      normalizedQuery,
    ),
  ).sort((first, second) => getName(first).localeCompare(getName(second), i18n.language));

  function renderRow(language: LanguageCode): ReactElement {
    const name = getName(language);
    const { nativeName } = LANGUAGES[language];
    return (
      <ListRow
        key={language}
        title={name}
        value={nativeName.toLowerCase() === name.toLowerCase() ? undefined : nativeName}
        isSelected={language === value}
        onPress={() => {
          onSelect(language);
          sheet.onClose();
        }}
      />
    );
  }

  return (
    <Sheet
      {...sheet}
      isTall
      onClosed={() => setQuery('')}
      header={
        <SearchField
          placeholder={t('common.searchLanguages')}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      {!normalizedQuery && automaticOption && (
        <ListGroup>
          <ListRow
            title={automaticOption.label}
            isSelected={value === null}
            onPress={() => {
              automaticOption.onSelect();
              sheet.onClose();
            }}
          />
        </ListGroup>
      )}
      {!normalizedQuery && recentLanguages.length > 0 && (
        <Section title={t('common.recentLanguages')}>
          <ListGroup>{recentLanguages.map(renderRow)}</ListGroup>
        </Section>
      )}
      {matchingLanguages.length > 0 ? (
        <Section title={t('common.allLanguages')}>
          <ListGroup>{matchingLanguages.map(renderRow)}</ListGroup>
        </Section>
      ) : (
        <EmptyState
          icon="search"
          title={t('common.noLanguageTitle')}
          message={t('common.noLanguageMessage')}
        />
      )}
    </Sheet>
  );
}
