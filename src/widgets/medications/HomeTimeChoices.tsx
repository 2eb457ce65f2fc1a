import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Medication} from '../../features/medications/medication';
import {getLatestRegimen} from '../../features/medications/medicationState';
import {
  type SetRegimenTimeZone,
  useTimedMedications,
} from '../../features/medications/timeline/timelineHooks';
import {useProfiles} from '../../features/profiles/useProfiles';
import {joinTexts} from '../../shared/text/joinTexts';
import {AppText} from '../../shared/ui/AppText';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {HomeTimeRow} from './HomeTimeRow';

type HomeTimeChoicesProps = {formerZone: string; onChange: SetRegimenTimeZone};

/** The content of a sheet in which each medication can keep the time of `formerZone`. */
export const HomeTimeChoices = ({formerZone, onChange}: HomeTimeChoicesProps): ReactElement => {
  const {t} = useTranslation('medications', {keyPrefix: 'homeTime'});
  const profiles = useProfiles();
  const query = useTimedMedications();
  const getTitle = ({name, profileId}: Medication): string =>
    joinTexts(
      [name, profiles.length > 1 && profiles.find(({id}) => id === profileId)?.name],
      ' · ',
    );
  return (
    <QueryContent query={query}>
      {medications => (
        <View>
          <AppText color="textSecondary" isCentered>
            {t(medications.length > 0 ? 'message' : 'empty')}
          </AppText>
          {medications.map(medication => (
            <HomeTimeRow
              key={medication.id}
              medication={medication}
              title={getTitle(medication)}
              homeZone={getLatestRegimen(medication).timeZone ?? formerZone}
              onChange={onChange}
            />
          ))}
        </View>
      )}
    </QueryContent>
  );
};
