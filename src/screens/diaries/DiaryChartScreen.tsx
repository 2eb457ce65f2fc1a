import FileInput from 'lucide-react-native/icons/file-input';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {isMeasurementType} from '../../features/diaries/diaryDefinitions';
import type {DiaryEntryParams} from '../../features/diaries/diaryRouteParams';
import type {TabScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {Button} from '../../shared/ui/buttons/Button';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {Screen} from '../../shared/ui/layout/Screen';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {DiaryContent} from '../../widgets/diaries/DiaryContent';
import {OngoingAttackBanners} from '../../widgets/diaries/OngoingAttackBanners';
import {SavedImportBanner} from '../../widgets/diaryImport/SavedImportBanner';
import {ProfileSwitcher} from '../../widgets/profiles/ProfileSwitcher';

export const DiaryChartScreen = ({
  navigation,
  route,
}: TabScreenProps<'DiaryChart'>): ReactElement => {
  const {type} = route.params;
  const {t} = useTranslation('diaries');
  const profileId = useActiveProfile().id;
  const savedImport =
    route.params.savedImport?.profileId === profileId ? route.params.savedImport : undefined;
  const isMeasurement = isMeasurementType(type);
  const openEntry = (params: DiaryEntryParams): void => navigation.navigate('DiaryEntry', params);

  return (
    <Screen title={t(`types.${type}`)} headerActions={<ProfileSwitcher />}>
      <DiaryContent
        // The key keeps one profile's readings from showing while another's are loading.
        key={`${profileId}:${type}:${savedImport?.id}`}
        diary={{profileId, type}}
        initialDates={savedImport?.dates}
        onOpenEntry={openEntry}
        onEditTarget={isMeasurement ? () => navigation.navigate('DiaryTarget', {type}) : undefined}
        banners={
          <>
            {savedImport && (
              <SavedImportBanner
                profileId={profileId}
                importId={savedImport.id}
                onUndone={() => navigation.setParams({savedImport: undefined})}
              />
            )}
            {type === 'migraine' && (
              <OngoingAttackBanners profileId={profileId} onOpenEntry={openEntry} />
            )}
          </>
        }
        actions={
          <Gutter>
            <WrapRow>
              <Button
                variant="tinted"
                icon={FileText}
                title={t('report')}
                style={styles.action}
                onPress={() => navigation.navigate('Report')}
              />
              {isMeasurement && (
                <Button
                  variant="tinted"
                  icon={FileInput}
                  title={t('import')}
                  style={styles.action}
                  onPress={() => navigation.navigate('DiaryImport', {type})}
                />
              )}
            </WrapRow>
          </Gutter>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  action: {flexGrow: 1, minWidth: '48%'},
});
