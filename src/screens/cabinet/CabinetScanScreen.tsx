import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useCabinetScan} from '../../features/cabinet/useCabinetScan';
import type {RootScreenProps} from '../../features/navigation/routes';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {SPACING} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/buttons/Button';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {CabinetScanStatus} from '../../widgets/cabinet/CabinetScanStatus';
import {PackRow} from '../../widgets/cabinet/PackRow';
import {ScannerCamera} from '../../widgets/scanner/ScannerCamera';

export const CabinetScanScreen = ({navigation}: RootScreenProps<'CabinetScan'>): ReactElement => {
  const {t} = useTranslation(['cabinet', 'common']);
  const {today} = useCurrentTime();
  const {packs, lastOutcome, handleScan, addOtherPack, mergePair} = useCabinetScan();

  return (
    <ScrollScreen
      title={t('scan.title')}
      headerActions={
        <IconButton
          icon={Pencil}
          label={t('add.type')}
          onPress={() => navigation.navigate('CabinetPackEdit', {})}
        />
      }
      footer={<Button title={t('common:done')} onPress={navigation.goBack} />}>
      {/* The wrapper keeps the camera from resizing as the list below it grows. */}
      <View style={styles.camera}>
        <ScannerCamera onScan={handleScan} />
      </View>
      <Gutter>
        <CabinetScanStatus
          outcome={lastOutcome}
          packs={packs}
          today={today}
          onAddOtherPack={addOtherPack}
          onMerge={mergePair}
        />
      </Gutter>
      {packs.length > 0 && (
        <>
          <SectionHeading title={t('scan.addedCount', {count: packs.length})} />
          <RowGroup>
            {packs.map(pack => (
              <PackRow
                key={pack.id}
                pack={pack}
                today={today}
                onPress={() => navigation.navigate('CabinetPackEdit', {packId: pack.id})}
              />
            ))}
          </RowGroup>
        </>
      )}
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  camera: {gap: SPACING.chip, minHeight: 280},
});
