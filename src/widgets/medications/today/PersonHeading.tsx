import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Profile} from '../../../features/profiles/profileRepository';
import {SPACING} from '../../../shared/theme/metrics';
import {AppText} from '../../../shared/ui/AppText';
import {Decoration} from '../../../shared/ui/layout/Decoration';
import {ProfileAvatar} from '../../profiles/ProfileAvatar';

type PersonHeadingProps = {profile: Profile; subtitle?: string};

export const PersonHeading = ({profile, subtitle}: PersonHeadingProps): ReactElement => (
  <View accessible role="heading" style={styles.heading}>
    <Decoration>
      <ProfileAvatar profile={profile} size={32} />
    </Decoration>
    <View style={styles.texts}>
      <AppText variant="rowTitle">{profile.name}</AppText>
      {Boolean(subtitle) && (
        <AppText variant="metadata" color="textSecondary">
          {subtitle}
        </AppText>
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACING.gutter},
  texts: {flexShrink: 1},
});
