export * from './comparison';
export * from './figures';
export * from './markers';
export * from './series';
