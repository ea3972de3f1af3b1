import type { en } from '../en';
import type { Translation } from '../Translation';
import { account } from './account';
import { apiFailures } from './apiFailures';
import { backup } from './backup';
import { collect } from './collect';
import { common } from './common';
import { corrections } from './corrections';
import { counter } from './counter';
import { customers } from './customers';
import { drawer } from './drawer';
import { failures } from './failures';
import { home } from './home';
import { kinds } from './kinds';
import { language } from './language';
import { newVersion } from './newVersion';
import { problems } from './problems';
import { reports } from './reports';
import { settings } from './settings';
import { statement } from './statement';
import { sync } from './sync';

export const hi: Translation<typeof en> = {
  ...account,
  ...apiFailures,
  ...backup,
  ...collect,
  ...common,
  ...corrections,
  ...counter,
  ...customers,
  ...drawer,
  ...failures,
  ...home,
  ...kinds,
  ...language,
  ...newVersion,
  ...problems,
  ...reports,
  ...settings,
  ...statement,
  ...sync,
};
