export * from './common';
export * from './membership';
export * from './signIn';
export * from './sync';
export * from './traits';
export * from './stock';
export * from './garden';
export * from './starts';
