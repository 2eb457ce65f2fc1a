import type {ReactElement} from 'react';
import NativeLinearGradient from 'react-native-linear-gradient';

import type {LinearGradientProps} from '../../shared/dependencies/views';

export const LinearGradient = (props: LinearGradientProps): ReactElement => (
  <NativeLinearGradient {...props} />
);
