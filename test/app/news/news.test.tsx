import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Image} from 'react-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {renderApp, restartApp} from '../../support/renderApp';
import {pressButton, pressTab, updateDevice} from '../../support/userActions';

const ARTICLE = {
  id: 'pollen',
  title: 'Pollen <früher> als sonst',
  publishedAt: '2027-01-09T23:30:00Z',
  imageUrl: '/media/pollen',
  sourceName: 'Musterblatt',
  bodyHtml: '<p>Die Hasel blüht.</p>',
  link: 'https://musterblatt.test/pollen',
};

const openNews = async (articles = [ARTICLE]) => {
  const app = await renderApp({routes: {'/news': articles, '/news/pollen': ARTICLE}});
  await pressTab('News');
  return app;
};

const openArticle = async () => {
  await pressButton(/^Pollen/);
  return screen.findByTestId('webContent');
};

it('says that there are no articles', async () => {
  await openNews([]);

  expect(await screen.findByText('No articles yet')).toBeOnTheScreen();
});

it('loads new articles on a pull to refresh', async () => {
  const {backend} = await openNews();
  const headline = await screen.findByText(ARTICLE.title);
  backend.routes['/news'] = [{...ARTICLE, id: 'sleep', title: 'Besser schlafen'}];

  fireEvent(headline, 'refresh');

  expect(await screen.findByText('Besser schlafen')).toBeOnTheScreen();
});

it('loads a picture that failed again after a refresh', async () => {
  await openNews();
  await screen.findByText(ARTICLE.title);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();

  await pressButton('Check for new articles');

  await waitFor(() => expect(screen.UNSAFE_queryByType(Image)).not.toBeNull());
});

it('keeps the list when a refresh reaches a captive portal', async () => {
  const {backend} = await openNews();
  await screen.findByText(ARTICLE.title);
  backend.fault = 'captivePortal';

  await pressButton('Check for new articles');

  await screen.findByText('Apobell cannot be reached');
  expect(screen.getByText(ARTICLE.title)).toBeOnTheScreen();
});

it('opens the original article in the browser', async () => {
  const {device} = await openNews();
  await openArticle();

  await pressButton('Read the original at Musterblatt');

  expect(device.getState().openedUrls).toEqual([ARTICLE.link]);
});

it('opens only the web links of an article', async () => {
  const {device} = await openNews();
  const webContent = await openArticle();

  fireEvent(webContent, 'openLink', 'intent://scan');
  fireEvent(webContent, 'openLink', 'https://musterblatt.test/hasel');

  expect(device.getState().openedUrls).toEqual(['https://musterblatt.test/hasel']);
});

it('keeps an opened article readable offline after a restart', async () => {
  const app = await openNews();
  await openArticle();
  await updateDevice(app.device, {isConnected: false});

  await restartApp(app);
  await pressTab('News');

  expect((await openArticle()).props.html).toContain('Die Hasel blüht.');
});

it('has no accessibility violation on the list', async () => {
  await openNews();
  await screen.findByText(ARTICLE.title);

  expect(findAccessibilityViolations()).toEqual([]);
});

it('has no accessibility violation on an article', async () => {
  await openNews();
  await openArticle();

  expect(findAccessibilityViolations()).toEqual([]);
});
