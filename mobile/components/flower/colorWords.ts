import type { Marking } from './petals';

export const WHITE = '#fbf7ee';

/** Petal colors by the words that societies, catalogs and growers use. */
export const HUES = new Map(
  Object.entries({
    white: WHITE,
    ivory: '#faf1dc',
    cream: '#f9ebc8',
    champagne: '#f2dcc0',
    beige: '#e8d0b3',
    buff: '#ecc997',
    mocha: '#cfa78f',
    lemon: '#f9e66b',
    yellow: '#fbd444',
    gold: '#f2b733',
    golden: '#f2b733',
    honey: '#e9b05a',
    amber: '#eea13c',
    apricot: '#f9b678',
    peach: '#fbbd9c',
    peachy: '#fbbd9c',
    orange: '#f78a35',
    tangerine: '#f8853c',
    salmon: '#f79a85',
    coral: '#f67e6c',
    bronze: '#d68c4c',
    caramel: '#d39a60',
    copper: '#cb733f',
    terracotta: '#c96a4a',
    rust: '#b9542f',
    brown: '#8f5a3c',
    blush: '#f8d5cf',
    pink: '#f5a0bc',
    rose: '#ea7c9c',
    watermelon: '#f06c7e',
    'dark pink': '#e2558d',
    'hot pink': '#ee4b96',
    fuchsia: '#d93a92',
    fuschia: '#d93a92',
    magenta: '#c63389',
    cerise: '#d8326f',
    raspberry: '#c42f5e',
    scarlet: '#e63b2c',
    red: '#de343c',
    cherry: '#c8243f',
    crimson: '#b9203c',
    ruby: '#ae1f42',
    cranberry: '#a82445',
    'dark red': '#931d39',
    burgundy: '#841f40',
    wine: '#841f46',
    merlot: '#7c1e3b',
    maroon: '#7c1f30',
    chocolate: '#68292b',
    black: '#621d34',
    plum: '#833468',
    purple: '#9c48a8',
    violet: '#8f55bd',
    mauve: '#c68fb4',
    lilac: '#d4aee2',
    lavender: '#c5a3e2',
    blue: '#ab9fe0',
    green: '#bcd482',
    lime: '#d3e27d',
  })
);

/** Words that mix a hue with another color, and by how much. */
export const MODIFIERS = new Map<string, [string, number]>(
  Object.entries({
    dark: ['#33081f', 0.34],
    deep: ['#33081f', 0.24],
    burnt: ['#5c1c0c', 0.3],
    dusty: ['#b5a09c', 0.4],
    antique: ['#c4ab94', 0.4],
    soft: [WHITE, 0.3],
    light: [WHITE, 0.4],
    pastel: [WHITE, 0.45],
    pale: [WHITE, 0.5],
  })
);

export interface Coloring {
  main: string;
  second: string | null;
  marking: Marking;
}

/** Pattern classes, each with typical hues for when the variety names none. */
export const PATTERNS: [RegExp, Coloring][] = [
  [
    /variegated|stripe|streak|speckle|splash/,
    { main: '#f7cfdc', second: '#b02a5e', marking: 'streaks' },
  ],
  [/\bbi ?colou?r|\btip/, { main: '#c62a45', second: WHITE, marking: 'tips' }],
  [/flame/, { main: '#ea4a2e', second: '#fccb3c', marking: 'throat' }],
  [/dark blend/, { main: '#c23f74', second: '#f5a24e', marking: 'throat' }],
  [/blend/, { main: '#f6b5bc', second: '#fbe6b4', marking: 'throat' }],
];
