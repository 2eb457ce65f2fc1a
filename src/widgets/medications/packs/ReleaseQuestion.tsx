import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../shared/ui/AppText';
import {ChoiceChip} from '../../../shared/ui/buttons/ChoiceChip';
import {Banner} from '../../../shared/ui/feedback/Banner';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';

const RELEASES = ['modified', 'plain'] as const;

type ReleaseQuestionProps = {children: ReactNode};

/** Shows `children` only after the user has read off the former pack that it is a plain form. */
export const ReleaseQuestion = ({children}: ReleaseQuestionProps): ReactElement => {
  const {t} = useTranslation('packs', {keyPrefix: 'release'});
  const [formerRelease, setFormerRelease] = useState<(typeof RELEASES)[number]>();
  return (
    <>
      <AppText variant="rowTitle" isCentered>
        {t('question')}
      </AppText>
      <WrapRow role="radiogroup">
        {RELEASES.map(release => (
          <ChoiceChip
            key={release}
            role="radio"
            title={t(release)}
            isChecked={release === formerRelease}
            style={styles.chip}
            onPress={() => setFormerRelease(release)}
          />
        ))}
      </WrapRow>
      {formerRelease === 'modified' && <Banner tone="danger" message={t('otherForm')} />}
      {formerRelease === 'plain' && children}
    </>
  );
};

const styles = StyleSheet.create({
  chip: {flexGrow: 1},
});
