import assert from 'node:assert';
import {execFileSync} from 'node:child_process';

import {chromium} from 'playwright-core';
import {createServer} from 'vite';

import {createPreviewConfig} from '../../dev/previewConfig';

const findChromium = () =>
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();

/** Serves the preview against the API at `apiUrl`, and starts Chromium. */
export const startTestBrowser = async (apiUrl: string) => {
  const server = await createServer(createPreviewConfig(apiUrl, 0));
  const {resolvedUrls} = await server.listen();
  assert(resolvedUrls, 'resolvedUrls must be set after listen()');
  const browser = await chromium.launch({executablePath: findChromium()});

  return {
    /** Opens a fresh install. `phone` locates inside the app, and `controls` beside it. */
    openPreview: async (contextOptions = {}) => {
      const page = await browser.newPage({
        locale: 'en-GB',
        viewport: {width: 1200, height: 900},
        ...contextOptions,
      });
      const consoleErrors: string[] = [];
      page.on(
        'console',
        message => message.type() === 'error' && consoleErrors.push(message.text()),
      );
      page.on('pageerror', error => consoleErrors.push(error.message));
      page.setDefaultTimeout(60_000);
      // With a cold cache, the first load includes bundling the libraries.
      await page.goto(resolvedUrls.local[0], {timeout: 120_000});
      return {
        page,
        consoleErrors,
        phone: page.frameLocator('#phone'),
        controls: page.locator('#controls'),
      };
    },
    stopBrowser: async () => {
      await browser.close();
      await server.close();
    },
  };
};
