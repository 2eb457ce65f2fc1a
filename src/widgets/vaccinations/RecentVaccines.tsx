import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {formatVaccineName} from '../../features/vaccinations/diseases';
import {useRecentVaccines} from '../../features/vaccinations/useVaccinationRecords';
import type {VaccineChoice} from '../../features/vaccinations/vaccination';
import {getVaccineKey} from '../../features/vaccinations/vaccinePick';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Chip} from '../../shared/ui/buttons/Chip';
import {WrapRow} from '../../shared/ui/layout/WrapRow';

type RecentVaccinesProps = {profileId: string; onPick: (choice: VaccineChoice) => void};

export const RecentVaccines = ({profileId, onPick}: RecentVaccinesProps): ReactElement | null => {
  const {t} = useTranslation('vaccinations');
  const choices = useRecentVaccines(profileId);
  if (choices.length === 0) {
    return null;
  }
  return (
    <>
      <AppText color="textSecondary" style={styles.label}>
        {t('edit.recentVaccines')}
      </AppText>
      <WrapRow>
        {choices.map(choice => (
          <Chip
            key={getVaccineKey(choice)}
            variant="neutral"
            aria-label={formatVaccineName(choice, t)}
            title={formatVaccineName(choice, t)}
            onPress={() => onPick(choice)}
          />
        ))}
      </WrapRow>
    </>
  );
};

const styles = StyleSheet.create({
  label: {paddingTop: SPACING.chip, paddingHorizontal: SPACING.card},
});
