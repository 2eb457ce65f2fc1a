import type {Publisher} from '../../src/shared/dependencies/dependencies';

export const SAMPLE_PUBLISHER: Publisher = {
  name: 'Beispiel GmbH (Demo)',
  address: 'Musterstraße 1, 10115 Berlin',
  email: 'kontakt@example.com',
  phone: '+49 30 23125000',
  privacyEmail: 'datenschutz@example.com',
  representative: 'Erika Mustermann',
  register: 'Amtsgericht Musterstadt, HRB 00000',
  vatId: 'DE000000000',
};
