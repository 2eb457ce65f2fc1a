import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {APP_VERSION} from '../../features/legal/appVersion';
import {RADIUS} from '../../shared/theme/metrics';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {BrandHero} from '../../widgets/brand/BrandHero';
import {TextSections} from '../../widgets/legal/TextSections';

export const AboutScreen = (): ReactElement => {
  const {t} = useTranslation('legal');
  return (
    <ScrollScreen title={t('about.title')}>
      <BrandHero style={styles.hero} />
      <TextSections sections={t('about.sections', {returnObjects: true})} />
      <Footnote text={t('about.version', {version: APP_VERSION})} />
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  hero: {borderRadius: RADIUS.card},
});
