export * from './jobActions';
export * from './processActions';
export * from './settingsActions';
export * from './timeActions';
export * from './vehicleActions';
