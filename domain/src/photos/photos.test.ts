import { expect, it } from 'vitest';
import { photosByMonth } from './gallery';
import { fittedWidth } from './media';
import { readExifTime } from './takenAt';

it.each([
  ['2025:09:14 23:30:05', ['2025-09-14', 23, 30, 5]],
  ['2025-09-14T00:07:00+02:00', ['2025-09-14', 0, 7, 0]],
  [' 2025/09/14 08:15', ['2025-09-14', 8, 15, 0]],
  ['2025:09:14   :  :  ', ['2025-09-14', 12, 0, 0]],
])('reads the camera time %s', (text, parts) => {
  expect(Object.values(readExifTime(text))).toEqual(parts);
});

it.each(['0000:00:00 00:00:00', '    :  :  ', '2025:02:30 10:00:00', '', 7])(
  'finds no time in %j',
  text => expect(readExifTime(text)).toBeUndefined()
);

it('fits a picture to each size without enlarging it', () => {
  const widths = (width, height) =>
    ['full', 'thumb'].map(size => fittedWidth({ width, height }, size));
  expect(widths(4032, 3024)).toEqual([2560, 640]);
  expect(widths(3024, 4032)).toEqual([1920, 480]);
  expect(widths(400, 300)).toEqual([400, 400]);
  expect(widths(1, 9000)).toEqual([1, 1]);
});

it('sorts photos by when they were taken, not when they were added', () => {
  const photos = [
    ['today', '2026-10-15T16:00:00.000Z', '2026-10-15'],
    ['import', '2025-10-01T06:30:00.000Z', '2025-09-30'],
    ['earlier', '2026-10-02T16:00:00.000Z', '2026-10-02'],
  ].map(([id, takenAt, takenOn]) => ({ id, fields: { takenAt, takenOn } }));
  const months = photosByMonth(photos, photo => photo.fields.takenOn);
  expect(
    months.map(month => [month.firstDay, ...month.photos.map(({ id }) => id)])
  ).toEqual([
    ['2026-10-01', 'today', 'earlier'],
    ['2025-09-01', 'import'],
  ]);
});
