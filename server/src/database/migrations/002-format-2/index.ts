import type { Migration } from 'kysely';
import type { EngineName } from '../../engine';
import { upgradeAccounts } from './accounts';
import { upgradeCatalogue } from './catalogue';
import { upgradeExport } from './export';
import { upgradeImport } from './import';
import { upgradeLists } from './lists';
import { upgradePull } from './pull';
import { upgradeTasks } from './tasks';
import { upgradeOf } from './upgrade';
import { upgradeWalks } from './walks';

const PARTS = [
  upgradeAccounts,
  upgradeTasks,
  upgradeCatalogue,
  upgradeImport,
  upgradeExport,
  upgradeLists,
  upgradeWalks,
  upgradePull,
];

export function format2(engine: EngineName): Migration {
  return {
    async up(db) {
      for (const part of PARTS) await part(upgradeOf(db, engine));
    },
  };
}
