import {runWriteTransaction} from '../../server/src/database/writeTransaction';
import {getDatabaseContent, saveSource} from '../../server/src/sources/sourceRepository';
import {seedDemoNews} from './news/demoNews';
import {seedDemoPharmacies} from './pharmacies/demoPharmacies';
import {renewDemoRoster} from './pharmacies/demoRoster';
import {seedDemoProducts} from './products/demoProducts';
import {seedVaccines} from './vaccines';

const DEMO_KINDS = ['pharmacies', 'duties', 'products', 'news'];

/** Seeds an empty database and renews the demo roster. Imported data is left as it is. */
export const seedDemoData = (
  databaseUrl: string,
  currentTime: Date,
): Promise<'demo' | 'imported'> =>
  runWriteTransaction(databaseUrl, async client => {
    const content = await getDatabaseContent(client);
    if (content === 'imported') {
      return content;
    }
    for (const kind of DEMO_KINDS) {
      await saveSource(client, {
        kind,
        name: 'Apobell demo',
        licence: null,
        date: currentTime.toISOString().slice(0, 10),
        isDemo: true,
      });
    }
    if (content === 'empty') {
      await seedDemoPharmacies(client);
      await seedDemoProducts(client, currentTime);
      await seedDemoNews(client, currentTime);
      await seedVaccines(client);
    }
    await renewDemoRoster(client, currentTime);
    return 'demo';
  });
