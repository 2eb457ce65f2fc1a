import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {LICENSED_PACKAGES, listLicenceParagraphs} from '../../features/legal/licences';
import {useExternalLinks} from '../../features/links/useExternalLinks';
import type {TabScreenProps} from '../../features/navigation/routes';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/buttons/Button';
import {Card} from '../../shared/ui/layout/Card';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';

export const LicenceTextScreen = ({route}: TabScreenProps<'LicenceText'>): ReactElement => {
  const {t} = useTranslation('legal');
  const {openWebsite} = useExternalLinks();
  const [licensedPackage] = LICENSED_PACKAGES.filter(({name}) => name === route.params.packageName);
  const {name, licence, url} = licensedPackage;

  return (
    <ScrollScreen title={t('licences.textTitle')}>
      <Card>
        <AppText role="heading" variant="rowTitle">
          {name}
        </AppText>
        <AppText>{licence}</AppText>
        {listLicenceParagraphs(licensedPackage).map((paragraph, index) => (
          <AppText key={index} color="textSecondary" accessibilityLanguage="en">
            {paragraph}
          </AppText>
        ))}
        {url !== undefined && (
          <>
            <AppText color="textSecondary">{t('licences.externalText')}</AppText>
            <Button
              title={t('licences.openWebsite')}
              variant="tinted"
              onPress={() => openWebsite(url)}
            />
          </>
        )}
      </Card>
    </ScrollScreen>
  );
};
