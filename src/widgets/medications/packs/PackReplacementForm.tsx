import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatAmountInput} from '../../../features/medications/amountInput';
import {useReplacePack} from '../../../features/medications/packs/packHooks';
import {
  isReleaseUnknown,
  type MedicationMatch,
} from '../../../features/medications/packs/packMatches';
import {
  createReplacementSchema,
  getPackAmount,
} from '../../../features/medications/packs/packReplacement';
import {getProductPrefill} from '../../../features/medications/productPrefill';
import type {ScannedPack} from '../../../features/products/productRouteParams';
import {formatPackDescription} from '../../../features/products/productSummary';
import {useProfiles} from '../../../features/profiles/useProfiles';
import {joinTexts} from '../../../shared/text/joinTexts';
import {AppText} from '../../../shared/ui/AppText';
import {Button} from '../../../shared/ui/buttons/Button';
import {Banner} from '../../../shared/ui/feedback/Banner';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';
import {RowLayout} from '../../../shared/ui/rows/RowLayout';
import {FormAvatar} from '../../products/FormAvatar';
import {PackExpiryBanner} from '../../products/PackExpiryBanner';
import {PackAmountField} from './PackAmountField';
import {ReleaseQuestion} from './ReleaseQuestion';

type PackReplacementFormProps = {
  match: MedicationMatch;
  pack: ScannedPack;
  /** A further consequence of confirming. */
  note?: string;
  onSaved: () => void;
};

/** The content of a sheet that confirms a new pack, with both names in view. */
export const PackReplacementForm = ({
  match,
  pack: {product, expiryDate},
  note,
  onSaved,
}: PackReplacementFormProps): ReactElement => {
  const {t, i18n} = useTranslation('packs');
  const {t: tMedication} = useTranslation('medications');
  const {medication, relation} = match;
  const owner = useProfiles().find(({id}) => id === medication.profileId);
  const replacement = useReplacePack();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(createReplacementSchema(medication, tMedication)),
    defaultValues: {
      amount: formatAmountInput(getPackAmount(product, medication), i18n.language),
      strength: '',
    },
  });
  const {field: amountField, fieldState} = useController({control, name: 'amount'});
  const submitForm = handleSubmit(input =>
    replacement.mutate({...input, medicationId: medication.id, product}, {onSuccess: onSaved}),
  );
  const {name, isStrengthMissing} = getProductPrefill(product);
  const isOtherProduct = relation !== 'sameProduct';

  const fields = (
    <>
      {relation === 'possiblySame' && <Banner tone="warning" message={t('replacement.unproven')} />}
      {expiryDate && <PackExpiryBanner expiryDate={expiryDate} />}
      {isOtherProduct && isStrengthMissing && (
        <FormTextField
          control={control}
          name="strength"
          label={tMedication('fields.strength')}
          hint={tMedication('form.strengthHint')}
          autoCapitalize="none"
        />
      )}
      <PackAmountField
        label={t('replacement.amount')}
        unit={medication.stockUnit}
        value={amountField.value}
        error={fieldState.error?.message}
        onChangeText={amountField.onChange}
      />
      <AppText variant="metadata" color="textSecondary" isCentered>
        {joinTexts(
          [
            t('replacement.effect'),
            isOtherProduct && medication.photoUri && t('replacement.photo'),
            note,
          ],
          ' ',
        )}
      </AppText>
      <Button
        title={t(isOtherProduct ? 'replacement.confirm' : 'replacement.confirmRefill')}
        isBusy={replacement.isBusy}
        onPress={submitForm}
      />
    </>
  );

  return (
    <>
      <View accessible>
        <RowLayout
          isCompact
          leading={
            <FormAvatar category={medication.formCategory} doseUnit={medication.stockUnit} />
          }
          caption={isOtherProduct ? t('replacement.former') : undefined}
          title={medication.name}
          subtitle={owner?.name}
        />
        {isOtherProduct && (
          <RowLayout
            isCompact
            leading={<FormAvatar category={product.formCategory} />}
            caption={t('replacement.next')}
            title={name}
            subtitle={formatPackDescription({...product, name})}
          />
        )}
      </View>
      {isReleaseUnknown(match) ? <ReleaseQuestion>{fields}</ReleaseQuestion> : fields}
    </>
  );
};
