import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {getBackupErrorCode} from '../../features/backup/backupError';
import {useDecryptBackup} from '../../features/backup/backupHooks';
import {type DecryptedBackup, type EncryptedBackup} from '../../features/backup/backupRestore';
import {Button} from '../../shared/ui/buttons/Button';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Card} from '../../shared/ui/layout/Card';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {BackupFileCard} from './BackupFileCard';
import {PASSWORD_INPUT_PROPS} from './passwordInputProps';
import {RestoreErrorBanner} from './RestoreErrorBanner';

type RestorePasswordStepProps = {
  file: EncryptedBackup;
  onDecrypt: (backup: DecryptedBackup) => void;
  onChangeFile: () => void;
};

export const RestorePasswordStep = ({
  file,
  onDecrypt,
  onChangeFile,
}: RestorePasswordStepProps): ReactElement => {
  const {t} = useTranslation('backup');
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(z.object({password: z.string().min(1, t('restore.passwordMissing'))})),
    defaultValues: {password: ''},
  });
  const decryption = useDecryptBackup(file);
  const submitForm = handleSubmit(({password}) =>
    decryption.mutate(password, {
      onSuccess: backup => onDecrypt(backup),
      onError: error => {
        if (getBackupErrorCode(error) === 'wrongPassword') {
          setError('password', {message: t('restore.wrongPassword')});
        }
      },
    }),
  );

  return (
    <ScrollScreen
      title={t('restore.title')}
      footer={<Button title={t('restore.open')} isBusy={decryption.isBusy} onPress={submitForm} />}>
      <RestoreErrorBanner error={decryption.error} />
      <BackupFileCard name={file.name} byteCount={file.byteCount} />
      <Card>
        <FormTextField
          {...PASSWORD_INPUT_PROPS}
          control={control}
          name="password"
          label={t('password')}
          hint={t('restore.passwordHint')}
          autoFocus
          readOnly={decryption.isBusy}
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <Button
        title={t('restore.changeFile')}
        variant="link"
        isDisabled={decryption.isBusy}
        onPress={onChangeFile}
      />
    </ScrollScreen>
  );
};
