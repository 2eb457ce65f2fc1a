import {parsePhoneNumberFromString} from 'libphonenumber-js';

/** Groups a German number as people read it out. Any other text is returned unchanged. */
export const formatPhoneNumber = (phoneNumber: string): string => {
  const parsedNumber = parsePhoneNumberFromString(phoneNumber, 'DE');
  return parsedNumber?.country === 'DE' ? parsedNumber.formatNational() : phoneNumber;
};
