import {type ReactElement, useState} from 'react';

import type {SharedFile} from '../../features/sharing/sharedFiles';
import {CreateDeliveryStep} from '../../widgets/backup/CreateDeliveryStep';
import {CreatePasswordStep} from '../../widgets/backup/CreatePasswordStep';

export const BackupCreateScreen = (): ReactElement => {
  const [file, setFile] = useState<SharedFile | null>(null);
  return file ? <CreateDeliveryStep file={file} /> : <CreatePasswordStep onCreate={setFile} />;
};
