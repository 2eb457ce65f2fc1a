import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import CodeXml from 'lucide-react-native/icons/code-xml';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Library from 'lucide-react-native/icons/library';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {APP_LOCK_SETTING} from '../../features/appLock/appLockSetting';
import {LANGUAGE_SETTING, THEME_SETTING} from '../../features/core/settings/appearanceSettings';
import {useSaveSetting, useSetting} from '../../features/core/settings/useSetting';
import {useDataDeletion} from '../../features/dataDeletion/useDataDeletion';
import type {TabScreenProps} from '../../features/navigation/routes';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {Button} from '../../shared/ui/buttons/Button';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {ChoiceRow} from '../../widgets/settings/ChoiceRow';

const INFORMATION_ROWS = [
  {route: 'About', icon: Info, titleKey: 'legal:about.title'},
  {route: 'LegalNotice', icon: Scale, titleKey: 'legal:notice.title'},
  {route: 'Privacy', icon: ShieldCheck, titleKey: 'legal:privacy.title'},
  {route: 'Terms', icon: FileText, titleKey: 'legal:terms.title'},
  {route: 'DataSources', icon: Library, titleKey: 'legal:sources.title'},
  {route: 'Licences', icon: CodeXml, titleKey: 'legal:licences.title'},
] as const;

export const MoreScreen = ({navigation}: TabScreenProps<'More'>): ReactElement => {
  const {t} = useTranslation(['more', 'appLock', 'common', 'legal', 'profiles', 'reminders']);
  const isLockEnabled = useSetting(APP_LOCK_SETTING);
  const language = useSetting(LANGUAGE_SETTING);
  const saveLanguage = useSaveSetting(LANGUAGE_SETTING);
  const theme = useSetting(THEME_SETTING);
  const saveTheme = useSaveSetting(THEME_SETTING);
  const {requestDeletion, isDeleting} = useDataDeletion();
  const {publisher} = useDependencies();
  const informationRows = INFORMATION_ROWS.filter(
    ({route}) => route !== 'LegalNotice' || publisher,
  );

  return (
    <ScrollScreen title={t('common:tabs.MoreTab')} isTabRoot>
      <RowGroup>
        <ActionRow
          icon={Users}
          title={t('profiles:title')}
          onPress={() => navigation.navigate('Profiles')}
        />
        <ActionRow
          icon={Bell}
          title={t('reminders:settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowGroup>
      <SectionHeading title={t('sections.data')} />
      <RowGroup>
        <ActionRow
          icon={LockKeyhole}
          title={t('appLock:title')}
          subtitle={t(isLockEnabled ? 'isOn' : 'isOff')}
          onPress={() => navigation.navigate('AppLockSettings')}
        />
        <ActionRow
          icon={CloudUpload}
          title={t('backup.title')}
          onPress={() => navigation.navigate('BackupInformation')}
        />
      </RowGroup>
      <SectionHeading title={t('sections.appearance')} />
      <RowGroup>
        <ChoiceRow
          icon={Languages}
          title={t('language.title')}
          values={['system', 'de', 'en']}
          selectedValue={language}
          getValueTitle={value => t(`language.${value}`)}
          onSelect={saveLanguage}
        />
        <ChoiceRow
          icon={SunMoon}
          title={t('theme.title')}
          values={['system', 'light', 'dark']}
          selectedValue={theme}
          getValueTitle={value => t(`theme.${value}`)}
          onSelect={saveTheme}
        />
      </RowGroup>
      <SectionHeading title={t('sections.information')} />
      <RowGroup>
        {informationRows.map(({route, icon, titleKey}) => (
          <ActionRow
            key={route}
            icon={icon}
            title={t(titleKey)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
      <Button
        title={t('deletion.action')}
        icon={Trash}
        variant="dangerLink"
        isBusy={isDeleting}
        onPress={requestDeletion}
      />
    </ScrollScreen>
  );
};
