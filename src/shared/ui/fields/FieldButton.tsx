import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Touchable} from '../buttons/Touchable';
import {Icon} from '../Icon';
import {FIELD_PADDING} from './FieldPill';

type FieldButtonProps = {
  label: string;
  text: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
};

/** The content of a field whose value is chosen in a sheet or dialog. */
export const FieldButton = ({
  label,
  text,
  placeholder,
  icon,
  onPress,
}: FieldButtonProps): ReactElement => {
  const {t} = useTranslation('common');
  const visibleText = text ?? placeholder ?? t('choose');
  return (
    <Touchable aria-label={`${label}, ${visibleText}`} onPress={onPress} style={styles.button}>
      <AppText variant="value" color={text === null ? 'textSecondary' : 'textPrimary'}>
        {visibleText}
      </AppText>
      {icon && <Icon icon={icon} size={20} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tight,
    paddingHorizontal: FIELD_PADDING,
    paddingVertical: SPACING.tight,
  },
});
