import {type ReactElement, useState} from 'react';

import type {DecryptedBackup, EncryptedBackup} from '../../features/backup/backupRestore';
import type {RootScreenProps} from '../../features/navigation/routes';
import {RestoreFileStep} from '../../widgets/backup/RestoreFileStep';
import {RestorePasswordStep} from '../../widgets/backup/RestorePasswordStep';
import {RestoreReviewStep} from '../../widgets/backup/RestoreReviewStep';

type RestoreStep =
  | {kind: 'file'}
  | {kind: 'password'; file: EncryptedBackup}
  | {kind: 'review'; backup: DecryptedBackup};

export const BackupRestoreScreen = ({
  navigation,
  route,
}: RootScreenProps<'BackupRestore'>): ReactElement => {
  const [step, setStep] = useState<RestoreStep>({kind: 'file'});
  // A reset also closes the screens in other tabs, which may show a replaced record.
  const resetNavigation = (): void =>
    navigation.reset({routes: [{name: 'Tabs', params: {screen: 'HealthTab'}}]});

  switch (step.kind) {
    case 'file':
      return <RestoreFileStep onPick={file => setStep({kind: 'password', file})} />;
    case 'password':
      return (
        <RestorePasswordStep
          file={step.file}
          onDecrypt={backup => setStep({kind: 'review', backup})}
          onChangeFile={() => setStep({kind: 'file'})}
        />
      );
    case 'review':
      return (
        <RestoreReviewStep
          backup={step.backup}
          isDatabaseUnreadable={route.params?.isDatabaseUnreadable ?? false}
          onReplace={resetNavigation}
        />
      );
  }
};
