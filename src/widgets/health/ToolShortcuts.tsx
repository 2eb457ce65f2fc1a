import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {TabScreenProps} from '../../features/navigation/routes';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {ShortcutTile} from './ShortcutTile';

type ToolShortcutsProps = Pick<TabScreenProps<'MyHealth'>, 'navigation'>;

/** The screens for occasional tasks, two to a line. */
export const ToolShortcuts = ({navigation}: ToolShortcutsProps): ReactElement => {
  const {t} = useTranslation('health');
  return (
    <WrapRow style={styles.tiles}>
      <ShortcutTile
        title={t('report.title')}
        summary={t('report.summary')}
        icon={FileText}
        hue="orange"
        onPress={() => navigation.navigate('Report')}
      />
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  tiles: {alignItems: 'stretch'},
});
