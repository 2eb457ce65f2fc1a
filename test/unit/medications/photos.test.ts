import {deleteProfile} from '../../../src/features/dataDeletion/profileDeletion';
import {deleteMedicationWithPhoto} from '../../../src/features/medications/form/medicationEditing';
import {logAsNeededDose} from '../../../src/features/medications/intakes/asNeededIntakes';
import {pickMedicationPhoto} from '../../../src/features/medications/medicationPhotos';
import {markDose} from '../../support/medicationBuilders';
import {readAllTables} from '../../support/sqlFaults';
import {createMedicationFixture, saveDraft} from './medicationFixture';

describe('a photo', () => {
  const pickPhoto = async ({device, services}, content) => {
    device.updateState({pickedFile: {name: 'pack.jpg', content}});
    return pickMedicationPhoto(services, 'library');
  };

  const savePhoto = async (fixture, byte) => {
    const {file} = await pickPhoto(fixture, Uint8Array.of(byte));
    await saveDraft(fixture.services, {pickedPhoto: file});
  };

  const listImages = ({device}) =>
    Object.entries(device.getState().files).filter(([path]) => path.endsWith('.jpg'));

  it('replaces the earlier one in the photo directory and is stored by file name', async () => {
    const fixture = await createMedicationFixture();
    await savePhoto(fixture, 1);

    await savePhoto(fixture, 2);

    const {photoUri} = await fixture.readMedication();
    expect(listImages(fixture)).toEqual([[`/documents/photos/${photoUri}`, Uint8Array.of(2)]]);
  });

  it('stays available for a retry when the save fails', async () => {
    const fixture = await createMedicationFixture();
    fixture.sqlFaults.failWriteAfter();

    await expect(savePhoto(fixture, 1)).rejects.toThrow('disk is full');

    expect(listImages(fixture)).toEqual([['/systemCaches/pack.jpg', Uint8Array.of(1)]]);
  });

  it('is refused when the picker did not downscale it', async () => {
    const fixture = await createMedicationFixture();

    expect(await pickPhoto(fixture, new Uint8Array(3_000_001))).toEqual({kind: 'tooLarge'});
    expect(listImages(fixture)).toEqual([]);
  });

  describe.each([
    ['medication', services => deleteMedicationWithPhoto(services, 'ramipril')],
    ['profile', services => deleteProfile(services, 'anna')],
  ])('whose %s is deleted', (_name, deleteRecord) => {
    let fixture;

    beforeEach(async () => {
      fixture = await createMedicationFixture();
      await savePhoto(fixture, 1);
      await markDose(fixture.services);
      await fixture.runAction(logAsNeededDose, {medicationId: 'ramipril'});

      await deleteRecord(fixture.services);
    });

    it('is deleted too', () => {
      expect(listImages(fixture)).toEqual([]);
    });

    it('leaves no schedule or log of its medication', async () => {
      expect(JSON.stringify(await readAllTables(fixture.services.database))).not.toContain(
        'ramipril',
      );
    });
  });
});
