export type * from './contract';
export * from './files';
