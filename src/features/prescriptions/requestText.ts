import {parsePzn} from '@apobell/contract/productCodes';
import type {i18n} from 'i18next';

import {formatDate} from '../../shared/datetime/dateFormat';
import type {Medication} from '../medications/medication';
import type {Profile} from '../profiles/profileRepository';

const formatMedicationLine = ({name, productId}: Medication): string => {
  const pzn = productId && parsePzn(productId);
  return pzn ? `- ${name} (PZN ${pzn})` : `- ${name}`;
};

/** Writes one request for `medications`, grouped by person. It holds no notes, reasons or doses. */
export const formatRequestText = (
  medications: Medication[],
  profiles: Profile[],
  translator: i18n,
): string => {
  const t = translator.getFixedT(null, 'prescriptions', 'request.text');
  const paragraphs = profiles.flatMap(({id, name, birthDate}) => {
    const lines = medications.filter(({profileId}) => profileId === id).map(formatMedicationLine);
    const heading = birthDate
      ? t('personWithBirthDate', {name, date: formatDate(birthDate, 'medium', translator.language)})
      : t('person', {name});
    return lines.length > 0 ? [heading, ...lines].join('\n') : [];
  });
  return [
    t('greeting'),
    t('introduction', {count: medications.length}),
    ...paragraphs,
    t('closing'),
  ].join('\n\n');
};
