import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/layout/Card';
import {EmergencyNumbers} from './EmergencyNumbers';
import {PharmacySources} from './PharmacySources';

export const PharmaciesFooter = (): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const {colors} = useTheme();
  return (
    <View style={styles.footer}>
      <Card style={[styles.card, {backgroundColor: colors.background}]}>
        <AppText role="heading" color="textSecondary" style={styles.title}>
          {t('emergency.title')}
        </AppText>
        <EmergencyNumbers />
      </Card>
      <PharmacySources />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {gap: SPACING.card, paddingVertical: SPACING.card},
  card: {gap: SPACING.tight, marginHorizontal: SPACING.gutter, padding: SPACING.gutter},
  title: {paddingHorizontal: SPACING.chip, paddingTop: SPACING.tight},
});
