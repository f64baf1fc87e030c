// The artwork is large, so what draws a figure imports ./figure itself.
export * from './heat';
export * from './marks';
export * from './regions';
