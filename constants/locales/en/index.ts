import cevsen from './cevsen.json';
import common from './common.json';
import counter from './counter.json';
import duas from './duas.json';
import errors from './errors.json';
import history from './history.json';
import home from './home.json';
import onboarding from './onboarding.json';
import prayer from './prayer.json';
import quran from './quran.json';
import reflect from './reflect.json';
import room from './room.json';
import rooms from './rooms.json';
import settings from './settings.json';

export const en = {
  cevsen,
  common,
  counter,
  duas,
  errors,
  history,
  home,
  onboarding,
  prayer,
  quran,
  reflect,
  room,
  rooms,
  settings,
};
