import {readFileSync} from 'node:fs';

import {newsListSchema} from '@apobell/contract/news';

import {newsImporters} from '../../server/src/news/newsImporters';
import {getRealDataPath} from '../support/realData';
import {startTestApi} from '../support/testApi';

// The items of these feeds have no images, so the import contacts no publisher.
it.each(['bfarm-medizinprodukte-2026-10.xml', 'ndr-gesundheit-heute-2012.xml'])(
  'serves every item of %s',
  async fileName => {
    const api = await startTestApi();
    onTestFinished(api.stopApi);
    const filePath = getRealDataPath(`news/${fileName}`);

    await api.importFile(newsImporters[0], filePath);

    expect(newsListSchema.parse((await api.getJson('/news')).body)).toHaveLength(
      readFileSync(filePath, 'utf8').match(/<item>/g).length,
    );
  },
);
