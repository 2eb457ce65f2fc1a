import {readdirSync, readFileSync} from 'node:fs';

import {describe, expect, it} from 'vitest';

import {sanitiseHtml} from '../../server/src/html/htmlSanitiser';
import {splitIntoChapters} from '../../src/features/documents/chapters';
import {getRealDataPath} from '../support/realData';

const FILE_PATHS = readdirSync(getRealDataPath('leaflets'), {recursive: true}).filter(name =>
  name.endsWith('.html'),
);

const extractCharacters = html => html.replace(/<[^>]*>|\s/g, '');

describe.each(FILE_PATHS)('%s', filePath => {
  const html = sanitiseHtml(readFileSync(getRealDataPath(`leaflets/${filePath}`), 'utf8'));
  const {introductionHtml, chapters} = splitIntoChapters(html);

  it('has one chapter on side effects, which holds their text', () => {
    const matches = chapters.filter(({titleHtml}) => /nebenwirkungen/i.test(titleHtml));

    expect(matches).toHaveLength(1);
    expect(extractCharacters(matches[0].bodyHtml).length).toBeGreaterThan(500);
  });

  it('loses no text', () => {
    const chapterHtml = chapters.map(({titleHtml, bodyHtml}) => titleHtml + bodyHtml).join('');

    expect(extractCharacters(introductionHtml + chapterHtml)).toBe(extractCharacters(html));
  });
});
