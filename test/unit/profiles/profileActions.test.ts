import {loadSampleFamily} from '../../../dev/preview/sampleFamily';
import {deleteProfile} from '../../../src/features/dataDeletion/profileDeletion';
import {createProfile} from '../../../src/features/profiles/profileActions';
import {listProfiles} from '../../../src/features/profiles/profileRepository';
import {markDose, storeMedication} from '../../support/medicationBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {expectAtomicAction, readAllTables} from '../../support/sqlFaults';
import {createTestServices} from '../../support/testServices';

it('creates a profile and makes it active in one transaction', async () => {
  const app = await createTestServices({profiles: []});

  await expectAtomicAction(app, () =>
    createProfile(app.services, {name: 'Anna', birthDate: null, color: 'blue'}),
  );
});

describe('deleting a profile', () => {
  it("removes all its rows and none of another profile's", async () => {
    const {services} = await createTestServices();
    await storeMedication(services);
    await markDose(services);
    const expectedTables = await readAllTables(services.database);
    await loadSampleFamily(services);
    const householdPacks = (await readAllTables(services.database)).cabinet_packs;

    const profiles = await listProfiles(services.database);
    for (const {id} of profiles.filter(profile => profile.id !== ANNA.id)) {
      await deleteProfile(services, id);
    }

    expect(await readAllTables(services.database)).toEqual({
      ...expectedTables,
      cabinet_packs: householdPacks.map(pack => ({...pack, medication_id: null})),
      settings: expect.anything(),
    });
  });

  it('cascades to every table except those of the whole household', async () => {
    const {database} = (await createTestServices()).services;

    const tablesWithoutCascade = [];
    for (const table of Object.keys(await readAllTables(database))) {
      const foreignKeys = await database.selectRows(`PRAGMA foreign_key_list(${table})`);
      if (!foreignKeys.some(foreignKey => foreignKey.on_delete === 'CASCADE')) {
        tablesWithoutCascade.push(table);
      }
    }

    expect(tablesWithoutCascade).toEqual(['settings', 'profiles', 'practices', 'cabinet_packs']);
  });

  it("removes its photos and keeps another profile's", async () => {
    const {services} = await createTestServices({profiles: [ANNA, BEN]});
    const {photoDirectory, writeFile, listFiles} = services.fileStorage;
    for (const {id} of [ANNA, BEN]) {
      await writeFile(`${photoDirectory}/${id}.jpg`, Uint8Array.of(1));
      await storeMedication(services, {id, profileId: id, photoUri: `${id}.jpg`});
    }

    await deleteProfile(services, ANNA.id);

    expect(await listFiles(photoDirectory)).toMatchObject([{name: 'ben.jpg'}]);
  });
});
