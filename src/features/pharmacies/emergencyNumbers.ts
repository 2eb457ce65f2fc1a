export const EMERGENCY_NUMBERS = {
  emergency: '112',
  doctor: '116117',
  dutyLine: '0800 00 22833',
} as const;
