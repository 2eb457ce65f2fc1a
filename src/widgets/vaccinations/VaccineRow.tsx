import type {Vaccine} from '@apobell/contract/vaccines';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatDiseaseNames} from '../../features/vaccinations/diseases';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Decoration} from '../../shared/ui/layout/Decoration';
import {VaccineAvatar} from './VaccineAvatar';

type VaccineRowProps = {vaccine: Vaccine; onPress: () => void; onOpenInfo?: () => void};

export const VaccineRow = ({vaccine, onPress, onOpenInfo}: VaccineRowProps): ReactElement => {
  const {t} = useTranslation('vaccinations');
  const diseaseNames = formatDiseaseNames(vaccine.diseaseCodes, t);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${vaccine.name}, ${diseaseNames}`}
        style={styles.vaccine}
        onPress={onPress}>
        <Decoration>
          <VaccineAvatar name={vaccine.name} />
        </Decoration>
        <View style={styles.texts}>
          <AppText variant="rowTitle">{vaccine.name}</AppText>
          <AppText variant="metadata" color="textSecondary">
            {diseaseNames}
          </AppText>
        </View>
      </Touchable>
      {onOpenInfo && (
        <IconButton
          icon={Info}
          color="accent"
          label={t('list.infoLabel', {name: vaccine.name})}
          onPress={onOpenInfo}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.gutter},
  vaccine: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.gutter,
  },
  texts: {flex: 1, gap: 2},
});
