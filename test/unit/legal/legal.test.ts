import {expect, it} from 'vitest';

import manifest from '../../../package.json';
import {buildLicenceCatalogue} from '../../../scripts/licenceCatalogue';
import {APP_VERSION} from '../../../src/features/legal/appVersion';
import catalogue from '../../../src/features/legal/licenceCatalogue.json';

it('ships the catalogue that `npm run licences` generates', () => {
  expect(catalogue).toEqual(buildLicenceCatalogue());
});

it('lists every third-party dependency of the app', () => {
  const dependencyNames = Object.keys(manifest.dependencies).filter(
    name => !name.startsWith('@apobell/'),
  );

  expect(catalogue.packages.map(({name}) => name)).toEqual(expect.arrayContaining(dependencyNames));
});

it('stores identical licence texts once', () => {
  expect(new Set(catalogue.texts).size).toBe(catalogue.texts.length);
});

it('shows the version of package.json', () => {
  expect(APP_VERSION).toBe(manifest.version);
});
