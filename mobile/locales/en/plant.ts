export const plant = {
  title: 'Plant',
  missingTitle: 'This plant is not in your garden',
  missingMessage:
    'It was deleted, or it was added on another phone and has not arrived yet.',
  openGarden: 'Open my garden',
  variety: 'See it in the Library',
  varietyNamed: '{{name}} in the Library',
  bredBy: 'Bred by {{name}}',
  firstFrom: 'First from {{source}}, {{year}}',
  season: 'Season',
  otherYear: 'Another year',
  year: 'Year',
  showYear: 'Show this season',
  life: 'Over the years',
  usual: '{{days}} days to bloom on average, over {{count}} seasons',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
};
