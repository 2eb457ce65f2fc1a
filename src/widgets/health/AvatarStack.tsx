import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {DueDose} from '../../features/medications/intakes/dueDoses';
import {RADIUS} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {MedicationAvatar} from '../medications/MedicationAvatar';

type AvatarStackProps = {doses: DueDose[]};

/** The avatars of the first and the last dose, in the space of one. */
export const AvatarStack = ({doses}: AvatarStackProps): ReactElement => {
  const {colors} = useTheme();
  const discStyle = [styles.disc, {backgroundColor: colors.surface}];
  return (
    <View style={styles.stack}>
      <View style={discStyle}>
        <MedicationAvatar medication={doses[0].medication} size={doses.length > 1 ? 26 : 36} />
      </View>
      {doses.length > 1 && (
        <View style={[discStyle, styles.front]}>
          <MedicationAvatar medication={doses[doses.length - 1].medication} size={26} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: {width: 40, height: 40},
  disc: {position: 'absolute', padding: 2, borderRadius: RADIUS.full, overflow: 'hidden'},
  front: {right: -3, bottom: -3},
});
