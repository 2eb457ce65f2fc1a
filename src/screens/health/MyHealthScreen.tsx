import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {TabScreenProps} from '../../features/navigation/routes';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {ProfileSwitcher} from '../../widgets/profiles/ProfileSwitcher';

export const MyHealthScreen = ({navigation}: TabScreenProps<'MyHealth'>): ReactElement => {
  const {t} = useTranslation(['health', 'common']);
  return (
    <ScrollScreen title={t('common:tabs.HealthTab')} isTabRoot headerActions={<ProfileSwitcher />}>
      <RowGroup>
        <ActionRow title={t('today')} onPress={() => navigation.navigate('Today')} />
        <ActionRow title={t('medication')} onPress={() => navigation.navigate('MedicationList')} />
        <ActionRow title={t('vaccinations')} onPress={() => navigation.navigate('Vaccinations')} />
        <ActionRow title={t('diaries')} onPress={() => navigation.navigate('Diaries')} />
      </RowGroup>
    </ScrollScreen>
  );
};
