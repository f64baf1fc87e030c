export * from './measure';
export * from './milestone';
export * from './series';
