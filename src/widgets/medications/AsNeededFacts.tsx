import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDose} from '../../features/medications/doseFormat';
import {useAsNeededSummary} from '../../features/medications/intakes/asNeededHooks';
import type {Medication} from '../../features/medications/medication';
import {formatInstant} from '../../features/medications/timeline/timeFormat';
import {formatCurrentPhase} from '../../features/medications/timeline/upcomingSteps';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {joinTexts} from '../../shared/text/joinTexts';
import {Banner} from '../../shared/ui/feedback/Banner';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';

type AsNeededFactsProps = {medication: Medication};

/** What to know before another dose: the last one, the user's limits and the advice. */
export const AsNeededFacts = ({medication}: AsNeededFactsProps): ReactElement => {
  const {t} = useTranslation('medications');
  const {timeZone} = useCurrentTime();
  const query = useAsNeededSummary(medication.id);
  const {intakeAdvice} = medication;
  return (
    <QueryContent query={query}>
      {({lastLog, countIn24Hours}) => (
        <Banner
          title={
            lastLog
              ? t('asNeeded.lastDose', {
                  dose: formatDose(lastLog, t),
                  time: formatInstant(new Date(lastLog.takenAt), timeZone, t),
                })
              : t('asNeeded.noDose')
          }
          message={joinTexts(
            [
              countIn24Hours > 0 && t('asNeeded.recentCount', {count: countIn24Hours}),
              formatCurrentPhase(medication, t),
              intakeAdvice,
            ],
            '\n',
          )}
        />
      )}
    </QueryContent>
  );
};
