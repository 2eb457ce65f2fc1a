import type {ProductShortage} from '@apobell/contract/shortages';
import Send from 'lucide-react-native/icons/send';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Medication} from '../../features/medications/medication';
import type {SupplyGroup} from '../../features/prescriptions/supplyList';
import {SPACING} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/buttons/Button';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {Sheet} from '../../shared/ui/overlays/Sheet';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {PracticeCallButton} from './PracticeCallButton';
import {RequestForm} from './RequestForm';
import {SupplyRow} from './SupplyRow';

type SupplyGroupCardProps = {
  group: SupplyGroup;
  shortages?: ProductShortage[];
  onSelect: (medication: Medication) => void;
};

export const SupplyGroupCard = ({
  group,
  shortages,
  onSelect,
}: SupplyGroupCardProps): ReactElement => {
  const {t} = useTranslation('prescriptions');
  const [isRequestOpen, setIsRequestOpen] = useState(false);
  const closeRequest = (): void => setIsRequestOpen(false);
  const {practice, dueItems} = group;
  const title = practice?.name ?? t('noPractice');
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {dueItems.map(({medication, stock}) => (
          <SupplyRow
            key={medication.id}
            medication={medication}
            stock={stock}
            shortage={shortages?.find(({productId}) => productId === medication.productId)}
            onPress={() => onSelect(medication)}
          />
        ))}
        <WrapRow style={styles.actions}>
          {practice && <PracticeCallButton practice={practice} style={styles.action} />}
          <Button
            title={t('request.action')}
            label={`${t('request.action')}, ${title}`}
            icon={Send}
            variant="tinted"
            style={styles.action}
            onPress={() => setIsRequestOpen(true)}
          />
        </WrapRow>
      </RowGroup>
      <Sheet title={t('request.title')} isOpen={isRequestOpen} onClose={closeRequest}>
        <RequestForm group={group} onOrdered={closeRequest} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  actions: {padding: SPACING.card},
  action: {flexGrow: 1},
});
