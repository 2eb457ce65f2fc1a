import type {DataSource} from '@apobell/contract/sources';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {findImportKind, findLicenceUrl} from '../../features/legal/sourceAttribution';
import {useExternalLinks} from '../../features/links/useExternalLinks';
import {formatDate} from '../../shared/datetime/dateFormat';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowLayout} from '../../shared/ui/rows/RowLayout';

type DataSourceRowProps = {source: DataSource};

export const DataSourceRow = ({source}: DataSourceRowProps): ReactElement => {
  const {t, i18n} = useTranslation('legal');
  const {openWebsite} = useExternalLinks();
  const kind = findImportKind(source);
  const licenceUrl = findLicenceUrl(source);
  const title = kind ? t(`sources.kinds.${kind}`) : source.name;
  const subtitle = [
    source.isDemo ? t('sources.demo') : `© ${source.name}`,
    source.licence && t('sources.licence', {licence: source.licence}),
    t('sources.date', {date: formatDate(source.date, 'medium', i18n.language)}),
  ]
    .filter(Boolean)
    .join('\n');

  return licenceUrl ? (
    <ActionRow
      role="link"
      title={title}
      subtitle={subtitle}
      onPress={() => openWebsite(licenceUrl)}
    />
  ) : (
    <RowLayout title={title} subtitle={subtitle} />
  );
};
