export * from './common-names';
export * from './suggest';
