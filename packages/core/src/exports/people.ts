export { isPhoneLike } from '../search/keys';
export { addToCustomer, type NewCustomerInput } from '../store/commands/customers';
export { listPossibleDoubles } from '../store/queries/namesakes';
export { listUnevenWalkInJobs } from '../store/queries/unevenJobs';
export { WALK_IN_VALUES } from '../store/walkInRow';
