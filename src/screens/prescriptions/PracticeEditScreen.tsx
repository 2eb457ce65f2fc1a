import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../features/navigation/routes';
import {usePractices} from '../../features/prescriptions/prescriptionHooks';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Screen} from '../../shared/ui/layout/Screen';
import {PracticeEditor} from '../../widgets/prescriptions/PracticeEditor';

export const PracticeEditScreen = ({route}: RootScreenProps<'PracticeEdit'>): ReactElement => {
  const {t} = useTranslation('prescriptions');
  const query = usePractices();
  return query.data ? (
    <PracticeEditor medicationId={route.params.medicationId} initialPractices={query.data} />
  ) : (
    <Screen title={t('practice.title')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
};
