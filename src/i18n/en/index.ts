import common from './common';
import deck from './deck';
import messages from './messages';
import why from './why';

export default {common, deck, messages, why};
