export * from './axes';
export * from './periods';
export * from './shapes';
