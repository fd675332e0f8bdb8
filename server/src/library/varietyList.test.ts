import { expect, test } from 'vitest';
import { readVarietyList } from './varietyList';

const read = (text: string, encoding?) =>
  readVarietyList(Buffer.from(text, encoding));

test.each([
  'name,form,colors,year\nCafé One,semi-cactus,red;dark pink,1928',
  '\uFEFFName;Form;Colours;Year\r\nCafé One;Semi Cactus;"Red; Dark Pink";1928\r\n',
  'Club list, 2026\n\nVariety\tColor\tForm\tIntroduced\n\n Café  One \tred/dark pink\tSEMICACTUS\t1928\n\t\t\t',
  'Name\n\nname,form,colors,year\nCafé One,semi-cactus,"red, dark pink",1928',
  'name,form,colors,year,size\nCafé One,semi-cactus,,1928,n/a\ncafe one,-,red;dark pink',
])('%j is read', text => {
  expect(read(text).entries).toEqual([
    {
      name: 'Café One',
      form: 'semi-cactus',
      formName: null,
      colors: ['red', 'dark pink'],
      sizeClass: null,
      hybridizer: null,
      year: 1928,
    },
  ]);
});

test("a society's form keeps its name, and unread columns are told", () => {
  expect(read('name,form,price\nOne,peony,4')).toMatchObject({
    entries: [{ form: 'other', formName: 'Peony' }],
    ignoredColumns: ['price'],
  });
});

test.each([
  ['', 'No header row'],
  ['One,ball\nTwo,ball', 'No header row'],
  ['name,color,colors\nOne,red,red', 'two columns for colors'],
  ['name,year\n\nOne,28', 'Row 3, year "28"'],
  ['name,form\n,ball', 'Row 2, name'],
  ['name,form\nOne,ball,red', 'Row 2 has more cells'],
  ['name,form\n"One,ball\nTwo,ball', 'Row 2 has a quotation mark'],
  [
    'name,form\nOne,ball\nONE,single',
    'Row 3 gives ONE another form than row 2',
  ],
])('%j is refused with %j', (text, message) => {
  expect(() => read(text)).toThrow(message);
});

test.each(['latin1', 'utf16le'])(
  '%s is refused rather than misread',
  encoding => {
    expect(() => read('name\nCafé', encoding)).toThrow('CSV UTF-8');
  }
);
