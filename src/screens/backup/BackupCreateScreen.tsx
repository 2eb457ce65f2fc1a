import {type ReactElement, useState} from 'react';

import type {BackupFile} from '../../features/backup/backupCreation';
import {CreateDeliveryStep} from './CreateDeliveryStep';
import {CreatePasswordStep} from './CreatePasswordStep';

export const BackupCreateScreen = (): ReactElement => {
  const [file, setFile] = useState<BackupFile | null>(null);
  return file ? <CreateDeliveryStep file={file} /> : <CreatePasswordStep onCreate={setFile} />;
};
