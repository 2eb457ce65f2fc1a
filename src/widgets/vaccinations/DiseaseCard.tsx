import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DiseaseGroup} from '../../features/vaccinations/diseases';
import {formatDate} from '../../shared/datetime/dateFormat';
import {joinTexts} from '../../shared/text/joinTexts';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Icon} from '../../shared/ui/Icon';
import {Card} from '../../shared/ui/layout/Card';
import {WrapRow} from '../../shared/ui/layout/WrapRow';

type DiseaseCardProps = {group: DiseaseGroup; onSelect: (vaccinationId: string) => void};

/** One disease with a line for each dose, like a page of the vaccination booklet. */
export const DiseaseCard = ({group, onSelect}: DiseaseCardProps): ReactElement => {
  const {t, i18n} = useTranslation('vaccinations');
  const diseaseName = t(`diseases.${group.code}`);
  return (
    <Card style={styles.card}>
      <WrapRow style={styles.heading}>
        <AppText role="heading" variant="rowTitle">
          {diseaseName}
        </AppText>
        <AppText variant="metadata" color="textSecondary">
          {t('history.entryCount', {count: group.vaccinations.length})}
        </AppText>
      </WrapRow>
      {group.vaccinations.map(({id, date, vaccineName, doseNumber}) => {
        const doseText = doseNumber === null ? null : t('history.dose', {doseNumber});
        const dateText = formatDate(date, 'medium', i18n.language);
        return (
          <Touchable
            key={id}
            aria-label={joinTexts([diseaseName, dateText, vaccineName, doseText], ', ')}
            style={styles.dose}
            onPress={() => onSelect(id)}>
            <WrapRow style={styles.doseContent}>
              <Badge text={formatDate(date, 'numeric', i18n.language)} />
              <View style={styles.vaccine}>
                <AppText>{vaccineName || t('history.noProduct')}</AppText>
                {doseText !== null && (
                  <AppText variant="metadata" color="textSecondary">
                    {doseText}
                  </AppText>
                )}
              </View>
            </WrapRow>
            <Icon icon={ChevronRight} color="iconDecorative" />
          </Touchable>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: SPACING.gutter},
  heading: {justifyContent: 'space-between', paddingBottom: SPACING.tight},
  dose: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.chip,
    paddingVertical: SPACING.chip,
  },
  doseContent: {flex: 1, columnGap: SPACING.gutter},
  vaccine: {flexGrow: 1, flexBasis: 120},
});
