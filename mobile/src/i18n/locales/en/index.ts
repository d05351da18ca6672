import activity from './activity.json';
import assignment from './assignment.json';
import auth from './auth.json';
import batch from './batch.json';
import bulk from './bulk.json';
import catalog from './catalog.json';
import common from './common.json';
import compliance from './compliance.json';
import deadlines from './deadlines.json';
import device from './device.json';
import errors from './errors.json';
import exportTexts from './export.json';
import handover from './handover.json';
import help from './help.json';
import history from './history.json';
import home from './home.json';
import inspection from './inspection.json';
import items from './items.json';
import kits from './kits.json';
import members from './members.json';
import organization from './organization.json';
import report from './report.json';
import safety from './safety.json';
import scan from './scan.json';
import settings from './settings.json';
import sync from './sync.json';
import systems from './systems.json';
import transfer from './transfer.json';
import workers from './workers.json';
import workwear from './workwear.json';

export const en = {
  activity,
  assignment,
  auth,
  batch,
  bulk,
  catalog,
  common,
  compliance,
  deadlines,
  device,
  errors,
  export: exportTexts,
  handover,
  help,
  history,
  home,
  inspection,
  items,
  kits,
  members,
  organization,
  report,
  safety,
  scan,
  settings,
  sync,
  systems,
  transfer,
  workers,
  workwear,
};
