import { named } from './named';

export const peopleKeys = {
  walkInJobs: named('walkInJobs'),
};
