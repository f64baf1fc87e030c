export * from './alert';
export * from './facts';
export * from './planner';
export * from './preferences';
export * from './queue-changes';
