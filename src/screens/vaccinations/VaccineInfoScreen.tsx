import BookOpen from 'lucide-react-native/icons/book-open';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RootScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {selectTranslation} from '../../features/vaccinations/catalogueText';
import {filterKnownDiseases, formatVaccineName} from '../../features/vaccinations/diseases';
import {useVaccineCatalogue} from '../../features/vaccinations/useVaccineCatalogue';
import {AppText} from '../../shared/ui/AppText';
import {ChoiceChip} from '../../shared/ui/buttons/ChoiceChip';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {Card} from '../../shared/ui/layout/Card';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {RecommendationCards} from '../../widgets/vaccinations/RecommendationCards';

export const VaccineInfoScreen = ({route}: RootScreenProps<'VaccineInfo'>): ReactElement => {
  const {t, i18n} = useTranslation('vaccinations');
  const {vaccineCode} = route.params;
  const diseaseCodes = filterKnownDiseases(route.params.diseaseCodes);
  const [selectedCode, setSelectedCode] = useState(diseaseCodes[0]);
  const profile = useActiveProfile();
  const {vaccines, recommendations} = useVaccineCatalogue();
  const recommendation = recommendations.find(({code}) => code === selectedCode);
  const isDiseasePage = route.params.vaccineName === '' && diseaseCodes.length === 1;
  const description = vaccines.find(({code}) => code === vaccineCode)?.description;

  return (
    <ScrollScreen title={t('info.title')}>
      <Card>
        <View>
          <AppText role="heading" variant="pageTitle">
            {formatVaccineName(route.params, t)}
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
      {recommendation ? (
        <RecommendationCards
          heading={t(isDiseasePage ? 'info.disease' : `diseases.${selectedCode}`)}
          recommendation={recommendation}
          profile={profile}
        />
      ) : (
        <EmptyState
          icon={BookOpen}
          title={t('info.empty.title')}
          message={t('info.empty.message')}
        />
      )}
    </ScrollScreen>
  );
};
