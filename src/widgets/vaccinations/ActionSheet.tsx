import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Avatar} from '../../shared/ui/Avatar';
import {Sheet} from '../../shared/ui/overlays/Sheet';
import {ActionRow} from '../../shared/ui/rows/ActionRow';

type ActionSheetProps = {
  title: string;
  actions: {icon: LucideIcon; title: string; onPress: () => void}[];
  isOpen: boolean;
  onClose: () => void;
};

export const ActionSheet = ({title, actions, isOpen, onClose}: ActionSheetProps): ReactElement => (
  <Sheet title={title} isOpen={isOpen} onClose={onClose}>
    <View>
      {actions.map(action => (
        <ActionRow
          key={action.title}
          title={action.title}
          leading={<Avatar icon={action.icon} hue="blue" shape="circle" size={44} />}
          isCompact
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </View>
  </Sheet>
);
