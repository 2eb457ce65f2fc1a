import type {TFunction} from 'i18next';

import {type Regimen, regimenSchema} from './regimen';

/** Messages by path, such as `phases.0.intakeTimes.1.amount`. */
export type RegimenErrors = Record<string, string | undefined>;

/** Each invalid field has the message under its own name in `regimen.errors`. */
export const getRegimenErrors = (regimen: Regimen, t: TFunction<'medications'>): RegimenErrors => {
  const messages: RegimenErrors = t('regimen.errors', {returnObjects: true});
  const issues = regimenSchema.safeParse(regimen).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({path}) => [path.join('.'), messages[String(path.at(-1))]]),
  );
};
