export * from './limits';
export * from './pull';
export * from './push';
