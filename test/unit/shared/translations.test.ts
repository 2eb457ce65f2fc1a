import {resolveLanguage} from '../../../src/features/localisation/i18n';
import {RESOURCES} from '../../../src/features/localisation/resources';

const listKeys = (value, path = '') =>
  typeof value === 'string'
    ? [path]
    : Object.entries(value).flatMap(([key, child]) => listKeys(child, `${path}.${key}`));

it('has the same translation keys in German and English', () => {
  expect(listKeys(RESOURCES.de).sort()).toEqual(listKeys(RESOURCES.en).sort());
});

it('follows the first supported language of the phone', () => {
  expect(resolveLanguage('system', {listLanguageCodes: () => ['tr', 'de', 'en']})).toBe('de');
});

it('uses English when the phone has no supported language', () => {
  expect(resolveLanguage('system', {listLanguageCodes: () => ['fr']})).toBe('en');
});
