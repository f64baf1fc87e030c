export * from './condition';
export * from './elapsed';
