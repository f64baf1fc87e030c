export * from './archive';
export * from './format';
export * from './json';
export * from './rows';
