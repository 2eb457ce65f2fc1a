import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';

import {Touchable} from '../buttons/Touchable';
import {Icon} from '../Icon';
import {getRowLabel, type RowContent, RowLayout} from './RowLayout';

type OptionRowProps = RowContent & {isSelected: boolean; onPress: () => void};

export const OptionRow = ({isSelected, onPress, ...content}: OptionRowProps): ReactElement => (
  <Touchable
    role="radio"
    aria-label={getRowLabel(content)}
    aria-checked={isSelected}
    onPress={onPress}>
    <RowLayout
      {...content}
      isCompact
      trailing={isSelected && <Icon icon={Check} color="accent" strokeWidth={2} />}
    />
  </Touchable>
);
