export * from './attempts';
export * from './day';
export * from './edits';
export * from './proof';
export * from './steps';
export * from './task';
