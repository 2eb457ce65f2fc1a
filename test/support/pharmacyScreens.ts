import {screen} from '@testing-library/react-native';

import {buildPharmacyResponse} from './pharmacyBuilders';
import {renderApp} from './renderApp';
import {typeText} from './userActions';

export const TUESDAY_NIGHT = new Date('2027-01-12T02:00+01:00');

/** `response` holds overrides of the search response, or maps the query parameters to them. */
export const renderPharmacies = (response = {}, deviceState = {}, routes = {}) =>
  renderApp({
    deviceState,
    routes: {
      '/pharmacies': parameters =>
        buildPharmacyResponse(typeof response === 'function' ? response(parameters) : response),
      ...routes,
    },
  });

export const searchPlace = text => typeText('Place or postcode', text);

export const findPharmacyRow = name =>
  screen.findByRole('button', {name: new RegExp(`^${name}, `)});
