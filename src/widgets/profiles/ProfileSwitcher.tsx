import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useSaveSetting} from '../../features/core/settings/useSetting';
import {ACTIVE_PROFILE_SETTING} from '../../features/profiles/activeProfileSetting';
import {useActiveProfile, useProfiles} from '../../features/profiles/useProfiles';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {NARROW_WIDTH, REGULAR_WIDTH} from '../../shared/theme/useScaledWidth';
import {AppText} from '../../shared/ui/AppText';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Icon} from '../../shared/ui/Icon';
import {Decoration} from '../../shared/ui/layout/Decoration';
import {ProfileAvatar} from './ProfileAvatar';
import {ProfileSheet} from './ProfileSheet';

type ProfileSwitcherProps = {sheetFooter?: ReactNode};

/** Names the active profile in a header, so that it is always clear whose records are shown. */
export const ProfileSwitcher = ({sheetFooter}: ProfileSwitcherProps): ReactElement => {
  const {t} = useTranslation('common');
  const {colors} = useTheme();
  const profiles = useProfiles();
  const activeProfile = useActiveProfile();
  const saveActiveProfileId = useSaveSetting(ACTIVE_PROFILE_SETTING);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={t('profileSwitcher.label', {name: activeProfile.name})}
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}>
        <View style={[styles.pill, {backgroundColor: colors.surface}]}>
          <Decoration minScaledWidth={REGULAR_WIDTH}>
            <ProfileAvatar profile={activeProfile} size={32} />
          </Decoration>
          <AppText
            variant="button"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={styles.name}>
            {activeProfile.name}
          </AppText>
          <Decoration minScaledWidth={NARROW_WIDTH}>
            <Icon icon={ChevronDown} size={16} strokeWidth={2} />
          </Decoration>
        </View>
      </Touchable>
      <ProfileSheet
        title={t('profileSwitcher.title')}
        profiles={profiles}
        selectedProfileId={activeProfile.id}
        isOpen={isSheetOpen}
        onSelect={saveActiveProfileId}
        onClose={() => setIsSheetOpen(false)}>
        {sheetFooter}
      </ProfileSheet>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'flex-end', minWidth: 88},
  target: {justifyContent: 'center', maxWidth: '100%'},
  name: {marginLeft: 6, marginRight: SPACING.tight},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.tight,
    paddingRight: 10,
    borderRadius: RADIUS.control,
  },
});
