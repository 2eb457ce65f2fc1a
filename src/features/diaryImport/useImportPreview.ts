import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {readClock} from '../../shared/datetime/useCurrentTime';
import {useServices} from '../core/services/ServicesContext';
import type {Diary, MeasurementType} from '../diaries/diaryEntry';
import {formatFileError, pickImportFile} from './importFile';
import {
  createImportPreview,
  createImportRequest,
  type ImportPreview,
  type ImportRequest,
} from './importPreview';

type ImportPreviewState = {
  /** While `isLoading`, its `request` is already the new one and its rows are not. */
  preview: ImportPreview | null;
  /** Counts the chosen files. */
  fileNumber: number;
  errorMessage: string | null;
  isLoading: boolean;
  chooseFile: () => void;
  changeRequest: (request: ImportRequest) => void;
};

export const useImportPreview = (diary: Diary<MeasurementType>): ImportPreviewState => {
  const {t, i18n} = useTranslation('diaryImport');
  const services = useServices();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [fileNumber, setFileNumber] = useState(0);
  const {mutate, error, isPending} = useMutation({
    // Without `request`, the user picks a file.
    mutationFn: async (request: ImportRequest | null) => {
      const file = request?.file ?? (await pickImportFile(services, diary.type));
      const options = {i18n, clockReading: readClock(services.clock)};
      return (
        file &&
        createImportPreview(services.database, request ?? createImportRequest(diary, file), options)
      );
    },
    onError: () => setPreview(null),
    gcTime: 0,
  });
  return {
    preview,
    fileNumber,
    errorMessage: error && formatFileError(error, t),
    isLoading: isPending,
    chooseFile: () =>
      mutate(null, {
        onSuccess: result => {
          if (result) {
            setPreview(result);
            setFileNumber(fileNumber + 1);
          }
        },
      }),
    changeRequest: request => {
      setPreview(preview && {...preview, request});
      mutate(request, {onSuccess: result => setPreview(result)});
    },
  };
};
