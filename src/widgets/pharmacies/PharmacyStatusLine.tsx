import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {formatStatus} from '../../features/pharmacies/pharmacyFormat';
import type {PharmacyStatus} from '../../features/pharmacies/pharmacyStatus';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {STATUS_STYLES} from './statusStyles';

type PharmacyStatusLineProps = {status: PharmacyStatus; note?: string};

export const PharmacyStatusLine = ({status, note}: PharmacyStatusLineProps): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const {icon, color, fill} = STATUS_STYLES[status.kind];
  return (
    <WrapRow style={styles.line}>
      <Badge text={formatStatus(status, t)} icon={icon} color={color} fill={fill} />
      {note !== undefined && <AppText variant="metadata">{note}</AppText>}
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  line: {rowGap: SPACING.tight, marginTop: SPACING.tight},
});
