export const garden = {
  search: 'Search your garden',
  noMatches: 'No matches',
  statuses: {
    growing: 'Growing',
    stored: 'Stored',
    culled: 'Culled',
    gone: 'Gone',
  },
  picker: {
    none: 'No plants to choose from',
    retype: 'Check the spelling, or type less of the name.',
    add: 'Add plants on the Garden tab first.',
  },
  signInToAdd: 'Sign in to add {{name}} to your garden.',
  added: 'Added {{name}}',
  linked: 'Linked {{name}} to the Library',
  broughtBack_one: 'Brought back {{name}}',
  broughtBack_other: 'Brought back {{count}} plants',
  already: {
    separate: 'Separate stock',
    there: {
      title: '{{name}} is already in your garden',
      message:
        'Is this another season of it, or separate stock with records of its own?',
      same: 'Another season of it',
    },
    gone: {
      title: 'You grew {{name}} before',
      message:
        'Bring it back with its history, or start separate stock with records of its own?',
      same: 'Bring it back',
    },
  },
};
