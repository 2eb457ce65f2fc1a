import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Avatar} from '../Avatar';
import {ActionRow} from '../rows/ActionRow';
import {Sheet} from './Sheet';

type ActionSheetProps = {
  title: string;
  actions: {icon: LucideIcon; title: string; subtitle?: string; onPress: () => void}[];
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
          subtitle={action.subtitle}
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
