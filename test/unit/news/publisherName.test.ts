import {getPublisherName} from '../../../server/src/news/publisherName';

it.each([
  ['Musteramt RSS-Feed: Produkte/Risiken', 'www.amt.test', 'Musteramt'],
  ['Radio 1 Nord - Gesundheit heute', 'www.radio.test', 'Radio 1 Nord'],
  ['Gesundheit | Musterblatt', 'www.musterblatt.test', 'Musterblatt'],
  ['RSS-Feed der Muster-Zeitung', undefined, 'Muster-Zeitung'],
  ['RSS', undefined, undefined],
])('names the publisher of "%s" at %s as %s', (feedTitle, siteHost, expected) => {
  expect(getPublisherName(feedTitle, siteHost)).toBe(expected);
});
