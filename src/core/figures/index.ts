export * from './breakdown';
export * from './comparison';
export * from './figures';
export * from './loads';
export * from './markers';
export * from './series';
