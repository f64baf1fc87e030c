export * from './check-in';
export * from './scales';
