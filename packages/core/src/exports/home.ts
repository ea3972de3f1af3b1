export { readUpiId } from '../rules/upiId';
