export * from './average';
export * from './day';
export * from './sleep';
export * from './store';
