import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {createTemporaryDatabase} from '../../../dev/developmentDatabase';
import {applyMigrations} from '../../../server/src/database/migrations';
import {runWithClient} from '../../../server/src/database/writeTransaction';
import {createPzn, startCatalogueApi} from '../../support/catalogueApi';

describe('after an import', () => {
  const [unnamedId, firstId, secondId] = [createPzn(), createPzn(), createPzn()];
  let api;

  beforeAll(async () => {
    api = await startCatalogueApi();
    await api.importReference(
      [unnamedId, firstId, secondId].map(pzn => ({pzn, substances: [['Morphin', '7.5 mg']]})),
    );
    await api.importRows([
      {id: firstId, name: 'MORPHIN AUWALD 10MG'},
      {id: secondId, name: 'MORPHIN PIROL 10'},
    ]);
    return api.stopApi;
  });

  it('labels an earlier product by the trade names of a later file', async () => {
    expect(await api.getProduct(unnamedId)).toMatchObject({
      strength: '10 mg',
      registerStrength: '7,5 mg',
    });
  });

  it('lists the other trade names of the same composition', async () => {
    expect((await api.getProduct(firstId)).equivalentProducts).toMatchObject([
      {id: secondId, name: 'Morphin Pirol 10'},
    ]);
  });
});

describe('a database of schema 5', () => {
  let databaseUrl;

  const listProducts = () =>
    runWithClient(
      databaseUrl,
      async client => (await client.query('SELECT name, strength FROM products ORDER BY id')).rows,
    );

  beforeEach(async () => {
    const database = await createTemporaryDatabase(5);
    databaseUrl = database.databaseUrl;
    await runWithClient(databaseUrl, client =>
      client.query(`
        INSERT INTO product_records (id, name, reference_strength, reference_form, reference_ingredients)
        VALUES ('17000010', 'DOLOMIN SAFT', '4 g', 'Sirup', '{Paracetamol}'),
               ('17000027', 'GLUCOMIN 1000MG', '780 mg', 'Tablette', '{Metformin}')`),
    );
    return database.dropDatabase;
  });

  it('serves no register amount as a strength once the schema is migrated', async () => {
    await applyMigrations(databaseUrl);

    expect(await listProducts()).toMatchObject([{strength: null}, {strength: null}]);
  });

  it('is labelled by the migrate command', async () => {
    await promisify(execFile)('npm', ['run', 'migrate'], {
      env: {...process.env, DATABASE_URL: databaseUrl},
    });

    expect(await listProducts()).toEqual([
      {name: 'Dolomin Saft', strength: null},
      {name: 'Glucomin 1000 mg', strength: '1000 mg'},
    ]);
  });
});
