import Grid from 'lucide-react-native/icons/grid-3x3';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {TabScreenProps} from '../../features/navigation/routes';
import {useFillProgress, useUnfinishedStartDate} from '../../features/pillBox/useFillProgress';
import {useWeekPlan} from '../../features/pillBox/useWeekPlan';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {addDays} from '../../shared/datetime/localDate';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {getMaxText} from '../../shared/text/textOrder';
import {Button} from '../../shared/ui/buttons/Button';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {UnscheduledSection} from '../../widgets/pillBox/UnscheduledSection';
import {WeekRowSection} from '../../widgets/pillBox/WeekRowSection';
import {WeekSelector} from '../../widgets/pillBox/WeekSelector';
import {ProfileSwitcher} from '../../widgets/profiles/ProfileSwitcher';
import {MedicationSheetRow} from '../../widgets/reports/MedicationSheetRow';

export const PillBoxScreen = ({navigation}: TabScreenProps<'PillBox'>): ReactElement => {
  const {t} = useTranslation('pillBox');
  const profile = useActiveProfile();
  const {today} = useCurrentTime();
  const unfinishedDate = useUnfinishedStartDate(profile.id, today);
  // Tomorrow is the first day of which no dose has passed.
  const [chosenDate, setChosenDate] = useState(unfinishedDate ?? addDays(today, 1));
  const startDate = getMaxText(chosenDate, today);
  const query = useWeekPlan(profile.id, startDate);
  const {filledRowIds} = useFillProgress(profile.id, startDate);

  return (
    <ScrollScreen
      title={t('title')}
      headerActions={<ProfileSwitcher />}
      footer={
        Boolean(query.data?.boxRows.length) && (
          <Button
            title={t(filledRowIds.length > 0 ? 'fill.resume' : 'fill.start')}
            onPress={() => navigation.navigate('PillBoxFill', {profileId: profile.id, startDate})}
          />
        )
      }>
      <WeekSelector startDate={startDate} today={today} onChange={setChosenDate} />
      {startDate === today && <Footnote text={t('passedDoses')} />}
      <QueryContent query={query}>
        {({boxRows, otherRows, medicationsWithoutDoses}) =>
          boxRows.length + otherRows.length + medicationsWithoutDoses.length === 0 ? (
            <EmptyState
              icon={Grid}
              title={t('empty.title')}
              message={t('empty.message', {name: profile.name})}
              action={{
                title: t('empty.action'),
                onPress: () => navigation.navigate('MedicationList'),
              }}
            />
          ) : (
            <>
              <WeekRowSection title={t('inBox')} rows={boxRows} />
              <WeekRowSection title={t('outsideBox')} rows={otherRows} />
              <UnscheduledSection
                medications={medicationsWithoutDoses}
                onOpen={medicationId => navigation.navigate('MedicationDetail', {medicationId})}
              />
              <MedicationSheetRow />
              <Footnote text={t('packaging')} />
            </>
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
};
