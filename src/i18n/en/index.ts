import album from './album';
import common from './common';
import deck from './deck';
import friday from './friday';
import messages from './messages';
import onboarding from './onboarding';
import settings from './settings';
import shelf from './shelf';
import system from './system';
import taste from './taste';
import welcome from './welcome';
import why from './why';

export default {
  album,
  common,
  deck,
  friday,
  messages,
  onboarding,
  settings,
  shelf,
  system,
  taste,
  welcome,
  why,
};
