import Pill from 'lucide-react-native/icons/pill';
import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useAssignableMedications} from '../../features/cabinet/cabinetHooks';
import type {PackForm} from '../../features/cabinet/usePackForm';
import {useProfiles} from '../../features/profiles/useProfiles';
import {OptionSheet} from '../../shared/ui/overlays/OptionSheet';
import {ActionRow} from '../../shared/ui/rows/ActionRow';

type PackMedicationRowProps = {control: PackForm['control']};

export const PackMedicationRow = ({control}: PackMedicationRowProps): ReactElement => {
  const {t} = useTranslation('cabinet');
  const {field} = useController({control, name: 'medicationId'});
  const medications = useAssignableMedications(field.value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = useProfiles().flatMap(profile =>
    medications
      .filter(({profileId}) => profileId === profile.id)
      .map(({id, name}) => ({value: id, title: name, subtitle: profile.name})),
  );
  const selectedOption = options.find(({value}) => value === field.value);
  return (
    <>
      <ActionRow
        icon={Pill}
        caption={t('form.medication')}
        title={selectedOption?.title ?? t('form.noMedication')}
        subtitle={selectedOption?.subtitle}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        title={t('form.medication')}
        options={[{value: '', title: t('form.noMedication')}, ...options]}
        selectedValue={field.value ?? ''}
        isOpen={isSheetOpen}
        onSelect={medicationId => field.onChange(medicationId || null)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
