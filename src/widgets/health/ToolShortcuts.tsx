import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Grid from 'lucide-react-native/icons/grid-3x3';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useCabinetSummary} from '../../features/cabinet/cabinetHooks';
import type {TabScreenProps} from '../../features/navigation/routes';
import {useUnorderedCount} from '../../features/prescriptions/prescriptionHooks';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {ShortcutTile} from './ShortcutTile';

type ToolShortcutsProps = Pick<TabScreenProps<'MyHealth'>, 'navigation'>;

/** The screens for occasional tasks, two to a line. */
export const ToolShortcuts = ({navigation}: ToolShortcutsProps): ReactElement => {
  const {t} = useTranslation('health');
  const {t: tPrescriptions} = useTranslation('prescriptions');
  const {t: tPillBox} = useTranslation('pillBox');
  const unorderedCount = useUnorderedCount();
  const {t: tCabinet} = useTranslation('cabinet');
  const cabinetSummary = useCabinetSummary();
  return (
    <WrapRow style={styles.tiles}>
      <ShortcutTile
        title={tPrescriptions('title')}
        summary={
          unorderedCount > 0
            ? tPrescriptions('summary', {count: unorderedCount})
            : tPrescriptions('description')
        }
        needsAttention={unorderedCount > 0}
        icon={ClipboardList}
        hue="indigo"
        onPress={() => navigation.navigate('Prescriptions')}
      />
      <ShortcutTile
        title={tCabinet('title')}
        summary={cabinetSummary?.text}
        needsAttention={cabinetSummary?.needsAttention}
        icon={BriefcaseMedical}
        hue="green"
        onPress={() => navigation.navigate('Cabinet')}
      />
      <ShortcutTile
        title={tPillBox('title')}
        summary={tPillBox('summary')}
        icon={Grid}
        hue="yellow"
        onPress={() => navigation.navigate('PillBox')}
      />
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
