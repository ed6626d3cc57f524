export * from './factories';
export * from './press';
export * from './render';
export * from './stubServer';
export * from './timers';
