import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {readClock} from '../../shared/datetime/useCurrentTime';
import {useServices} from '../core/services/ServicesContext';
import type {Diary, GlucoseContext, MeasurementType} from '../diaries/diaryEntry';
import {formatFileError, type ImportFile, pickImportFile} from './importFile';
import {createImportPreview, type ImportPreview} from './importPreview';

/** Without `file`, the user picks one. */
type PreviewRequest = {file?: ImportFile; defaultContext: GlucoseContext | null};

type ImportPreviewState = {
  preview: ImportPreview | null;
  errorMessage: string | null;
  isLoading: boolean;
  chooseFile: () => void;
  chooseDefaultContext: (context: GlucoseContext) => void;
};

export const useImportPreview = ({profileId, type}: Diary<MeasurementType>): ImportPreviewState => {
  const {t, i18n} = useTranslation('reports');
  const services = useServices();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const {mutate, error, isPending} = useMutation({
    mutationFn: async ({file, defaultContext}: PreviewRequest) => {
      const importFile = file ?? (await pickImportFile(services, type));
      if (importFile) {
        const options = {type, defaultContext, i18n, clockReading: readClock(services.clock)};
        setPreview(await createImportPreview(services.database, profileId, importFile, options));
      }
    },
    onError: () => setPreview(null),
  });
  return {
    preview,
    errorMessage: error && formatFileError(error, t),
    isLoading: isPending,
    chooseFile: () => mutate({defaultContext: null}),
    chooseDefaultContext: defaultContext => mutate({file: preview?.file, defaultContext}),
  };
};
