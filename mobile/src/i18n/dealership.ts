export const dealershipStrings = {
  title: 'Dealership details',
  name: 'Dealership name',
  timeZone: 'Time zone',
  timeZoneHint: 'Sets where days and weeks begin in timesheets and reports.',
  timeZoneNames: {
    'Europe/London': 'United Kingdom',
    'Europe/Dublin': 'Ireland',
    'Europe/Isle_of_Man': 'Isle of Man',
    'Europe/Jersey': 'Jersey',
    'Europe/Guernsey': 'Guernsey',
    'Europe/Gibraltar': 'Gibraltar',
  } as Record<string, string>,
  deviceTimeZone: 'This phone’s time zone',
  targetDays: 'Target days to ready',
  targetDaysHint: 'A car that takes longer than this from check-in shows as overdue.',
  autoArchiveDays: 'Days before archiving',
  autoArchiveDaysHint: 'A ready car that is untouched for this long moves to the archive.',
};

export const siteStrings = {
  title: 'Sites',
  introduction: 'Each vehicle and shift belongs to a site. A site can be renamed but not removed.',
  add: 'Add site',
  edit: 'Edit site',
  name: 'Site name',
  nameHint: 'The town or branch name.',
  positionSet: 'Position set',
  positionMissing: 'No position yet',
  missingTitle: 'Site not available',
  missingMessage: 'It is not one of this dealership’s sites.',
};
