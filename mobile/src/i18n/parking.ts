import { commonStrings, formatCount } from './common';

const OPEN_SETTINGS = 'Open Settings';

export const locationStrings = {
  searching: 'Finding your position…',
  problems: {
    undetermined: {
      title: 'Use this phone’s location',
      message: 'It marks where a car is parked and guides you back to it. Prepline never tracks you.',
      action: 'Use my location',
    },
    denied: {
      title: 'Location permission needed',
      message: 'In Settings, let Prepline use your location while the app is open.',
      action: OPEN_SETTINGS,
    },
    services_off: {
      title: 'Location is switched off',
      message: 'Turn on location services in this phone’s settings, then come back.',
      action: OPEN_SETTINGS,
    },
    approximate: {
      title: 'Precise location needed',
      message: 'An approximate location can be a mile out. Turn on precise location for Prepline.',
      action: OPEN_SETTINGS,
    },
    timed_out: {
      title: 'GPS position not available — try outdoors',
      message: 'Roofs and walls block the signal.',
      action: commonStrings.retry,
    },
  },
  formatAccurate: (accuracy: string) => `Accurate to ${accuracy}`,
  formatWeakSignal: (accuracy: string) => `Weak GPS signal: ${accuracy}`,
};

export const parkingStrings = {
  title: 'Record parking',
  parked: 'Parked',
  vehiclePin: 'Vehicle position',
  moveHint: 'Tap the map, or hold and drag the pin, to adjust.',
  weakSignalHint: 'Wait a moment for a better one, or save it as it is.',
  placedByHand: 'Pin placed by hand',
  resetPin: 'Move the pin back to my position',
  bayNote: 'Bay note',
  bayNotePlaceholder: 'Such as Row C, 14',
  bayNoteOnlyHint: 'Car indoors? Save the bay note on its own.',
  bayNoteRequired: 'There is no position yet, so choose or type a bay note',
  savePosition: 'Save position',
  saveBayNote: 'Save bay note only',
  saved: 'Parking saved',
};

export const findStrings = {
  title: 'Find vehicle',
  formatLink: (plate: string, bay: string) => `Find ${plate}: ${bay}`,
  userPosition: 'Your position',
  relativeDirections: [
    'Straight ahead',
    'Ahead, to your right',
    'To your right',
    'Behind, to your right',
    'Behind you',
    'Behind, to your left',
    'To your left',
    'Ahead, to your left',
  ],
  compassPoints: ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'],
  north: 'N',
  formatBearing: (compassPoint: string, degrees: number) => `Head ${compassPoint} (${degrees}°)`,
  formatMiles: (miles: string) => `${miles} miles`,
  arrivedTitle: 'You’re there',
  arrivedMessage: 'It should be within a few bays of you.',
  formatRoughPosition: (accuracy: string) => `Saved with a weak GPS signal: ${accuracy}`,
  bay: 'Bay',
  formatParkedBy: (timeAgo: string, name: string) => `Parked ${timeAgo} by ${name}`,
  bayNoteOnlyTitle: 'Go by the bay note',
  bayNoteOnlyMessage: 'Saved without a GPS position, so it may be indoors.',
  unparkedTitle: 'No parking recorded',
  unparkedMessage: 'When you find it, record where it is for the next person.',
  moved: 'I’ve moved it',
};

export const lotMapStrings = {
  formatCluster: (count: number) => `${formatCount(count, 'vehicle')} here`,
  formatUnlisted: (count: number) => `And ${count} more. Search to narrow them down.`,
  formatUnmapped: (count: number) => `${count} with no position`,
  showAll: 'Show the whole site',
  emptyTitle: 'No positions to show',
  emptyMessage: 'A vehicle appears here once someone records its parking outdoors.',
  unavailableTitle: 'The map is not set up in this app',
  unavailableMessage: 'Tap a vehicle’s bay in the list for its distance and direction.',
};

export const sitePositionStrings = {
  label: 'Position',
  hint: 'Optional. Set it while you are at the site.',
  locate: 'Use my position',
};
