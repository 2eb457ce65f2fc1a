import type {Recommendation} from '@apobell/contract/vaccines';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useExternalLinks} from '../../features/links/useExternalLinks';
import {selectTranslation} from '../../features/vaccinations/catalogueText';
import {formatDate} from '../../shared/datetime/dateFormat';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';

type RecommendationSourceProps = {source: Recommendation['source']};

export const RecommendationSource = ({source}: RecommendationSourceProps): ReactElement => {
  const {t, i18n} = useTranslation('vaccinations');
  const {openWebsite} = useExternalLinks();
  return (
    <>
      <RowGroup>
        <ActionRow
          role="link"
          title={t('info.source', {date: formatDate(source.date, 'medium', i18n.language)})}
          subtitle={selectTranslation(source.name, i18n.language)}
          onPress={() => openWebsite(source.url)}
        />
      </RowGroup>
      <Footnote text={t('info.disclaimer')} />
    </>
  );
};
