export * from './listing';
export * from './model';
export * from './reminder-leads';
export * from './wording';
