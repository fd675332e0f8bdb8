/** What a planting started from. */
export const starts = {
  types: {
    tuber: 'Tuber',
    cutting: 'Cutting',
    seed: 'Seed',
    clump: 'Clump',
    overwintered: 'Overwintered',
  },
  counts: {
    tuber_one: '{{count, number}} tuber',
    tuber_other: '{{count, number}} tubers',
    cutting_one: '{{count, number}} cutting',
    cutting_other: '{{count, number}} cuttings',
    seed_one: '{{count, number}} seed',
    seed_other: '{{count, number}} seeds',
    clump_one: '{{count, number}} clump',
    clump_other: '{{count, number}} clumps',
    overwintered: '{{count, number}} overwintered',
  },
};
