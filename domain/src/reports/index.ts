export * from './buckets';
export * from './periods';
