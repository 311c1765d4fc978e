export const backup = {
  title: 'Backup and restore',
  create: {
    title: 'Back up',
    contents_one: 'One file with your {{count}} log, your locations and your settings.',
    contents_other: 'One file with your {{count, number}} logs, your locations and your settings.',
    privacy: 'The file has no password. Anyone who has it can read your logs, so keep it somewhere private.',
    action: 'Save a backup',
    failed: 'The backup was not saved. Check that your phone has free space, then try again.',
  },
  deviceOnly: {
    title: 'Also include',
    readings: 'Barometer readings',
    hint: 'These records are kept only on this phone. A backup is the only way to move them to another.',
  },
  restore: {
    title: 'Restore',
    hint: 'Adds what is in a backup to this phone. Nothing is deleted.',
    choose: 'Choose a backup',
    question: 'Restore this backup?',
    summary_one: 'It was saved on {{date}} and holds {{count}} log. Your newer logs and edits stay as they are.',
    summary_other:
      'It was saved on {{date}} and holds {{count, number}} logs. Your newer logs and edits stay as they are.',
    confirm: 'Restore',
    done: 'Backup restored',
    added_one: '{{count}} log was added.',
    added_other: '{{count, number}} logs were added.',
    nothingAdded: 'All of its logs were already on this phone.',
    skippedLocations_one: '{{count}} location was left out because your list is full.',
    skippedLocations_other: '{{count}} locations were left out because your list is full.',
  },
  errors: {
    tooLarge: 'This file is over the limit of {{megabytes}} MB. Nothing was changed.',
    notBackup: 'This is not a Pressure Log backup. Nothing was changed. For a CSV file, use “Import a diary”.',
    damaged: 'This backup is damaged or incomplete. Nothing was changed. Try another copy of the file.',
    newerVersion:
      'This backup is from a newer version of Pressure Log. Nothing was changed. Update the app, then try again.',
    failed:
      'The restore did not finish. Check that the file is downloaded and your phone has free space, then try again.',
  },
};
