import { describe, expect, it } from 'vitest';

import { DEFAULT_PREFERENCES, type Preferences } from '../../domain/preferences';
import { getInitialValues, getRememberedChoices, selectPage } from './setupValues';

function getValues(preferences: Partial<Preferences>, detectedLanguage: 'en' | 'de' = 'de') {
  return getInitialValues({
    preferences: { ...DEFAULT_PREFERENCES, ...preferences },
    deviceLanguage: 'en',
    detectedLanguage,
    latestTranslation: undefined,
  });
}

describe('getInitialValues', () => {
  it("translates a foreign document into the phone's language at first", () => {
    expect(getValues({}).targetLanguage).toBe('en');
  });

  it("asks for a language when the document is already in the phone's", () => {
    expect(getValues({}, 'en').targetLanguage).toBeNull();
  });

  it('repeats the last choices', () => {
    const choices = {
      targetLanguage: 'ar',
      mode: 'custom',
      customInstructions: 'Be brief',
    } as const;
    const remembered = getRememberedChoices({ ...getValues({}), ...choices }, DEFAULT_PREFERENCES);
    expect(getValues(remembered)).toMatchObject(choices);
  });

  it('prefers the default language from Settings to a recent one', () => {
    expect(getValues({ targetLanguage: 'fr', recentLanguages: ['ar'] }).targetLanguage).toBe('fr');
  });
});

describe('selectPage', () => {
  it('spans the pages between two taps, in either order', () => {
    expect(selectPage(selectPage(null, 4), 1)).toEqual({ firstPageIndex: 1, lastPageIndex: 4 });
  });

  it('returns to all pages when the only selected page is tapped again', () => {
    expect(selectPage(selectPage(null, 4), 4)).toBeNull();
  });
});
