import {pickImportFile} from '../../src/features/diaryImport/importFile';
import {
  assignRoles,
  createImportPreview,
  createImportRequest,
} from '../../src/features/diaryImport/importPreview';
import {saveImport} from '../../src/features/diaryImport/importRepository';
import {createI18n} from '../../src/features/localisation/i18n';
import {readClock} from '../../src/shared/datetime/useCurrentTime';
import {ANNA} from './profileBuilders';
import {buildCsvFile} from './reportBuilders';

/** The options are the user's choices. `roles` applies to the first table. */
export const previewImport = async (
  {device, services},
  type,
  content,
  {profileId = ANNA.id, roles, includedTypes = {}, ...defaults} = {},
) => {
  device.updateState({pickedFile: buildCsvFile(content)});
  const initialRequest = createImportRequest(
    {profileId, type},
    await pickImportFile(services, type),
  );
  const request = roles ? assignRoles(initialRequest, 0, roles) : initialRequest;
  return createImportPreview(
    services.database,
    {...request, includedTypes, defaults: {...request.defaults, ...defaults}},
    {clockReading: readClock(services.clock), i18n: createI18n('en')},
  );
};

export const importFile = async (phone, ...parameters) =>
  saveImport(phone.services, await previewImport(phone, ...parameters));
