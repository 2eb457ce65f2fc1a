import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  type ColumnRole,
  type ColumnRoles,
  hasRequiredColumns,
  isValueRole,
  SELECTABLE_ROLES,
} from '../../features/diaryImport/columnRoles';
import type {ImportSection} from '../../features/diaryImport/importFile';
import {AppText} from '../../shared/ui/AppText';
import {Banner} from '../../shared/ui/feedback/Banner';
import {PickerField} from '../../shared/ui/fields/PickerField';
import {Card} from '../../shared/ui/layout/Card';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {truncateCell} from './truncateCell';

const NO_ROLE = 'none';

type SectionCardProps = {section: ImportSection; onChangeRoles: (roles: ColumnRoles) => void};

/** Says how the columns of one table are read, and lets the user choose. */
export const SectionCard = ({section, onChangeRoles}: SectionCardProps): ReactElement => {
  const {t} = useTranslation(['diaryImport', 'diaries']);
  const {headers, roles, samples, rows} = section;
  const isComplete = hasRequiredColumns(roles);
  const [isEditing, setIsEditing] = useState(!isComplete);
  const title = t('columns.title', {rowNumber: rows[0].rowNumber});
  const actionTitle = t(isEditing ? 'columns.hide' : 'columns.choose');
  const columns = headers
    .map((header, index) => ({
      index,
      name: truncateCell(header) || t('columns.unnamed', {number: index + 1}),
      role: roles[index],
    }))
    .filter(({index}) => samples[index] !== '');
  const importedNames = columns.filter(({role}) => role !== null).map(({name}) => name);
  const ignoredNames = columns.filter(({role}) => role === null).map(({name}) => name);

  const formatRole = (role: ColumnRole): string =>
    role === 'pressure' || !isValueRole(role) ? t(`roles.${role}`) : t(`diaries:columns.${role}`);
  const listOptions = (
    role: ColumnRole | null,
  ): {value: ColumnRole | typeof NO_ROLE; title: string}[] =>
    [...new Set([NO_ROLE, ...SELECTABLE_ROLES, role ?? NO_ROLE] as const)].map(value => ({
      value,
      title: value === NO_ROLE ? t('roles.none') : formatRole(value),
    }));
  const changeRole = (columnIndex: number, newRole: ColumnRole | null): void =>
    onChangeRoles(roles.map((role, index) => (index === columnIndex ? newRole : role)));

  return (
    <>
      <SectionHeading
        title={title}
        action={{
          title: actionTitle,
          label: `${actionTitle}: ${title}`,
          onPress: () => setIsEditing(!isEditing),
        }}
      />
      <Card>
        {isEditing &&
          columns.map(({index, name, role}) => (
            <PickerField
              key={index}
              label={name}
              hint={t('columns.sample', {value: truncateCell(samples[index])})}
              options={listOptions(role)}
              value={role ?? NO_ROLE}
              onChange={value => changeRole(index, value === NO_ROLE ? null : value)}
            />
          ))}
        {!isComplete && <Banner tone="warning" message={t('columns.incomplete')} />}
        {isComplete && !isEditing && (
          <>
            <AppText variant="button">{importedNames.join(' · ')}</AppText>
            {ignoredNames.length > 0 && (
              <AppText variant="metadata" color="textSecondary">
                {t('columns.ignored', {count: ignoredNames.length, names: ignoredNames.join(', ')})}
              </AppText>
            )}
          </>
        )}
      </Card>
    </>
  );
};
