import { ageing } from './ageing';
import { corrections } from './corrections';
import { counter } from './counter';
import { drawer } from './drawer';
import { lists } from './lists';
import { search } from './search';
import { summaries } from './summaries';

export const second = [corrections, counter, search, lists, summaries, drawer, ageing].join(';');
