import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Sheet} from '../../shared/ui/overlays/Sheet';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import type {RowContent} from '../../shared/ui/rows/RowLayout';

type ActionSheetProps = {
  title: string;
  actions: (RowContent & {onPress: () => void})[];
  isOpen: boolean;
  onClose: () => void;
};

export const ActionSheet = ({title, actions, isOpen, onClose}: ActionSheetProps): ReactElement => (
  <Sheet title={title} isOpen={isOpen} onClose={onClose}>
    <View>
      {actions.map(({onPress, ...content}) => (
        <ActionRow
          key={content.title}
          {...content}
          isCompact
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </View>
  </Sheet>
);
