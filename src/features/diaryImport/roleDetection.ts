import type {MeasurementType} from '../diaries/diaryEntry';
import {
  type ColumnRole,
  type ColumnRoles,
  getReadingRole,
  isValueRole,
  parseLabel,
  VALUE_ROLE_TYPES,
} from './columnRoles';
import {findUnit} from './importUnits';
import type {TableSection} from './tableSections';

/** A column such as `Value` takes its diary from the section's title, or else is `defaultType`'s. */
const resolveValueColumn = (
  title: string,
  defaultType: MeasurementType | null,
): ColumnRole | null => {
  const {role} = parseLabel(title);
  if (isValueRole(role)) {
    return role;
  }
  return defaultType && getReadingRole(defaultType);
};

/** `lb` after `kg` repeats the same reading, whereas a second `kg` is another one. */
const isConvertedCopy = (roles: ColumnRoles, headers: string[], index: number): boolean => {
  const role = roles[index];
  return (
    isValueRole(role) &&
    findUnit(VALUE_ROLE_TYPES[role], headers[index]) !==
      findUnit(VALUE_ROLE_TYPES[role], headers[roles.indexOf(role)])
  );
};

export const detectRoles = (
  {title, headers}: TableSection,
  defaultType: MeasurementType | null,
): ColumnRoles => {
  const roles = headers.map(header => parseLabel(header).role);
  if (roles.includes('value') && roles.includes('measurementName')) {
    return roles;
  }
  const hasReadingColumn = roles.some(role => isValueRole(role) && role !== 'pulse');
  const hasPressureColumn = roles.includes('pressure') || roles.includes('systolic');
  return roles.map((role, index) => {
    if (role === 'value') {
      return hasReadingColumn ? null : resolveValueColumn(title, defaultType);
    }
    const isUnused =
      role === 'measurementName' ||
      role === 'status' ||
      (role === 'pulse' && hasReadingColumn && !hasPressureColumn) ||
      isConvertedCopy(roles, headers, index);
    return isUnused ? null : role;
  });
};
