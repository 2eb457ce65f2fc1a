import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useExternalLinks} from '../../features/links/useExternalLinks';
import {useChangeOrders} from '../../features/prescriptions/prescriptionHooks';
import {formatRequestText} from '../../features/prescriptions/requestText';
import {listUnorderedMedications, type SupplyGroup} from '../../features/prescriptions/supplyList';
import {useProfiles} from '../../features/profiles/useProfiles';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/buttons/Button';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';

type RequestFormProps = {group: SupplyGroup; onOrdered: () => void};

export const RequestForm = ({group, onOrdered}: RequestFormProps): ReactElement => {
  const {t, i18n} = useTranslation('prescriptions');
  const {colors} = useTheme();
  const profiles = useProfiles();
  const {composeEmail, shareMessage} = useExternalLinks();
  const ordering = useChangeOrders();
  const [medicationIds, setMedicationIds] = useState(() =>
    listUnorderedMedications(group).map(({id}) => id),
  );
  const isEmpty = medicationIds.length === 0;
  const [showsSelection, setShowsSelection] = useState(isEmpty);
  const medications = group.medications.filter(({id}) => medicationIds.includes(id));
  const message = {
    subject: t('request.text.subject'),
    body: formatRequestText(medications, profiles, i18n),
  };
  const email = group.practice?.email;

  const setSelected = (id: string, isSelected: boolean): void =>
    setMedicationIds(ids => (isSelected ? [...ids, id] : ids.filter(otherId => otherId !== id)));

  if (showsSelection) {
    return (
      <>
        <View style={styles.selection}>
          {group.medications.map(({id, name, profileId}) => (
            <SwitchRow
              key={id}
              title={name}
              subtitle={profiles.find(profile => profile.id === profileId)?.name}
              isOn={medicationIds.includes(id)}
              onChange={isOn => setSelected(id, isOn)}
            />
          ))}
        </View>
        <Button
          title={t('request.showText')}
          isDisabled={isEmpty}
          onPress={() => setShowsSelection(false)}
        />
      </>
    );
  }
  return (
    <>
      <View style={[styles.preview, {backgroundColor: colors.surfaceMuted}]}>
        <AppText selectable>{message.body}</AppText>
      </View>
      <Footnote text={t('request.nameHint')} />
      <Button title={t('request.select')} variant="link" onPress={() => setShowsSelection(true)} />
      <WrapRow>
        <Button
          title={t('request.share')}
          icon={Share}
          style={styles.action}
          onPress={() => shareMessage(message)}
        />
        {email && (
          <Button
            title={t('request.email')}
            icon={Mail}
            variant="tinted"
            style={styles.action}
            onPress={() => composeEmail(email, message)}
          />
        )}
      </WrapRow>
      <Button
        title={t('order.mark')}
        icon={Check}
        variant="secondary"
        isBusy={ordering.isPending}
        onPress={() => ordering.mutate({medicationIds, isOrdered: true}, {onSuccess: onOrdered})}
      />
    </>
  );
};

const styles = StyleSheet.create({
  selection: {marginHorizontal: -SPACING.gutter},
  preview: {padding: SPACING.row, borderRadius: RADIUS.card},
  action: {flexGrow: 1},
});
