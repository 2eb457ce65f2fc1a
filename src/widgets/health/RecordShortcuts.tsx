import Activity from 'lucide-react-native/icons/activity';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {hasRecords, type HealthSummary} from '../../features/health/healthSummary';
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
  // Many people never use all three lists, so the add buttons end with the first record.
  const isProfileEmpty = summary && !hasRecords(summary);
  return (
    <RowGroup>
      <ShortcutRow
        title={t('medication.title')}
        summary={texts?.medication}
        icon={Pill}
        hue="blue"
        addAction={
          isProfileEmpty && {
            label: t('medication.add'),
            onPress: () => navigation.navigate('MedicationEdit', {profileId}),
          }
        }
        onPress={() => navigation.navigate('MedicationList')}
      />
      <ShortcutRow
        title={t('vaccinations.title')}
        summary={texts?.vaccinations}
        icon={Syringe}
        hue="teal"
        addAction={
          isProfileEmpty && {
            label: t('vaccinations.add'),
            onPress: () => navigation.navigate('VaccinationEdit', {}),
          }
        }
        onPress={() => navigation.navigate('Vaccinations')}
      />
      <ShortcutRow
        title={t('diaries.title')}
        summary={texts?.diaries}
        icon={Activity}
        hue="magenta"
        addAction={
          isProfileEmpty && {
            label: t('diaries.add'),
            onPress: () => navigation.navigate('Diaries'),
          }
        }
        onPress={() => navigation.navigate('Diaries')}
      />
    </RowGroup>
  );
};
