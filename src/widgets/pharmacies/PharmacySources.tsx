import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useDataSources} from '../../features/sources/sourcesApi';
import {formatDate} from '../../shared/datetime/dateFormat';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';

const SOURCE_KINDS = ['pharmacies', 'duties', 'localities'] as const;

export const PharmacySources = (): ReactElement => {
  const {t, i18n} = useTranslation('pharmacies');
  const {data: sources = []} = useDataSources();
  const lines = sources.some(source => source.isDemo)
    ? [t('sources.demo')]
    : SOURCE_KINDS.flatMap(kind =>
        sources
          .filter(source => source.kind === kind)
          .map(({name, licence, date}) =>
            t(`sources.${kind}`, {
              source: licence ? `${name} (${licence})` : name,
              date: formatDate(date, 'medium', i18n.language),
            }),
          ),
      );
  return (
    <View style={styles.lines}>
      {[t('sources.advice'), ...lines].map(line => (
        <AppText key={line} variant="caption" color="textSecondary">
          {line}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  lines: {gap: SPACING.tight, paddingHorizontal: SPACING.row},
});
