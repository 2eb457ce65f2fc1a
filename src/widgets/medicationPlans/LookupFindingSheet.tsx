import {type NavigationProp, StackActions, useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {LookupFinding} from '../../features/medicationPlans/pendingLookups';
import {usePendingLookups} from '../../features/medicationPlans/usePendingLookups';
import type {RootStackParams} from '../../features/navigation/routes';
import {useProfiles} from '../../features/profiles/useProfiles';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Sheet} from '../../shared/ui/overlays/Sheet';

/** Looks up the plan rows that were saved offline, and reports what their names revealed. */
export const LookupFindingSheet = (): ReactElement => {
  const {t} = useTranslation('medicationPlans');
  const navigation = useNavigation<NavigationProp<RootStackParams>>();
  const profiles = useProfiles();
  const [{findings, isOpen}, setState] = useState({findings: [] as LookupFinding[], isOpen: false});
  usePendingLookups(newFindings =>
    setState(state => ({
      findings: state.isOpen ? [...state.findings, ...newFindings] : newFindings,
      isOpen: true,
    })),
  );

  const closeSheet = (): void => setState(state => ({...state, isOpen: false}));

  const renderFinding = (finding: LookupFinding): ReactElement => {
    const {id, name, profileId} = finding.medication;
    const title = profiles.find(profile => profile.id === profileId)?.name;
    if (finding.kind === 'overlap') {
      const {otherName, substances} = finding;
      const message = t('overlap.pair', {name, otherName, substances: substances.join(', ')});
      return <Banner key={`${id}/overlap`} tone="warning" title={title} message={message} />;
    }
    const openForm = (): void => {
      closeSheet();
      navigation.dispatch(StackActions.push('MedicationEdit', {medicationId: id}));
    };
    const message =
      finding.kind === 'weekly'
        ? t('findings.weekly', {name})
        : t('findings.strength', {name, formerName: finding.formerName});
    return (
      <Banner
        key={`${id}/${finding.kind}`}
        tone="danger"
        title={title}
        message={message}
        action={{title: t('findings.edit'), onPress: openForm}}
      />
    );
  };

  return (
    <Sheet title={t('findings.title')} isOpen={isOpen} onClose={closeSheet}>
      {findings.map(renderFinding)}
      <Button variant="secondary" title={t('findings.close')} onPress={closeSheet} />
    </Sheet>
  );
};
