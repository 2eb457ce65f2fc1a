import {readFileSync} from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import {MAKERS} from './genericProducts';
import type {PackShape} from './packShapes';

const MAKER_COUNT = 8;

type EverydayProductRow = {
  title: string;
  substance: string;
  strength: string;
  form: string;
  packSize: string;
  /** Completes the phrase "Bei …". */
  purpose: string;
  advice: string;
  shape: PackShape;
};

export type EverydayProduct = EverydayProductRow & {
  name: string;
  maker: string;
  /** The same for all pack sizes of one title. */
  serialNumber: number;
};

export const loadEverydayProducts = (): EverydayProduct[] => {
  const text = readFileSync(path.join(__dirname, 'everydayProducts.csv'), 'utf8');
  const rows = Papa.parse<EverydayProductRow>(text, {header: true, skipEmptyLines: true}).data;
  return rows.map(row => {
    const titleIndex = rows.findIndex(({title}) => title === row.title);
    const maker = MAKERS[titleIndex % MAKER_COUNT];
    return {...row, name: `${row.title} ${maker}`, maker, serialNumber: titleIndex + 1};
  });
};
