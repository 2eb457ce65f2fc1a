import FileInput from 'lucide-react-native/icons/file-input';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {TabScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {SPACING} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/buttons/Button';
import {Screen} from '../../shared/ui/layout/Screen';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {DiaryContent} from '../../widgets/diaries/DiaryContent';
import {ProfileSwitcher} from '../../widgets/profiles/ProfileSwitcher';

export const DiaryChartScreen = ({
  navigation,
  route,
}: TabScreenProps<'DiaryChart'>): ReactElement => {
  const {type} = route.params;
  const {t} = useTranslation('diaries');
  const profile = useActiveProfile();
  const isImportable = type !== 'migraine' && type !== 'menstrual';

  return (
    <Screen title={t(`types.${type}`)} headerActions={<ProfileSwitcher />}>
      <DiaryContent
        // The key keeps one profile's readings from showing while another's are loading.
        key={`${profile.id}:${type}`}
        diary={{profileId: profile.id, type}}
        onOpenEntry={entryId => navigation.navigate('DiaryEntry', {type, entryId})}
        actions={
          <WrapRow style={styles.actions}>
            <Button
              variant="tinted"
              icon={FileText}
              title={t('report')}
              style={styles.action}
              onPress={() => navigation.navigate('Report')}
            />
            {isImportable && (
              <Button
                variant="tinted"
                icon={FileInput}
                title={t('import')}
                style={styles.action}
                onPress={() => navigation.navigate('DiaryImport', {type})}
              />
            )}
          </WrapRow>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  actions: {paddingHorizontal: SPACING.gutter},
  action: {flexGrow: 1, minWidth: '48%'},
});
