import Activity from 'lucide-react-native/icons/activity';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {HealthSummary} from '../../features/health/healthSummary';
import {describeHealthSummary} from '../../features/health/summaryText';
import type {TabScreenProps} from '../../features/navigation/routes';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {ShortcutRow} from './ShortcutRow';

type RecordShortcutsProps = Pick<TabScreenProps<'MyHealth'>, 'navigation'> & {
  profileId: string;
  /** Undefined until it is loaded. */
  summary: HealthSummary | undefined;
};

export const RecordShortcuts = ({
  navigation,
  profileId,
  summary,
}: RecordShortcutsProps): ReactElement => {
  const {t, i18n} = useTranslation('health');
  const {today} = useCurrentTime();
  const texts = summary && describeHealthSummary(summary, today, i18n);
  return (
    <RowGroup>
      <ShortcutRow
        title={t('medication.title')}
        summary={texts?.medication}
        icon={Pill}
        hue="blue"
        emptyState={
          summary?.medicationCount === 0 && {
            message: t('medication.empty'),
            label: t('medication.add'),
            onAdd: () => navigation.navigate('MedicationEdit', {profileId}),
          }
        }
        onPress={() => navigation.navigate('MedicationList')}
      />
      <ShortcutRow
        title={t('vaccinations.title')}
        summary={texts?.vaccinations}
        icon={Syringe}
        hue="teal"
        emptyState={
          summary?.vaccinationCount === 0 && {
            message: t('vaccinations.empty'),
            label: t('vaccinations.add'),
            onAdd: () => navigation.navigate('VaccinationEdit', {}),
          }
        }
        onPress={() => navigation.navigate('Vaccinations')}
      />
      <ShortcutRow
        title={t('diaries.title')}
        summary={texts?.diaries}
        icon={Activity}
        hue="magenta"
        emptyState={
          summary &&
          !summary.latestDiaryEntry && {
            message: t('diaries.empty'),
            label: t('diaries.add'),
            onAdd: () => navigation.navigate('Diaries'),
          }
        }
        onPress={() => navigation.navigate('Diaries')}
      />
    </RowGroup>
  );
};
