import {parseCsvTable} from '@apobell/contract/csv/csvTable';

const LAYOUT = {columns: {id: ['pzn'], packSize: []}, requiredColumns: ['id']};

describe('parseCsvTable', () => {
  it.each([
    ['commas', 'id,pack_size\n1,20 St\n'],
    ['semicolons and CRLF', 'id;pack_size\r\n1;20 St\r\n'],
    ['tabs', 'id\tpack_size\n1\t20 St'],
    ['a byte order mark', '\uFEFF"id",pack_size\n1,20 St\n'],
    ['another header spelling and order', 'Pack Size, PZN\n20 St, 1\n'],
    ['a title and empty rows', 'Products, January\n\nid;pack_size\n;\n1;20 St\n\n'],
  ])('reads a file with %s', (_variant, text) => {
    expect(parseCsvTable(text, LAYOUT).rows.map(row => row.values)).toEqual([
      {id: '1', packSize: '20 St'},
    ]);
  });

  it('counts title and empty rows in the row number', () => {
    expect(parseCsvTable('Title\n\nid,pack_size\n\n1,20\n', LAYOUT).rows[0].rowNumber).toBe(5);
  });

  it('flags a row that an unquoted decimal comma has shifted', () => {
    expect(parseCsvTable('id,pack_size\n1,2,5 ml\n', LAYOUT).rows[0].hasExtraCells).toBe(true);
  });

  it.each([
    ['no content', '', 'required columns: id'],
    ['a missing column', 'name,pack_size\nA,1\n', 'required columns: id'],
    ['a repeated column', 'id,pzn\n1,2\n', 'column id twice'],
    ['an unclosed quote', 'id,pack_size\n1,"20', 'Row 2'],
    ['a truncated last row', 'id,pack_size\n1,20\n2', 'truncated'],
  ])('names the cause for a file with %s', (_fault, text, expectedMessage) => {
    expect(() => parseCsvTable(text, LAYOUT)).toThrow(expectedMessage);
  });
});
