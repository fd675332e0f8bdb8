import { COLORS } from '@dahlia/domain/library/variety';
import {
  bloomBackdrop,
  bloomColor,
  readColoring,
} from '@/components/flower/coloring';
import { lightness } from '@/components/flower/tones';

const unknown = bloomColor([]);

describe('reading color words', () => {
  it.each(['peach', 'Coral', 'BLUSH', ' cream ', 'burgundy', 'salmon-pink'])(
    'knows "%s"',
    word => expect(bloomColor([word])).not.toBe(unknown)
  );

  it.each(['', 'gorgeous', 'dark', 'constructor'])(
    'stays neutral for "%s"',
    word => expect(bloomColor([word])).toBe(unknown)
  );

  it('darkens and lightens a hue', () => {
    const of = color => lightness(bloomColor([color]));
    expect(of('Dark Purple')).toBeLessThan(of('purple'));
    expect(of('pale purple')).toBeGreaterThan(of('purple'));
  });

  it.each([
    [['bicolor', 'purple', 'white']],
    [['purple', 'white']],
    [['Purple/White']],
    [['purple with white tips']],
  ])('tips the petals for %j', colors => {
    expect(readColoring(colors)).toEqual({
      main: bloomColor(['purple']),
      second: bloomColor(['white']),
      marking: 'tips',
    });
  });

  it('prefers a named hue to the one typical of a pattern', () => {
    expect(bloomColor(['light blend', 'yellow'])).toBe(bloomColor(['yellow']));
  });

  it.each(COLORS)('sets %s off from its tile in both themes', color => {
    for (const isDark of [false, true]) {
      const tile = lightness(bloomBackdrop([color], isDark));
      expect(tile < 0.5).toBe(isDark);
      const gap = Math.abs(tile - lightness(bloomColor([color])));
      expect(gap).toBeGreaterThan(0.05);
    }
  });
});
