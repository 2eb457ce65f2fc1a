import {readFileSync} from 'node:fs';

import Papa from 'papaparse';

import {getPhoneticKey} from '../../server/src/products/search/spelling';
import {LISTED_SUBSTANCES} from '../../server/src/substances/substanceGroups';
import {getRealDataPath} from '../support/realData';

/** Equal for a German and an English name, such as `alendronsäure` and `alendronic acid`. */
const getNameKey = name => {
  const [firstWord] = /[\p{L}\d-]+/u.exec(name.replace('ic acid', 'säure'));
  return getPhoneticKey(firstWord.replace(/e$/, ''));
};

it('puts each substance that the ATC classification names into one of its ATC classes', () => {
  const fileText = readFileSync(getRealDataPath('substances/who-atc-ddd-2026-04-25.csv'), 'utf8');
  const rows = Papa.parse(fileText, {header: true, skipEmptyLines: true}).data.map(row => ({
    key: getNameKey(row.atc_name),
    code: row.atc_code,
  }));
  const substances = LISTED_SUBSTANCES.map(({pattern, group}) => {
    const key = getNameKey(pattern);
    return {
      pattern,
      classes: group.atc,
      codes: rows.filter(row => row.key === key).map(({code}) => code),
    };
  }).filter(({codes}) => codes.length > 0);

  const disagreements = substances.filter(
    ({classes, codes}) => !codes.some(code => classes.some(atcClass => code.startsWith(atcClass))),
  );

  expect(substances.length).toBeGreaterThan(800);
  expect(disagreements).toEqual([]);
});
