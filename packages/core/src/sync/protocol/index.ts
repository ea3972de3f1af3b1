export * from './api';
export * from './failures';
export * from './messages';
export * from './sameServer';
