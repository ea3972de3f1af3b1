export * from '../accountant/files';
export * from '../accountant/spans';
export * from '../dialNumber';
export * from '../store/summary/ageing';
