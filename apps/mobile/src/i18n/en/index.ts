import { account } from './account';
import { apiFailures } from './apiFailures';
import { backup } from './backup';
import { books } from './books';
import { common } from './common';
import { corrections } from './corrections';
import { failures } from './failures';
import { newVersion } from './newVersion';
import { problems } from './problems';
import { reports } from './reports';
import { settings } from './settings';
import { sync } from './sync';

export const en = {
  ...account,
  ...apiFailures,
  ...backup,
  ...books,
  ...common,
  ...corrections,
  ...failures,
  ...newVersion,
  ...problems,
  ...reports,
  ...settings,
  ...sync,
};
