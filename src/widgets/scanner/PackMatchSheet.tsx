import Syringe from 'lucide-react-native/icons/syringe';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PackMatch} from '../../features/scanner/packLookup';
import {AppText} from '../../shared/ui/AppText';
import {Sheet} from '../../shared/ui/overlays/Sheet';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {ProductRow} from '../products/ProductRow';

type PackMatchSheetProps = {
  matches: PackMatch[];
  isOpen: boolean;
  onSelect: (match: PackMatch) => void;
  onClose: () => void;
};

export const PackMatchSheet = ({
  matches,
  isOpen,
  onSelect,
  onClose,
}: PackMatchSheetProps): ReactElement => {
  const {t} = useTranslation('scanner');
  return (
    <Sheet title={t('chooser.title')} isOpen={isOpen} onClose={onClose}>
      <AppText color="textSecondary" isCentered>
        {t('chooser.message')}
      </AppText>
      <View>
        {matches.map(match =>
          match.kind === 'product' ? (
            <ProductRow
              key={match.record.id}
              product={match.record}
              onPress={() => onSelect(match)}
            />
          ) : (
            <ActionRow
              key={match.record.code}
              isCompact
              icon={Syringe}
              title={match.record.name}
              onPress={() => onSelect(match)}
            />
          ),
        )}
      </View>
    </Sheet>
  );
};
