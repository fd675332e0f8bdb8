import { addDays, type Day } from '@dahlia/domain/common/days';
import { derivedId } from '@dahlia/domain/common/ids';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Seeded choices, so that one seed always gives one garden. */
export class Chance {
  private readonly generator;
  private ids = 0;

  constructor(private readonly seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  id(): string {
    return derivedId('sample', this.seed, this.ids++);
  }

  between(least: number, most: number): number {
    return uniformInt(this.generator, least, most);
  }

  percent(share: number): boolean {
    return this.between(1, 100) <= share;
  }

  oneOf<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)] as Item;
  }

  dayAfter(day: Day, least: number, most: number): Day {
    return addDays(day, this.between(least, most));
  }
}
