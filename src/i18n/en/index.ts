import common from './common';
import deck from './deck';
import friday from './friday';
import messages from './messages';
import system from './system';
import welcome from './welcome';
import why from './why';

export default {common, deck, friday, messages, system, welcome, why};
