import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {TabScreenProps} from '../../features/navigation/routes';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';

export const MoreScreen = ({navigation}: TabScreenProps<'More'>): ReactElement => {
  const {t} = useTranslation(['profiles', 'common', 'reminders']);
  return (
    <ScrollScreen title={t('common:tabs.MoreTab')} isTabRoot>
      <RowGroup>
        <ActionRow
          icon={Users}
          title={t('title')}
          onPress={() => navigation.navigate('Profiles')}
        />
        <ActionRow
          title={t('reminders:settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowGroup>
    </ScrollScreen>
  );
};
