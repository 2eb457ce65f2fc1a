import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDiscardGuard} from '../../features/core/forms/useDiscardGuard';
import {hasSchedule} from '../../features/medications/regimen/regimen';
import {useRegimenDraft} from '../../features/medications/regimen/useRegimenDraft';
import type {RootScreenProps} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/buttons/Button';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {RegimenFields} from '../../widgets/medications/regimen/RegimenFields';
import {RegimenSummary} from '../../widgets/medications/regimen/RegimenSummary';

/** Edits the regimen of the open medication form. The result returns there; nothing is stored. */
export const RegimenEditScreen = ({
  navigation,
  route,
}: RootScreenProps<'RegimenEdit'>): ReactElement => {
  const {t} = useTranslation('medications');
  const showToast = useShowToast();
  const draft = useRegimenDraft(route.params);
  const {releaseGuard} = useDiscardGuard(draft.isDirty);

  const applyDraft = (): void => {
    const regimen = draft.validateRegimen();
    if (!regimen || !hasSchedule(regimen)) {
      return showToast(t(regimen ? 'regimen.errors.phases' : 'regimen.invalid'), 'warning');
    }
    releaseGuard();
    navigation.popTo('MedicationEdit', {regimen}, {merge: true});
  };

  return (
    <ScrollScreen
      title={t('fields.regimen')}
      footer={
        <>
          <RegimenSummary draft={draft} />
          <Button title={t('regimen.apply')} onPress={applyDraft} />
        </>
      }>
      <RegimenFields draft={draft} />
    </ScrollScreen>
  );
};
