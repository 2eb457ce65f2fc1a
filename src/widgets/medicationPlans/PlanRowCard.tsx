import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {listReplacedTexts} from '../../features/medicationPlans/planWording';
import type {RowReview} from '../../features/medicationPlans/rowReview';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/buttons/Button';
import {Icon} from '../../shared/ui/Icon';
import {Card} from '../../shared/ui/layout/Card';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {ChangeBadge} from './ChangeBadge';
import {PlanWording} from './PlanWording';
import {RowSchedule} from './RowSchedule';

type PlanRowCardProps = {
  review: RowReview;
  rowNumber: number;
  isLoadingNames: boolean;
  onEdit: () => void;
};

export const PlanRowCard = ({
  review,
  rowNumber,
  isLoadingNames,
  onEdit,
}: PlanRowCardProps): ReactElement => {
  const {t} = useTranslation('medicationPlans');
  const {row, medication, change, stored} = review;
  const notices = review.notices.filter(notice => notice !== 'unnamed' || !isLoadingNames);
  const replacedTexts =
    stored?.source && change === 'changed' ? listReplacedTexts(row, stored.source.row) : [];
  return (
    <Card>
      <WrapRow style={styles.heading}>
        <AppText role="heading" variant="rowTitle">
          {medication.name}
        </AppText>
        <ChangeBadge change={change} />
      </WrapRow>
      <PlanWording row={row} />
      {replacedTexts.length > 0 && (
        <AppText variant="metadata" color="textSecondary">
          {t('row.earlierWording', {text: replacedTexts.join(' · ')})}
        </AppText>
      )}
      <RowSchedule review={review} rowNumber={rowNumber} onPress={onEdit} />
      {notices.map(notice =>
        notice === 'unnamed' ? (
          <Button
            key={notice}
            variant="tinted"
            title={t('notices.unnamed')}
            label={t('row.nameLabel', {number: rowNumber})}
            onPress={onEdit}
          />
        ) : (
          <View key={notice} style={styles.notice}>
            <Icon icon={TriangleAlert} color="warning" size={18} />
            <AppText variant="chip" color="warning">
              {t(`notices.${notice}`)}
            </AppText>
          </View>
        ),
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {justifyContent: 'space-between'},
  notice: {flexDirection: 'row', gap: SPACING.chip},
});
