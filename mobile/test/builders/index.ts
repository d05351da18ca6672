export * from './mutations';
export * from './records';
export * from './reducerHarness';
export * from './ruleSets';
