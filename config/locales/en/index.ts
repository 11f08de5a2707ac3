import analysis from './analysis.json';
import annotation from './annotation.json';
import auth from './auth.json';
import common from './common.json';
import contacts from './contacts.json';
import importing from './importing.json';
import inspection from './inspection.json';
import issuing from './issuing.json';
import media from './media.json';
import preparation from './preparation.json';
import properties from './properties.json';
import reports from './reports.json';
import settings from './settings.json';
import signing from './signing.json';
import sync from './sync.json';
import team from './team.json';
import templates from './templates.json';

export const en = {
  analysis,
  annotation,
  auth,
  common,
  contacts,
  importing,
  inspection,
  issuing,
  media,
  preparation,
  properties,
  reports,
  settings,
  signing,
  sync,
  team,
  templates,
};
