import {createHmac} from 'node:crypto';

import {createBackup} from '../../src/features/backup/backupCreation';
import {decryptBackup, pickBackup, restoreBackup} from '../../src/features/backup/backupRestore';
import {getPhotoPath} from '../../src/features/medications/medicationPhotos';
import {storeMedication} from './medicationBuilders';
import {BEN} from './profileBuilders';
import {readAllTables} from './sqlFaults';
import {createTestServices} from './testServices';

export const PASSWORD = 'grüne Gießkanne';

/** Replaces scrypt, which takes about a second per key. */
export const stubKeyDerivation = ({encryption}) => {
  encryption.deriveKey = async (password, salt) =>
    new Uint8Array(createHmac('sha256', salt).update(password).digest());
};

export const createPhone = async (options = {}) => {
  const phone = await createTestServices(options);
  stubKeyDerivation(phone.services);
  return phone;
};

export const storeMedicationWithPhoto = async (
  services,
  {id, photo = Uint8Array.of(255, 216, id.length), ...overrides},
) => {
  const photoUri = `${id}.jpg`;
  await services.fileStorage.writeFile(getPhotoPath(services.fileStorage, photoUri), photo);
  await storeMedication(services, {id, photoUri, ...overrides});
};

/** Anna, with two medications at 08:00 that each have a photo. */
export const createSourcePhone = async () => {
  const phone = await createPhone();
  await storeMedicationWithPhoto(phone.services, {id: 'ramipril'});
  await storeMedicationWithPhoto(phone.services, {id: 'metformin', name: 'Metformin'});
  return phone;
};

/** Ben, with one medication at 20:00 that has a photo. */
export const createTargetPhone = async () => {
  const phone = await createPhone({profiles: [BEN]});
  await storeMedicationWithPhoto(phone.services, {id: 'iron', profileId: BEN.id, times: ['20:00']});
  return phone;
};

export const createFileContent = async ({services}) =>
  (await createBackup(services, PASSWORD)).content;

export const restoreFile = async ({device, services}, content, password = PASSWORD) => {
  device.updateState({pickedFile: {name: 'picked.apobell', content}});
  const {envelope} = await pickBackup(services);
  return restoreBackup(services, await decryptBackup(services, envelope, password));
};

export const readPhoneState = async ({services: {database, fileStorage}}) => {
  const photos = {};
  for (const {name, path} of await fileStorage.listFiles(fileStorage.photoDirectory)) {
    photos[name] = Buffer.from(await fileStorage.readFile(path)).toString('hex');
  }
  return {
    schema: await database.selectRows('SELECT sql FROM sqlite_master ORDER BY name'),
    tables: await readAllTables(database),
    photos,
    temporaryFiles: await fileStorage.listFiles(fileStorage.temporaryDirectory),
  };
};
