import {readFileSync} from 'node:fs';

import {newsListSchema} from '@apobell/contract/news';

import {newsImporter} from '../../server/src/news/newsImporter';
import {getRealDataPath} from '../support/realData';
import {startTestApi} from '../support/testApi';

// The items of these feeds have no images, so the import contacts no publisher.
it.each(['bfarm-medizinprodukte-2026-10.xml', 'ndr-gesundheit-heute-2012.xml'])(
  'serves every item of %s',
  async fileName => {
    const api = await startTestApi();
    onTestFinished(api.stopApi);
    const filePath = getRealDataPath(`news/${fileName}`);

    await api.importFile(newsImporter, filePath);

    expect(newsListSchema.parse((await api.getJson('/news')).body)).toHaveLength(
      readFileSync(filePath, 'utf8').match(/<item>/g).length,
    );
  },
);
