import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Medication} from '../../features/medications/medication';
import {useProfiles} from '../../features/profiles/useProfiles';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Decoration} from '../../shared/ui/layout/Decoration';
import {MedicationAvatar} from './MedicationAvatar';

type MedicationHeadingProps = {medication: Medication};

/** Names the medication and the person who takes it. */
export const MedicationHeading = ({medication}: MedicationHeadingProps): ReactElement => {
  const {t} = useTranslation('profiles');
  const owner = useProfiles().find(({id}) => id === medication.profileId);
  return (
    <View style={styles.row}>
      <Decoration>
        <MedicationAvatar medication={medication} size={56} />
      </Decoration>
      <View style={styles.texts}>
        <AppText role="heading" variant="navigationTitle">
          {medication.name}
        </AppText>
        <AppText color="textSecondary">{t('owner.title', {name: owner?.name})}</AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter},
  texts: {flex: 1, gap: 2},
});
