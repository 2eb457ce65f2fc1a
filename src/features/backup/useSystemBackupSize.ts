import type {UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../core/services/ServicesContext';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import type {SystemBackupSize} from './systemBackupSize';
import {measureSystemBackup} from './systemBackupSize';

export const useSystemBackupSize = (): UseQueryResult<SystemBackupSize> => {
  const services = useServices();
  return usePersonalQuery(['systemBackupSize'], () => measureSystemBackup(services));
};
