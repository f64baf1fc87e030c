// The writer is large and only the report's screens need it, so they import ./report themselves.
export * from './choices';
export * from './content';
export * from './layout/paper';
export * from './saved';
