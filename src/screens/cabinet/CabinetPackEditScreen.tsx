import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useDeletePacks, usePack, useSavePack} from '../../features/cabinet/cabinetHooks';
import {type CabinetPack, createPack} from '../../features/cabinet/cabinetPack';
import {createProductPack} from '../../features/cabinet/packForm';
import {usePackForm} from '../../features/cabinet/usePackForm';
import {useDiscardGuard} from '../../features/core/forms/useDiscardGuard';
import type {RootScreenProps} from '../../features/navigation/routes';
import {SPACING} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/buttons/Button';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {FieldRow} from '../../shared/ui/fields/FieldRow';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Card} from '../../shared/ui/layout/Card';
import {Screen} from '../../shared/ui/layout/Screen';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {PackIdentityFields} from '../../widgets/cabinet/PackIdentityFields';
import {PackMedicationRow} from '../../widgets/cabinet/PackMedicationRow';
import {PackOpeningFields} from '../../widgets/cabinet/PackOpeningFields';

type PackEditorProps = {
  pack: CabinetPack;
  isStored: boolean;
  onOpenProduct: (productId: string) => void;
};

const PackEditor = ({pack, isStored, onOpenProduct}: PackEditorProps): ReactElement => {
  const {t} = useTranslation(['cabinet', 'common']);
  const requestConfirmation = useConfirmation();
  const form = usePackForm(pack);
  const {control, formState, handleSubmit} = form;
  const {closeForm} = useDiscardGuard(Object.values(formState.dirtyFields).some(Boolean));
  const saving = useSavePack();
  const deletion = useDeletePacks();
  const submitForm = handleSubmit(editedPack => saving.mutate(editedPack, {onSuccess: closeForm}));
  const {productId} = pack;

  const confirmRemoval = async (): Promise<void> => {
    if (await requestConfirmation({title: t('remove.title'), confirmTitle: t('remove.confirm')})) {
      deletion.mutate([pack.id], {onSuccess: closeForm});
    }
  };

  return (
    <ScrollScreen
      title={t(isStored ? 'form.editTitle' : 'add.title')}
      footer={<Button title={t('common:save')} isBusy={saving.isBusy} onPress={submitForm} />}>
      <Card style={styles.card}>
        <PackIdentityFields form={form} />
        <FieldRow>
          <FormTextField
            control={control}
            name="expiryDate"
            label={t('form.expiryDate')}
            placeholder={t('form.expiryPlaceholder')}
            keyboardType="decimal-pad"
          />
          <FormTextField
            control={control}
            name="batch"
            label={t('form.batch')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </FieldRow>
      </Card>
      <PackOpeningFields control={control} />
      <RowGroup>
        <PackMedicationRow control={control} />
        {isStored && productId !== null && (
          <ActionRow
            icon={Info}
            title={t('form.product')}
            onPress={() => onOpenProduct(productId)}
          />
        )}
      </RowGroup>
      {isStored && (
        <Button
          title={t('remove.action')}
          icon={Trash}
          variant="dangerLink"
          onPress={confirmRemoval}
        />
      )}
    </ScrollScreen>
  );
};

export const CabinetPackEditScreen = ({
  navigation,
  route,
}: RootScreenProps<'CabinetPackEdit'>): ReactElement => {
  const {t} = useTranslation('cabinet');
  const {packId, scannedPack} = route.params;
  const query = usePack(packId);
  const [newPack] = useState(() => (scannedPack ? createProductPack(scannedPack) : createPack()));

  return packId !== undefined && query.data === undefined ? (
    <Screen title={t('form.editTitle')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  ) : (
    <PackEditor
      pack={query.data ?? newPack}
      isStored={packId !== undefined}
      onOpenProduct={productId => navigation.navigate('ProductDetail', {productId})}
    />
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.tight, paddingBottom: SPACING.tight},
});
