import type {Client} from 'pg';

import {saveImage} from '../../../server/src/media/mediaRepository';
import {saveArticle} from '../../../server/src/news/newsRepository';
import {DAY_MS} from '../../../src/shared/datetime/localDate';
import {type Hue, HUES} from '../../../src/shared/theme/hues';
import {renderPng} from '../renderPng';
import {DEMO_ARTICLES} from './demoArticles';

const SAMPLE_NOTICE = '<p><em>Dies ist ein Beispielartikel aus den Demodaten.</em></p>';

const drawPicture = (hue: Hue, motifSvg: string): string => `
  <svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">
    <rect width="960" height="540" fill="#fff"/>
    <g fill="${HUES[hue].fill}" fill-opacity="0.25">
      <rect width="960" height="540"/><circle cx="480" cy="270" r="240"/>
      <circle cx="60" cy="500" r="150"/><circle cx="900" cy="60" r="110"/>
    </g>
    <g transform="translate(480 270)" color="${HUES[hue].light}" fill="none"
      stroke-linecap="round" stroke-linejoin="round">${motifSvg}</g>
  </svg>`;

export const seedDemoNews = async (client: Client, currentTime: Date): Promise<void> => {
  for (const [index, {title, hue, motifSvg, bodyHtml}] of DEMO_ARTICLES.entries()) {
    await saveArticle(client, {
      id: `demo-${index + 1}`,
      title,
      publishedAt: new Date(currentTime.getTime() - 2 * index * DAY_MS).toISOString(),
      imageUrl: await saveImage(client, renderPng(drawPicture(hue, motifSvg))),
      bodyHtml: bodyHtml + SAMPLE_NOTICE,
      link: `https://example.org/news/${index + 1}`,
      sourceName: 'Apobell Beispiel',
    });
  }
};
