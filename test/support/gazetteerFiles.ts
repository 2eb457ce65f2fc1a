import {gazetteerImporter} from '../../server/src/localities/gazetteerImporter';

/** Name, feature code, municipality key, population, position and alternate names. */
export const GAZETTEER_PLACES = [
  ['Berlin', 'PPLC', '11000000', 3_400_000, 52.52, 13.41],
  ['Spandau', 'PPLX', '11000000', 40_000, 52.55, 13.2],
  ['Kreuzberg', 'PPLX', '11000000', 150_000, 52.5, 13.4],
  ['Altstadt', 'PPLX', '11000000', 0, 52.54, 13.21],
  ['Munich', 'PPLA', '09162000', 1_500_000, 48.14, 11.58, 'Monaco di Baviera,München'],
  ['Schwabing', 'PPLX', '09162000', 0, 48.17, 11.59],
  ['Schwabing-Nord', 'PPLX', '09162000', 0, 48.19, 11.59],
  ['Altstadt', 'PPLX', '09162000', 0, 48.137, 11.576],
  ['Klocksin', 'PPL', '13071078', 450, 53.64, 12.54],
  ['Blücherhof', 'PPL', '13071078', 0, 53.62, 12.52],
  ['Berlin', 'PPL', '13071078', 0, 53.66, 12.56],
];

const buildGazetteerFile = (places = GAZETTEER_PLACES) =>
  places
    .map(([name, code, key, population, lat, lon, alternateNames = ''], id) => {
      const featureClass = code.startsWith('PPL') ? 'P' : 'H';
      const cells = [id, name, name, alternateNames, lat, lon, featureClass, code, 'DE'];
      return [...cells, '', '', '', '', key, population, '', '', '', '2026-06-11\n'].join('\t');
    })
    .join('');

export const importGazetteer = (api, places, options) =>
  api.importContent(gazetteerImporter, 'DE.txt', buildGazetteerFile(places), options);
