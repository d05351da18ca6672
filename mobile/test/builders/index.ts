export * from './mutations';
export * from './records';
