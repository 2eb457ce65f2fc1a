import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {HiddenCounts} from '../../features/pharmacies/pharmacyList';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/buttons/Button';
import {Gutter} from '../../shared/ui/layout/Gutter';

type HiddenPharmaciesProps = {counts: HiddenCounts; onShowAll: () => void};

export const HiddenPharmacies = ({
  counts,
  onShowAll,
}: HiddenPharmaciesProps): ReactElement | null => {
  const {t} = useTranslation('pharmacies');
  const countTexts = (['closed', 'unknown'] as const)
    .filter(kind => counts[kind] > 0)
    .map(kind => t(`hidden.${kind}`, {count: counts[kind]}));
  if (countTexts.length === 0) {
    return null;
  }
  return (
    <Gutter style={styles.summary}>
      <AppText color="textSecondary" isCentered>
        {t('hidden.summary', {counts: countTexts.join(', ')})}
      </AppText>
      <Button title={t('hidden.show')} variant="tinted" onPress={onShowAll} />
    </Gutter>
  );
};

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: SPACING.chip, paddingVertical: SPACING.gutter},
});
