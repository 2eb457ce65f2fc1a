import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/layout/Card';

type TextSectionsProps = {sections: {title: string; text: string}[]};

export const TextSections = ({sections}: TextSectionsProps): ReactElement => (
  <Card style={styles.card}>
    {sections.map(({title, text}) => (
      <View key={title} style={styles.section}>
        <AppText role="heading" variant="rowTitle">
          {title}
        </AppText>
        <AppText color="textSecondary">{text}</AppText>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: SPACING.section},
  section: {gap: SPACING.tight},
});
