import { expect, test } from 'vitest';
import { readClassification, readSize } from './classification';

test.each([
  ['3006', 'decorative', 'small', ['red']],
  ['210', 'semi-cactus', 'giant', ['light blend']],
  ['6111', 'ball', 'miniature', ['bronze']],
  ['B-FD-Y 3206', 'semi-cactus', 'small', ['red']],
  ['MCO-Y 9102', 'collarette', 'mignon', ['yellow']],
  ['S-DB R/O 9613', 'single', null, ['dark blend', 'red', 'orange']],
  ['bb fd dkr', 'decorative', 'small', ['dark red']],
  ['P-P', 'pompon', 'mignon', ['pink']],
  ['(P)', 'other', null, []],
  ['(S-c)', 'semi-cactus', null, []],
  ['(Sin/DwB)', 'single', null, []],
  ['Ball', 'ball', null, []],
  ['Large pompon', 'pompon', 'miniature', []],
  ['Small decorative', 'decorative', 'small', []],
])('%s is read', (text, form, sizeClass, colors) => {
  expect(readClassification(text)).toMatchObject({ form, sizeClass, colors });
});

test.each(['Dinnerplate', '3016', '9901', 'ball or so'])(
  '%s is no class',
  text => expect(readClassification(text)).toBeUndefined()
);

test.each([
  ['<2 in', 'mignon'],
  ['4 in', 'miniature'],
  ['4-6"', 'small'],
  ['10+ in', 'giant'],
  ['18 cm', 'medium'],
  ['BB', 'small'],
  ['5', undefined],
])('the size %s is %s', (text, size) => expect(readSize(text)).toBe(size));
