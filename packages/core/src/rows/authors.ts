import { fieldsOf, type Stamped } from './types';

/** The id of the member who made a row, if its table keeps that. */
export const authorOf = (row: object) => fieldsOf(row).createdBy as string | undefined;

/** The row under the author that `other` has. The server takes no change of author. */
export const withAuthorOf = <Row extends Stamped>(other: Stamped, row: Row): Row =>
  'createdBy' in other ? { ...row, createdBy: other.createdBy } : row;
