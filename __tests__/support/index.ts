export * from './factories';
export * from './render';
export * from './stubServer';
