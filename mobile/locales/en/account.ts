export const account = {
  noName: 'No name yet',
  member: 'Garden+',
  free: 'Free account',
  moderator: 'Moderator',
  editProfile: 'Edit profile',
  displayName: 'Display name',
  displayNameHint:
    'Others see it on your listings, reviews and Library photos.',
  state: 'State',
  stateHint: 'The Market uses it to find what ships to you.',
  noState: 'Not set',
  yourGarden: 'Your garden',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  terms: 'Terms',
  privacy: 'Privacy',
  acceptTerms: 'By signing in you accept the terms.',
  delete: 'Delete account',
  deleteMine: 'Delete my account',
  deleteWhat: 'Everything goes with it',
  deleteDetail:
    'Your garden, crosses, counts, map and photos are deleted, and so are the photos you gave the Library. A Garden+ subscription must be canceled in its store.',
  deleteTitle: 'Delete {{email}}?',
  deleteForGood: 'Delete for good',
  deleted: 'Your account has been deleted',
};

export const moderation = {
  title: 'Moderation queue',
  sent: 'Sent',
  enlarge: 'Enlarge the photo',
  empty: 'Nothing is waiting',
  emptyHelp: 'Library photos, new names, reports and disputes come here.',
};

export const contributions = {
  photos: "Growers' photos",
  none: 'No grower has shared a photo of this yet.',
  contribute: 'Contribute photo',
  why: 'A moderator looks at it first. Then everyone sees a copy, credited to your display name.',
  takeOrPick: 'Take or choose a photo',
  fromGarden: 'Or one from your garden',
  chosen: 'The chosen photo',
  send: 'Send this photo',
  sent: 'Thank you. Your photo is waiting for a moderator.',
  pending: 'Waiting',
  credit: 'Photo: {{name}}',
  aGrower: 'a grower',
  suggest: 'Suggest for the Library',
  suggested: 'Sent to the moderators',
};
