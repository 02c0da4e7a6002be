import i18next from 'i18next';
import '..';

const LANGUAGES = ['de', 'es', 'fr', 'it', 'nl', 'pl'];
const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getTexts(language: string) {
  return new Map(flattenTexts(i18next.getResourceBundle(language, 'translation')));
}

/** A singular form may spell out its count, so `{{count}}` is left out. */
function findPlaceholders(text = '') {
  return [...new Set(text.match(/\{\{(?!count\b)[^}]+\}\}|<\/?\w+>/g))].sort().join();
}

test.each(LANGUAGES)('%s has the English keys, with its own plural forms', language => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = [...getTexts('en').keys()].flatMap(key =>
    pluralCategories.map(category => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
  );
  expect(new Set(getTexts(language).keys())).toEqual(new Set(expectedKeys));
});

test.each(LANGUAGES)('%s keeps the placeholders and tags of each text', language => {
  const english = getTexts('en');
  const mismatches = [...getTexts(language)].filter(([key, text]) => {
    const englishText = english.get(key) ?? english.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));
    return findPlaceholders(text) !== findPlaceholders(englishText);
  });
  expect(mismatches).toEqual([]);
});
