import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useDiscardGuard} from '../../features/core/forms/useDiscardGuard';
import type {RootScreenProps} from '../../features/navigation/routes';
import {useFillProgress} from '../../features/pillBox/useFillProgress';
import {useWeekPlan} from '../../features/pillBox/useWeekPlan';
import {SPACING} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/buttons/Button';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {FillCheck} from '../../widgets/pillBox/FillCheck';
import {FillStep} from '../../widgets/pillBox/FillStep';

export const PillBoxFillScreen = ({
  navigation,
  route,
}: RootScreenProps<'PillBoxFill'>): ReactElement => {
  const {t} = useTranslation(['pillBox', 'common']);
  const {profileId, startDate} = route.params;
  const query = useWeekPlan(profileId, startDate);
  const {filledRowIds, saveFilledRowIds} = useFillProgress(profileId, startDate);
  const rows = query.data?.boxRows ?? [];
  const row = rows.find(({id}) => !filledRowIds.includes(id));
  useDiscardGuard(row !== undefined && filledRowIds.length > 0, {
    title: t('fill.leave.title'),
    message: t('fill.leave.message', {name: row?.medication.name}),
    confirmTitle: t('fill.leave.confirm'),
    cancelTitle: t('fill.leave.cancel'),
  });

  const footer = (
    <View style={styles.footer}>
      {filledRowIds.length > 0 && (
        <IconButton
          icon={Undo}
          background="surfaceStrong"
          label={t('fill.previous')}
          onPress={() => saveFilledRowIds(filledRowIds.slice(0, -1))}
        />
      )}
      <Button
        title={t(row ? 'fill.next' : 'common:done')}
        icon={Check}
        style={styles.mainButton}
        onPress={() =>
          row
            ? saveFilledRowIds([...filledRowIds, row.id])
            : saveFilledRowIds([], navigation.goBack)
        }
      />
    </View>
  );

  return (
    <ScrollScreen
      // The key starts each step at the top, where the medicine is named.
      key={row?.id}
      title={
        row
          ? t('fill.progress', {number: rows.indexOf(row) + 1, total: rows.length})
          : t('fill.title')
      }
      footer={query.data && footer}>
      <QueryContent query={query}>
        {plan => (row ? <FillStep row={row} /> : <FillCheck plan={plan} />)}
      </QueryContent>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', alignItems: 'center', gap: SPACING.chip},
  mainButton: {flex: 1},
});
