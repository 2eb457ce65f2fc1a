import {createArticleHtml, formatByline} from '../../../src/features/news/articleFormat';

const TEXTS = {byline: 'Musterblatt', missingBodyText: 'No text'};
const ARTICLE = {title: 'Pollen', imageUrl: null, bodyHtml: '<p>Die Hasel blüht.</p>'};

it('dates an article in the time zone of the phone', () => {
  const article = {publishedAt: '2027-01-09T23:30:00Z', sourceName: 'Musterblatt'};

  expect(formatByline(article, 'Europe/Berlin', 'en')).toBe('10 Jan 2027 · Musterblatt');
});

it('escapes the headline', () => {
  expect(createArticleHtml({...ARTICLE, title: 'Pollen <früher>'}, TEXTS)).toContain(
    '<h1>Pollen &#60;früher&#62;</h1>',
  );
});

it('puts the image before the body', () => {
  expect(createArticleHtml({...ARTICLE, imageUrl: '/media/pollen'}, TEXTS)).toContain(
    'src="/media/pollen"><p>Die Hasel blüht.</p>',
  );
});

it('says that the body is missing', () => {
  expect(createArticleHtml({...ARTICLE, bodyHtml: ''}, TEXTS)).toContain('<p>No text</p>');
});
