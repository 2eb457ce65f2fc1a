import {createServer} from 'vite';

import {runCommand} from '../server/src/commands/runCommand';
import {createPreviewConfig} from './previewConfig';

const {PREVIEW_PORT = '5173'} = process.env;
const [apiUrl] = process.argv.slice(2);

runCommand(async () => {
  const preview = await createServer(createPreviewConfig(apiUrl, Number(PREVIEW_PORT)));
  await preview.listen();
  console.log(`Preview  ${preview.resolvedUrls?.local[0]}`);
});
