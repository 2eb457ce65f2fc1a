import BookOpen from 'lucide-react-native/icons/book-open';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RootScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {selectTranslation} from '../../features/vaccinations/catalogueText';
import {filterKnownDiseases} from '../../features/vaccinations/diseases';
import {useRecommendations, useVaccines} from '../../features/vaccinations/vaccinesApi';
import {AppText} from '../../shared/ui/AppText';
import {ChoiceChip} from '../../shared/ui/buttons/ChoiceChip';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {Card} from '../../shared/ui/layout/Card';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {CachedDataNotice} from '../../widgets/remote/CachedDataNotice';
import {RemoteContent} from '../../widgets/remote/RemoteContent';
import {RecommendationCards} from '../../widgets/vaccinations/RecommendationCards';

export const VaccineInfoScreen = ({route}: RootScreenProps<'VaccineInfo'>): ReactElement => {
  const {t, i18n} = useTranslation('vaccinations');
  const {vaccineCode, vaccineName} = route.params;
  const diseaseCodes = filterKnownDiseases(route.params.diseaseCodes);
  const [selectedCode, setSelectedCode] = useState(diseaseCodes[0]);
  const profile = useActiveProfile();
  const query = useRecommendations();
  const description = useVaccines().data?.find(({code}) => code === vaccineCode)?.description;

  return (
    <ScrollScreen title={t('info.title')}>
      <CachedDataNotice query={query} />
      <Card>
        <View>
          <AppText role="heading" variant="pageTitle">
            {vaccineName.trim() || t('edit.vaccine')}
          </AppText>
          {description && (
            <AppText color="textSecondary">{selectTranslation(description, i18n.language)}</AppText>
          )}
        </View>
        {diseaseCodes.length > 1 && (
          <WrapRow role="radiogroup">
            {diseaseCodes.map(code => (
              <ChoiceChip
                key={code}
                role="radio"
                title={t(`diseases.${code}`)}
                isChecked={code === selectedCode}
                onPress={() => setSelectedCode(code)}
              />
            ))}
          </WrapRow>
        )}
      </Card>
      <RemoteContent query={query}>
        {recommendations => {
          const recommendation = recommendations.find(({code}) => code === selectedCode);
          return recommendation ? (
            <RecommendationCards
              diseaseName={t(`diseases.${selectedCode}`)}
              recommendation={recommendation}
              profile={profile}
            />
          ) : (
            <EmptyState
              icon={BookOpen}
              title={t('info.empty.title')}
              message={t('info.empty.message')}
            />
          );
        }}
      </RemoteContent>
    </ScrollScreen>
  );
};
