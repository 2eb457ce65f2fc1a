import {expect, it} from 'vitest';

import {createThemedDocument} from '../../../src/features/documents/themedDocument';
import {COLORS} from '../../../src/shared/theme/colors';

const createDocument = overrides =>
  createThemedDocument({
    bodyHtml: '',
    language: 'de',
    colorScheme: 'light',
    textScale: 1,
    mediaBaseUrl: 'https://api.apobell.test/media/',
    ...overrides,
  });

it('allows no resource except images from the API', () => {
  expect(createDocument()).toContain(
    "default-src 'none'; img-src https://api.apobell.test/media/;",
  );
});

it('resolves media paths against the API', () => {
  expect(createDocument({bodyHtml: '<img src="/media/abc">'})).toContain(
    '<img src="https://api.apobell.test/media/abc">',
  );
});

it('uses the dark surface colour in the dark theme', () => {
  expect(createDocument({colorScheme: 'dark'})).toContain(`background: ${COLORS.dark.surface}`);
});

it('sets 24 px text at a text scale of 1.5', () => {
  expect(createDocument({textScale: 1.5})).toContain('font: 24px');
});
