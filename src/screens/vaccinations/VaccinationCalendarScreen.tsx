import type {DiseaseCode} from '@apobell/contract/vaccines';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../features/navigation/routes';
import {groupCalendarByAge} from '../../features/vaccinations/calendar/calendarByAge';
import {filterKnownDiseases} from '../../features/vaccinations/diseases';
import {useVaccineCatalogue} from '../../features/vaccinations/useVaccineCatalogue';
import {NO_VACCINE} from '../../features/vaccinations/vaccinePick';
import {SegmentedTabs} from '../../shared/ui/buttons/SegmentedTabs';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {CalendarAgeSections} from '../../widgets/vaccinations/CalendarAgeSections';
import {RecommendationSource} from '../../widgets/vaccinations/RecommendationSource';
import {VaccineAvatar} from '../../widgets/vaccinations/VaccineAvatar';

const SECTIONS = ['regular', 'catchUp', 'other'] as const;

export const VaccinationCalendarScreen = ({
  navigation,
}: RootScreenProps<'VaccinationCalendar'>): ReactElement => {
  const {t} = useTranslation('vaccinations');
  const {recommendations} = useVaccineCatalogue();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('regular');
  const otherCodes = filterKnownDiseases(
    recommendations.filter(({calendar}) => calendar.length === 0).map(({code}) => code),
  );
  const openInfo = (diseaseCodes: DiseaseCode[]): void =>
    navigation.navigate('VaccineInfo', {...NO_VACCINE, diseaseCodes});

  return (
    <ScrollScreen title={t('catalogue.title')}>
      <Gutter>
        <SegmentedTabs
          options={SECTIONS.map(value => ({value, title: t(`catalogue.${value}.title`)}))}
          value={section}
          onChange={setSection}
        />
      </Gutter>
      <Footnote text={t(`catalogue.${section}.explanation`)} />
      {section === 'other' ? (
        <RowGroup>
          {otherCodes.map(code => (
            <ActionRow
              key={code}
              leading={<VaccineAvatar name={t(`diseases.${code}`)} size={36} />}
              title={t(`diseases.${code}`)}
              onPress={() => openInfo([code])}
            />
          ))}
        </RowGroup>
      ) : (
        <CalendarAgeSections
          ageGroups={groupCalendarByAge(recommendations, section)}
          onOpenInfo={openInfo}
        />
      )}
      <RecommendationSource source={recommendations[0].source} />
    </ScrollScreen>
  );
};
