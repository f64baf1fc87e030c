export * from './change';
export * from './edit';
export * from './fold';
