import { account } from './account';
import { books } from './books';
import { common } from './common';
import { failures } from './failures';
import { reports } from './reports';

export const en = { ...common, ...account, ...books, ...reports, ...failures };
