import {useFormMutation} from '../core/forms/useFormMutation';
import type {Submission} from '../core/forms/useSubmitGuard';
import type {ImportPreview} from './importPreview';
import {saveImport} from './importPreview';

export const useSaveImport = (): Submission<ImportPreview, number> =>
  useFormMutation(({database}, preview) => saveImport(database, preview));
