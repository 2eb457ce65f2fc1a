import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useDiscardGuard} from '../../features/core/forms/useDiscardGuard';
import {useDeleteProfile} from '../../features/dataDeletion/useDeleteProfile';
import type {RootScreenProps} from '../../features/navigation/routes';
import type {Profile} from '../../features/profiles/profileRepository';
import {useProfileForm} from '../../features/profiles/useProfileForm';
import {useProfiles} from '../../features/profiles/useProfiles';
import {useSaveProfile} from '../../features/profiles/useSaveProfile';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {Button} from '../../shared/ui/buttons/Button';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Card} from '../../shared/ui/layout/Card';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {ProfileAvatar} from '../../widgets/profiles/ProfileAvatar';
import {ProfileColorPicker} from '../../widgets/profiles/ProfileColorPicker';

export const ProfileEditScreen = ({route}: RootScreenProps<'ProfileEdit'>): ReactElement => {
  const {t} = useTranslation(['profiles', 'common']);
  const {today} = useCurrentTime();
  const requestConfirmation = useConfirmation();
  const profile = useProfiles().find(({id}) => id === route.params.profileId);
  const {control, formState, handleSubmit} = useProfileForm(profile);
  const [name, color] = useWatch({control, name: ['name', 'color']});
  const saving = useSaveProfile(profile);
  const deletion = useDeleteProfile();
  const {closeForm} = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(details => saving.mutate(details, {onSuccess: closeForm}));

  const confirmDeletion = async (target: Profile): Promise<void> => {
    if (
      await requestConfirmation({
        title: t('delete.title', {name: target.name}),
        message: t('delete.message'),
        confirmTitle: t('common:delete'),
      })
    ) {
      // The form closes first: deleting the last profile removes the screens behind it.
      closeForm();
      deletion.mutate(target.id);
    }
  };

  return (
    <ScrollScreen
      title={t(route.params.profileId ? 'editTitle' : 'newTitle')}
      footer={<Button title={t('common:save')} isBusy={saving.isBusy} onPress={submitForm} />}>
      <Card>
        <View style={styles.avatar}>
          <ProfileAvatar profile={{name, color}} size={80} />
        </View>
        <FormTextField
          control={control}
          name="name"
          label={t('name')}
          placeholder={t('namePlaceholder')}
          autoCapitalize="words"
        />
        <Controller
          control={control}
          name="birthDate"
          render={({field, fieldState}) => (
            <DateTimeField
              mode="date"
              label={t('birthDate')}
              hint={t('birthDateHint')}
              error={fieldState.error?.message}
              value={field.value}
              maximumDate={today}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
      </Card>
      <SectionHeading title={t('color')} />
      <Card>
        <Controller
          control={control}
          name="color"
          render={({field}) => <ProfileColorPicker value={field.value} onChange={field.onChange} />}
        />
      </Card>
      {profile && (
        <Button
          title={t('delete.action')}
          icon={Trash}
          variant="dangerLink"
          onPress={() => confirmDeletion(profile)}
        />
      )}
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  avatar: {alignItems: 'center'},
});
