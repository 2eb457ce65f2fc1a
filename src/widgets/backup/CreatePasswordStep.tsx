import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCreateBackup, useProfileSummaries} from '../../features/backup/backupHooks';
import {MIN_PASSWORD_LENGTH, useNewPasswordForm} from '../../features/backup/useNewPasswordForm';
import {useDiscardGuard} from '../../features/core/forms/useDiscardGuard';
import type {SharedFile} from '../../features/sharing/sharedFiles';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Card} from '../../shared/ui/layout/Card';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {BackupProfileList} from './BackupProfileList';
import {PASSWORD_INPUT_PROPS} from './passwordInputProps';

type CreatePasswordStepProps = {onCreate: (file: SharedFile) => void};

export const CreatePasswordStep = ({onCreate}: CreatePasswordStepProps): ReactElement => {
  const {t} = useTranslation('backup');
  const summaryQuery = useProfileSummaries();
  const {control, formState, handleSubmit} = useNewPasswordForm();
  useDiscardGuard(formState.isDirty);
  const creation = useCreateBackup();
  const submitForm = handleSubmit(({password}) =>
    creation.mutate(password, {onSuccess: file => onCreate(file)}),
  );

  return (
    <ScrollScreen
      title={t('create.title')}
      footer={<Button title={t('create.submit')} isBusy={creation.isBusy} onPress={submitForm} />}>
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
          readOnly={creation.isBusy}
        />
        <FormTextField
          {...PASSWORD_INPUT_PROPS}
          control={control}
          name="confirmation"
          label={t('create.confirmation')}
          readOnly={creation.isBusy}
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
