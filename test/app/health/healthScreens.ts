import {storeMedication} from '../../support/medicationBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {renderApp} from '../../support/renderApp';
import {pressButton, pressTab} from '../../support/userActions';

export const AS_NEEDED = {
  id: 'ibuprofen',
  name: 'Ibuprofen',
  frequency: {kind: 'asNeeded'},
  times: [],
};
export const BENS_MEDICATION = {id: 'cetirizin', name: 'Cetirizin', profileId: 'ben'};

const CREATION_TIME = new Date('2027-01-01T00:00+01:00');

/** Stores the medications on 1 January 2027, and opens the screen on 11 January at 10:00. */
export const openMyHealth = async (medications = [{}], deviceState = {}) => {
  const app = await renderApp({
    profiles: [ANNA, BEN],
    deviceState: {currentTime: new Date('2027-01-11T10:00+01:00'), ...deviceState},
    seedRecords: ({database, clock}) => {
      const services = {database, clock: {...clock, getCurrentTime: () => CREATION_TIME}};
      return Promise.all(medications.map(medication => storeMedication(services, medication)));
    },
  });
  await pressTab('My Health');
  return app;
};

export const openToday = async (medications, deviceState) => {
  const app = await openMyHealth(medications, deviceState);
  await pressButton(/^Today/);
  return app;
};
