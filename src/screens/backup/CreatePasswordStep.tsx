import {useMutation} from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {createBackup} from '../../features/backup/backupCreation';
import {MAX_BACKUP_MEGABYTES} from '../../features/backup/backupEnvelope';
import {getBackupErrorCode} from '../../features/backup/backupError';
import {listProfileSummaries} from '../../features/backup/backupSummary';
import {MIN_PASSWORD_LENGTH, useNewPasswordForm} from '../../features/backup/useNewPasswordForm';
import {useDiscardGuard} from '../../features/forms/useDiscardGuard';
import {useServices} from '../../features/services/ServicesContext';
import type {SharedFile} from '../../features/sharing/sharedFiles';
import {usePersonalQuery} from '../../features/storage/usePersonalQuery';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Card} from '../../shared/ui/layout/Card';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {BackupProfileList} from '../../widgets/backup/BackupProfileList';
import {PASSWORD_INPUT_PROPS} from '../../widgets/backup/passwordInputProps';

type CreatePasswordStepProps = {onCreate: (file: SharedFile) => void};

export const CreatePasswordStep = ({onCreate}: CreatePasswordStepProps): ReactElement => {
  const {t} = useTranslation('backup');
  const services = useServices();
  const showToast = useShowToast();
  const summaryQuery = usePersonalQuery(['backupSummary'], listProfileSummaries);
  const {control, formState, handleSubmit} = useNewPasswordForm();
  useDiscardGuard(formState.isDirty);
  const creation = useMutation({
    mutationFn: (password: string) => createBackup(services, password),
    onSuccess: file => onCreate(file),
    onError: error =>
      showToast(
        getBackupErrorCode(error) === 'tooLarge'
          ? t('create.tooLarge', {maxMegabytes: MAX_BACKUP_MEGABYTES})
          : t('create.failed'),
        'danger',
      ),
  });
  const submitForm = handleSubmit(({password}) => creation.mutate(password));

  return (
    <ScrollScreen
      title={t('create.title')}
      footer={
        <Button title={t('create.submit')} isBusy={creation.isPending} onPress={submitForm} />
      }>
      <Gutter>
        <Banner icon={KeyRound} title={t('create.noticeTitle')} message={t('create.notice')} />
      </Gutter>
      <Card>
        <FormTextField
          {...PASSWORD_INPUT_PROPS}
          control={control}
          name="password"
          label={t('password')}
          hint={t('create.passwordHint', {minLength: MIN_PASSWORD_LENGTH})}
          readOnly={creation.isPending}
        />
        <FormTextField
          {...PASSWORD_INPUT_PROPS}
          control={control}
          name="confirmation"
          label={t('create.confirmation')}
          readOnly={creation.isPending}
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <SectionHeading title={t('contents.title')} />
      <QueryContent query={summaryQuery}>
        {profiles => <BackupProfileList profiles={profiles} />}
      </QueryContent>
      <Footnote text={t('create.footnote')} />
    </ScrollScreen>
  );
};
