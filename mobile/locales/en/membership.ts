export const membership = {
  upgradeTitle: 'Upgrade to Garden+',
  join: 'Join Garden+',
  localPrice: 'One year. This is a local server, so no money moves.',
  notSold: 'Garden+ is sold through the app stores, and is not set up here.',
  joined: 'Welcome to Garden+',
  until: 'You are a member until {{day}}.',
  ended:
    'Your membership ended on {{day}}. Everything you recorded is still here.',
  restore: 'Restore purchases',
  restored: 'Your membership is in place',
  nothingToRestore: 'No active purchase was found',
  benefits: {
    stock: 'Count tubers at digging, and always know what is in store',
    cuttings:
      'Follow cuttings from taken to planted, and see the share in bloom',
    limits: 'No limit on seedlings or on flowers on the map',
    export: 'Download your whole collection as a spreadsheet',
  },
};
