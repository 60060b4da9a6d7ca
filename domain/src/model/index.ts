export * from './account';
export * from './activity';
export * from './damage';
export * from './fields';
export * from './job';
export * from './settings';
export * from './time';
export * from './vehicle';
