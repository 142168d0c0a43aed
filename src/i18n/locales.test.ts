import { describe, expect, it } from 'vitest';

import { INTERFACE_LANGUAGES } from '../domain/preferences';
import { LOCALES } from './setup';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

/** Returns each message with its dotted key, as `t` takes it. */
function flattenMessages(messages: object, keyPrefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${keyPrefix}${key}`, value]]
      : flattenMessages(value, `${keyPrefix}${key}.`),
  );
}

function listMessages(language: keyof typeof LOCALES): Map<string, string> {
  return new Map(flattenMessages(LOCALES[language]));
}

/** `count` is left out: a form such as the Arabic dual spells the number out. */
function listVariables(message: string): string[] {
  const names = [...message.matchAll(/{{(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

const englishMessages = listMessages('en');

describe.each(INTERFACE_LANGUAGES)('locale %s', (language) => {
  const messages = listMessages(language);

  it('has every key, in every plural form of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : [key],
    );

    expect([...messages.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('uses the variables of the English message', () => {
    const differingKeys = [...messages].filter(([key, message]) => {
      const englishMessage =
        englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ?? '';
      return listVariables(message).join() !== listVariables(englishMessage).join();
    });

    expect(differingKeys).toEqual([]);
  });
});
