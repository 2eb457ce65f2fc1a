import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useCodeLookup} from '../../features/cabinet/cabinetHooks';
import type {PackForm} from '../../features/cabinet/usePackForm';
import {getNameWithStrength} from '../../features/medications/productPrefill';
import {parsePackBarcode} from '../../features/scanner/packBarcode';
import type {PackLookup, PackMatch} from '../../features/scanner/packLookup';
import {Button} from '../../shared/ui/buttons/Button';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {PackMatchSheet} from '../scanner/PackMatchSheet';

type PackIdentityFieldsProps = {form: PackForm};

export const PackIdentityFields = ({form}: PackIdentityFieldsProps): ReactElement => {
  const {t} = useTranslation(['cabinet', 'scanner']);
  const {control, setError, setValue} = form;
  const [name, codeText] = useWatch({control, name: ['name', 'productCode']});
  const lookup = useCodeLookup();
  const barcode = parsePackBarcode(codeText);
  const canLookUp = name.trim() === '' && barcode !== null && barcode.pzn === undefined;
  const matches = lookup.data?.kind === 'matched' ? lookup.data.matches : [];

  const applyMatch = ({kind, record}: PackMatch): void => {
    lookup.reset();
    if (kind === 'product') {
      setValue('name', getNameWithStrength(record), {shouldDirty: true, shouldValidate: true});
      setValue('lookup', {codeText, product: record}, {shouldDirty: true});
    }
  };

  const showLookup = (result: PackLookup): void => {
    if (result.kind === 'failed') {
      setError('name', {message: t(`scanner:failure.${result.failure}.title`)});
    } else if (result.matches.length === 1) {
      applyMatch(result.matches[0]);
    }
  };

  return (
    <>
      <FormTextField control={control} name="name" label={t('form.name')} autoCorrect={false} />
      <FormTextField
        control={control}
        name="productCode"
        label={t('scanner:entry.label')}
        hint={name === '' ? t(canLookUp ? 'form.lookUpHint' : 'form.codeHint') : undefined}
        inputMode="numeric"
      />
      {canLookUp && (
        <Button
          variant="link"
          icon={Search}
          title={t('form.lookUp')}
          isBusy={lookup.isPending}
          onPress={() => lookup.mutate(codeText, {onSuccess: showLookup})}
        />
      )}
      <PackMatchSheet
        matches={matches}
        isOpen={matches.length > 1}
        onSelect={applyMatch}
        onClose={lookup.reset}
      />
    </>
  );
};
