export * from './listing';
export * from './model';
export * from './wording';
