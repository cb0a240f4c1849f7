import alerts from './alerts.json';
import around from './around.json';
import common from './common.json';
import data from './data.json';
import fasting from './fasting.json';
import journal from './journal.json';
import more from './more.json';
import names from './names.json';
import prayer from './prayer.json';
import remember from './remember.json';
import setup from './setup.json';

export const messages = {
  ...alerts,
  ...around,
  ...common,
  ...data,
  ...fasting,
  ...journal,
  ...more,
  ...names,
  ...prayer,
  ...remember,
  ...setup,
};
