export const EMERGENCY_NUMBERS = {
  emergency: '112',
  doctor: '116117',
  mobileDutyLine: '22833',
  landlineDutyLine: '0800 00 22833',
} as const;

export const DUTY_SEARCH_URL = 'https://www.aponet.de/apotheke/notdienstsuche';
