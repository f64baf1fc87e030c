export * from './answers';
export * from './entries';
export * from './plan-changes';
export * from './plans';
export * from './supply';
export * from './views';
export * from './zone';
