import {accounts} from './accounts';
import {alignment} from './alignment';
import {backup} from './backup';
import {bulkPrint} from './bulkPrint';
import {calendar} from './calendar';
import {categories} from './categories';
import {common} from './common';
import {csvExport} from './csvExport';
import {depositSlips} from './depositSlips';
import {favorites} from './favorites';
import {images} from './images';
import {importing} from './importing';
import {lock} from './lock';
import {printTab} from './printTab';
import {printing} from './printing';
import {reconcile} from './reconcile';
import {register} from './register';
import {reports} from './reports';
import {server} from './server';
import {settings} from './settings';
import {store} from './store';
import {sync} from './sync';
import {transactions} from './transactions';
import {unlock} from './unlock';
import {validation} from './validation';

export const en = {
  accounts,
  alignment,
  backup,
  bulkPrint,
  calendar,
  categories,
  common,
  csvExport,
  depositSlips,
  favorites,
  images,
  importing,
  lock,
  printTab,
  printing,
  reconcile,
  register,
  reports,
  server,
  settings,
  store,
  sync,
  transactions,
  unlock,
  validation,
} as const;
