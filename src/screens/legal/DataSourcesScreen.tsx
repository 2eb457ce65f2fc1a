import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {OPENSTREETMAP_COPYRIGHT_URL} from '../../features/legal/sourceAttribution';
import {useExternalLinks} from '../../features/links/useExternalLinks';
import {useDataSources} from '../../features/sources/sourcesApi';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {DataSourceRow} from '../../widgets/legal/DataSourceRow';
import {CachedDataNotice} from '../../widgets/remote/CachedDataNotice';
import {RemoteContent} from '../../widgets/remote/RemoteContent';

export const DataSourcesScreen = (): ReactElement => {
  const {t} = useTranslation('legal');
  const {openWebsite} = useExternalLinks();
  const query = useDataSources();

  return (
    <ScrollScreen title={t('sources.title')}>
      <CachedDataNotice query={query} />
      <RemoteContent query={query}>
        {sources =>
          sources.length === 0 ? (
            <Gutter>
              <Banner message={t('sources.empty')} />
            </Gutter>
          ) : (
            <RowGroup>
              {sources.map(source => (
                <DataSourceRow key={`${source.kind}:${source.name}`} source={source} />
              ))}
            </RowGroup>
          )
        }
      </RemoteContent>
      <RowGroup>
        <ActionRow
          role="link"
          title={t('sources.map')}
          subtitle={t('sources.mapAttribution')}
          onPress={() => openWebsite(OPENSTREETMAP_COPYRIGHT_URL)}
        />
      </RowGroup>
      <Footnote text={t('sources.note')} />
    </ScrollScreen>
  );
};
