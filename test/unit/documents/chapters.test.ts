import {expect, it} from 'vitest';

import {createChapterListHtml, splitIntoChapters} from '../../../src/features/documents/chapters';

const OPTIONS = {introductionTitle: 'General', isExpanded: false};

const listTitles = html => splitIntoChapters(html).chapters.map(({titleHtml}) => titleHtml);

it('splits at the highest heading level that occurs twice', () => {
  const outline = splitIntoChapters(
    '<h1>Dolorin</h1><h3>Dosis</h3><h4>Kinder</h4><p>Eine</p><h3>Lagerung</h3>Kühl',
  );

  expect(outline).toEqual({
    introductionHtml: '<h1>Dolorin</h1>',
    chapters: [
      {titleHtml: 'Dosis', bodyHtml: '<h4>Kinder</h4><p>Eine</p>'},
      {titleHtml: 'Lagerung', bodyHtml: 'Kühl'},
    ],
  });
});

it('recognises standard chapter titles that are marked as paragraphs', () => {
  const html = '<p>1. WAS IST DOLORIN?</p><p>A</p><p><b>2.</b> <b>Wie wirkt es?</b></p><p>B</p>';

  expect(listTitles(html)).toEqual(['1. WAS IST DOLORIN?', '2. Wie wirkt es?']);
});

it('does not start a chapter at an entry of the printed table of contents', () => {
  const html = '<h2>2. Lagerung</h2><h2>1. Dosis</h2><p>A</p><h2>2. LAGERUNG</h2><p>B</p>';

  expect(listTitles(html)).toEqual(['1. Dosis', '2. LAGERUNG']);
});

it('finds chapters inside a wrapper element', () => {
  expect(listTitles('<div><h2>Dosis</h2>A<h2>Lagerung</h2>B</div>')).toEqual(['Dosis', 'Lagerung']);
});

it('does not split a table at a heading in a cell', () => {
  const html = '<h2>Dosis</h2><table><tr><td><h2>Kinder</h2></td></tr></table><h2>Lagerung</h2>B';

  expect(listTitles(html)).toEqual(['Dosis', 'Lagerung']);
});

it('finds the chapters after an unmatched end tag', () => {
  expect(listTitles('<p>A</span></p></span><h2>Dosis</h2>B<h2>Lagerung</h2>C')).toEqual([
    'Dosis',
    'Lagerung',
  ]);
});

it('keeps the text before the first chapter in a chapter of its own', () => {
  const html = createChapterListHtml(
    '<p>Zuerst lesen</p><h2>Dosis</h2>A<h2>Lagerung</h2>B',
    OPTIONS,
  );

  expect(html).toContain(
    '<details><summary><h2>General</h2></summary><p>Zuerst lesen</p></details>',
  );
});

it('creates no chapter list for a text without chapters', () => {
  expect(createChapterListHtml('<h1>Dolorin</h1><p>Kurz</p>', OPTIONS)).toBeNull();
});
