export const common = {
  appName: 'Pressure Log',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading…',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
  today: 'Today',
  yesterday: 'Yesterday',
  pro: 'Pro',
  currentLocation: 'Current location',
  dateRange: '{{start}} – {{end}}',
  listSeparator: ', ',
  saveFailed: 'That change was not saved. Check that your phone has free space, then try again.',
  screenError: { title: 'This screen could not be shown', message: 'Your saved logs are not affected.' },
  storageError: {
    title: 'Your logs could not be opened',
    message:
      'Nothing has been changed or deleted. Try again. If this keeps happening, restart your phone and update the app.',
  },
};
