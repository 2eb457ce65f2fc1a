import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {listSeriesFields} from '../../features/diaries/diaryDefinitions';
import type {Diary} from '../../features/diaries/diaryEntry';
import {useDiaryTarget} from '../../features/diaries/diaryHooks';
import type {GlucoseUnit} from '../../features/diaries/glucoseUnit';
import type {DiaryTarget} from '../../features/diaries/target/targetRepository';
import {useTargetForm} from '../../features/diaries/target/useTargetForm';
import {useDiaryTextOptions} from '../../features/diaries/useDiaryTextOptions';
import type {RootScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/buttons/Button';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {FieldRow} from '../../shared/ui/fields/FieldRow';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Card} from '../../shared/ui/layout/Card';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Screen} from '../../shared/ui/layout/Screen';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {OwnerRow} from '../../widgets/profiles/OwnerRow';

const LIMIT_NAMES = ['min', 'max'] as const;

type TargetFormProps = {diary: Diary; target: DiaryTarget; glucoseUnit: GlucoseUnit};

const TargetForm = ({diary, target, glucoseUnit}: TargetFormProps): ReactElement => {
  const {t} = useTranslation(['diaries', 'common']);
  const options = useDiaryTextOptions(glucoseUnit);
  const {control, isSaving, saveTarget, removeTarget} = useTargetForm(diary, target, options);

  return (
    <ScrollScreen
      title={t('target.title')}
      footer={<Button title={t('common:save')} isBusy={isSaving} onPress={saveTarget} />}>
      <OwnerRow profileId={diary.profileId} />
      {listSeriesFields(diary.type, glucoseUnit).map(({name, range}) => (
        <Card key={name}>
          <AppText role="heading" variant="rowTitle">
            {t(`fields.${name}`)}
          </AppText>
          <FieldRow minFieldWidth={150}>
            {LIMIT_NAMES.map(limit => (
              <FormTextField
                key={limit}
                control={control}
                name={`${name}.${limit}`}
                label={t(`target.${limit}`)}
                aria-label={`${t(`fields.${name}`)}: ${t(`target.${limit}`)} (${range.unit})`}
                unit={range.unit}
                inputMode={range.fractionDigits === 0 ? 'numeric' : 'decimal'}
              />
            ))}
          </FieldRow>
        </Card>
      ))}
      <Footnote text={t('target.explanation')} />
      {Object.keys(target).length > 0 && (
        <Button
          variant="dangerLink"
          icon={Trash}
          title={t('target.remove')}
          onPress={removeTarget}
        />
      )}
    </ScrollScreen>
  );
};

export const DiaryTargetScreen = ({route}: RootScreenProps<'DiaryTarget'>): ReactElement => {
  const {t} = useTranslation('diaries');
  // A notification can change the active profile while the form is open.
  const [diary] = useState({profileId: useActiveProfile().id, type: route.params.type});
  const query = useDiaryTarget(diary);

  return query.data ? (
    <TargetForm diary={diary} {...query.data} />
  ) : (
    <Screen title={t('target.title')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
};
