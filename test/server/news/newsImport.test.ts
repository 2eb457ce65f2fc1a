import {once} from 'node:events';
import {createServer} from 'node:http';

import {renderPng} from '../../../dev/demoData/renderPng';
import {runWithClient} from '../../../server/src/database/writeTransaction';
import {newsImporter} from '../../../server/src/news/newsImporter';
import {startTestApi} from '../../support/testApi';

const IMAGE = renderPng('<svg xmlns="http://www.w3.org/2000/svg" width="2" height="2"/>');

const buildItem = ({
  title = 'Grippewelle',
  date = 'Mon, 11 Jan 2027 10:00:00 +0100',
  extraXml = '',
} = {}) =>
  `<item><title>${title}</title><link>https://example.org/${title}</link><pubDate>${date}</pubDate>${extraXml}</item>`;
const buildRss = (...items) =>
  `<rss version="2.0"><channel><title>Gesundheitsblatt</title><copyright>CC BY 4.0</copyright>${items.join('')}</channel></rss>`;
const buildRssWithImage = url =>
  buildRss(buildItem({extraXml: `<enclosure type="image/png" url="${url}"/>`}));

let api;
let publisherUrl;
let publishedFiles;
let requestedPaths;

const importXml = xml => api.importContent(newsImporter, 'feed.xml', xml);
const listArticles = async () => (await api.getJson('/news')).body;
const getFirstArticle = async () =>
  (await api.getJson(`/news/${(await listArticles())[0].id}`)).body;

beforeAll(async () => {
  api = await startTestApi();
  const publisher = createServer((request, response) => {
    requestedPaths.push(request.url);
    response.writeHead(request.url in publishedFiles ? 200 : 404).end(publishedFiles[request.url]);
  }).listen(0, '127.0.0.1');
  await once(publisher, 'listening');
  publisherUrl = `http://127.0.0.1:${publisher.address().port}`;
  return () => api.stopApi().then(() => publisher.close());
});

beforeEach(async () => {
  publishedFiles = {'/image.png': IMAGE};
  requestedPaths = [];
  await runWithClient(api.databaseUrl, client => client.query('DELETE FROM news_articles'));
});

it('lists the newest article first', async () => {
  await importXml(
    buildRss(buildItem({title: 'Alt', date: '2026-12-01'}), buildItem({title: 'Neu'})),
  );

  expect((await listArticles()).map(article => article.title)).toEqual(['Neu', 'Alt']);
});

it('adds nothing when a feed without guids is imported twice', async () => {
  await importXml(buildRss(buildItem()));
  await importXml(buildRss(buildItem()));

  expect(await listArticles()).toHaveLength(1);
});

it('joins a title that spans several lines', async () => {
  await importXml(buildRss(buildItem({title: 'Grippe:\n    was hilft'})));

  expect((await getFirstArticle()).title).toBe('Grippe: was hilft');
});

it('reads an Atom entry', async () => {
  await importXml(`<feed xmlns="http://www.w3.org/2005/Atom"><title>Amt</title><entry><id>1</id>
    <title type="html">Husten &amp;amp; &lt;b&gt;Schnupfen&lt;/b&gt;</title><link href="https://example.org/1"/>
    <updated>2027-01-11T09:00:00Z</updated><summary>Fieber &lt; 39</summary></entry></feed>`);

  expect(await getFirstArticle()).toMatchObject({
    title: 'Husten & Schnupfen',
    bodyHtml: 'Fieber &lt; 39',
    link: 'https://example.org/1',
    sourceName: 'Amt',
  });
});

it('removes scripts, handlers and remote resources from the body', async () => {
  const html =
    '<p onclick="run()">Text<script>run()</script><iframe src="/frame"></iframe><a href="javascript:run()"></a></p>';

  await importXml(
    buildRss(buildItem({extraXml: `<description><![CDATA[${html}]]></description>`})),
  );

  expect((await getFirstArticle()).bodyHtml).toBe('<p>Text</p>');
});

it('serves the image of a feed address from the API', async () => {
  publishedFiles['/feed'] = buildRssWithImage('/image.png');
  await api.importFile(newsImporter, `${publisherUrl}/feed`);

  const response = await fetch(api.url + (await getFirstArticle()).imageUrl);

  expect(Buffer.from(await response.arrayBuffer())).toEqual(IMAGE);
});

it.each(['/missing.png', '/feed'])(
  'imports an article without its image when %s is no image',
  async imagePath => {
    publishedFiles['/feed'] = buildRssWithImage(imagePath);

    await api.importFile(newsImporter, `${publisherUrl}/feed`);

    expect((await getFirstArticle()).imageUrl).toBeNull();
  },
);

it('requests no private address that only the feed names', async () => {
  await importXml(buildRssWithImage(`${publisherUrl}/image.png`));

  expect(requestedPaths).toEqual([]);
});

it('follows no redirect from the feed address to another private origin', async () => {
  const redirector = createServer((_request, response) =>
    response.writeHead(302, {location: `${publisherUrl}/feed`}).end(),
  ).listen(0, '127.0.0.1');
  onTestFinished(() => redirector.close());
  await once(redirector, 'listening');

  await expect(
    api.importFile(newsImporter, `http://127.0.0.1:${redirector.address().port}/feed`),
  ).rejects.toThrow(/private IP address/);

  expect(requestedPaths).toEqual([]);
});

it('reports the row number and reason of a skipped item', async () => {
  const {skippedRows} = await importXml(buildRss(buildItem(), buildItem({date: 'gestern'})));

  expect(skippedRows).toEqual([{rowNumber: 2, reason: 'date is not readable, received gestern'}]);
});

it('credits the feed in /sources', async () => {
  await importXml(buildRss(buildItem()));

  expect((await api.getJson('/sources')).body).toContainEqual(
    expect.objectContaining({kind: 'news', name: 'Gesundheitsblatt', licence: 'CC BY 4.0'}),
  );
});

it.each([
  ['truncated', buildRss(buildItem()).replace('</channel></rss>', '')],
  ['empty', ''],
  ['not a feed', '<html><body>Moved</body></html>'],
])('changes nothing when the file is %s', async (_fault, xml) => {
  await expect(importXml(xml)).rejects.toThrow();

  expect(await listArticles()).toEqual([]);
});
