import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';

import {
  getAndroidLimitWarning,
  type SystemBackupSize,
} from '../../features/backup/systemBackupSize';
import {formatByteCount} from '../../shared/numbers/byteCount';
import type {TextVariant} from '../../shared/theme/typography';
import {AppText} from '../../shared/ui/AppText';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Card} from '../../shared/ui/layout/Card';
import {WrapRow} from '../../shared/ui/layout/WrapRow';

type BackupSizeCardProps = {size: SystemBackupSize};

export const BackupSizeCard = ({size}: BackupSizeCardProps): ReactElement => {
  const {t, i18n} = useTranslation('more');
  const hasLimit = Platform.OS === 'android';
  const warning = hasLimit ? getAndroidLimitWarning(size.totalByteCount) : null;
  const lines: {label: string; byteCount: number; variant: TextVariant}[] = [
    {label: t('backup.records'), byteCount: size.databaseByteCount, variant: 'value'},
    {
      label: t('backup.photos', {photoCount: size.photoCount}),
      byteCount: size.photoByteCount,
      variant: 'value',
    },
    {label: t('backup.total'), byteCount: size.totalByteCount, variant: 'figure'},
  ];

  return (
    <Card>
      <AppText color="textSecondary">{t('backup.systemText')}</AppText>
      {lines.map(({label, byteCount, variant}) => (
        <WrapRow key={label} accessible style={styles.line}>
          <AppText variant={variant}>{label}</AppText>
          <AppText variant={variant}>{formatByteCount(byteCount, i18n.language)}</AppText>
        </WrapRow>
      ))}
      {warning && (
        <Banner
          tone={warning === 'overLimit' ? 'danger' : 'warning'}
          title={t(`backup.${warning}`)}
          message={t('backup.limitAdvice')}
        />
      )}
      {hasLimit && !warning && (
        <AppText variant="metadata" color="textSecondary">
          {t('backup.limitNote')}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  line: {justifyContent: 'space-between'},
});
