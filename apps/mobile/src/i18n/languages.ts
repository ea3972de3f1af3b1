// One line for each language, named by its ISO 639 code, as its folder is.
export { en } from './en';
export { hi } from './hi';
