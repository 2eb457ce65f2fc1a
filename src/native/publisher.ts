import {
  PRIVACY_EMAIL,
  PUBLISHER_ADDRESS,
  PUBLISHER_EMAIL,
  PUBLISHER_NAME,
  PUBLISHER_PHONE,
  PUBLISHER_REGISTER,
  PUBLISHER_REPRESENTATIVE,
  PUBLISHER_VAT_ID,
} from '@env';

import type {Publisher} from '../shared/dependencies/dependencies';

/** metro.config.js refuses a release bundle in which this would be null. */
export const publisher: Publisher | null =
  PUBLISHER_NAME && PUBLISHER_ADDRESS && PUBLISHER_EMAIL && PUBLISHER_PHONE && PRIVACY_EMAIL
    ? {
        name: PUBLISHER_NAME,
        address: PUBLISHER_ADDRESS,
        email: PUBLISHER_EMAIL,
        phone: PUBLISHER_PHONE,
        privacyEmail: PRIVACY_EMAIL,
        representative: PUBLISHER_REPRESENTATIVE,
        register: PUBLISHER_REGISTER,
        vatId: PUBLISHER_VAT_ID,
      }
    : null;
