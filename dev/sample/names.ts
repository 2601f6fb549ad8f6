import type {Dice} from '../dice';

const list = (words: string) => words.trim().split(/\s+/);

const ADJECTIVES = list(`
  Amber Bitter Blue Borrowed Bright Broken Careful Cold Copper Crooked Distant
  Early Electric Empty Endless Faint False Gentle Golden Heavy Hidden Hollow
  Honest Idle Inland Late Little Lonesome Loose Lost Lucky Marble Minor Modern
  Narrow Neon Northern Open Ordinary Pale Patient Plastic Private Restless Rough
  Scarlet Secret Silver Sleepless Small Soft Southern Spare Strange Sudden Sunken
  Tender Tidal Violet Warm Wild Wooden Young`);
const THINGS = list(`
  Anchor Antenna Arcade Balcony Beacon Bell Bridge Canal Canyon Carousel Chapel
  Cinema Comet Compass Corridor Crow Curtain Engine Fable Fever Flower Fountain
  Garden Ghost Halo Heron Highway Horizon Hotel Island Kingdom Kite Ladder Letter
  Lighthouse Machine Magnet Meadow Mirror Monument Moth Motel Mountain Orchard
  Palace Parlour Pilot Postcard Quarry Ribbon River Satellite Shadow Signal Siren
  Sparrow Station Stranger Swimmer Telegram Tiger Tower Tunnel Valley Window`);
const MATTER = list(`
  Ash Autumn Chalk Clay Concrete Daylight Dust Ember Fog Frost Gold Gravity Honey
  Ink Iron Ivy Lightning Linen Luck Mercy Midnight Moonlight Moss Nerve Ozone
  Rain Rust Saffron Salt Silence Sleep Smoke Snow Sugar Thunder Water Winter`);
const DOINGS = list(`
  Burning Calling Carrying Chasing Counting Crossing Drawing Finding Following
  Forgetting Holding Leaving Mapping Mending Naming Painting Passing Waking`);
const FIRST_NAMES = list(`
  Abel Aiko Alma Amara Anders Anouk Bashir Beatriz Callum Cleo Dario Delia Eamon
  Edie Elif Emeka Esme Farah Felix Greta Hana Hugo Idris Imani Inés Isak Jonah
  Juno Kenji Kofi Lena Lucía Maeve Malik Marit Mateo Mina Nadia Nico Noor Odile
  Omar Priya Rafa Renée Rosa Sana Silas Søren Tamsin Theo Tomás Vera Wren Zadie`);
const LAST_NAMES = list(`
  Abara Achterberg Aldana Amsel Bellweather Brandvold Calloway Castell Dacosta
  Delacroix Drummond Ekwueme Ellery Fairlie Falk Galloway Halloran Haraldsen
  Ibarra Ishikura Jansky Kessler Kovač Lacey Larkham Lindqvist Maddox Mbeki
  Montrose Nakagawa Navarro Okoro Oyelaran Pellerin Quill Rahimi Ravel Rourke
  Sandoval Selwyn Soriano Tierney Underhill Valdés Varga Whitlock Yardley Zeller`);

const plural = (thing: string) => `${thing.replace(/([^e])y$/, '$1ie')}s`;

export const inventPerson = ({pick}: Dice): string =>
  `${pick(FIRST_NAMES)} ${pick(LAST_NAMES)}`;

export const inventBand = ({pick}: Dice): string =>
  pick([
    () => `${pick(ADJECTIVES)} ${pick(THINGS)}`,
    () => `The ${pick(ADJECTIVES)} ${plural(pick(THINGS))}`,
    () => `${pick(MATTER)} ${plural(pick(THINGS))}`,
    () => `${pick(ADJECTIVES)} ${pick(MATTER)}`,
    () => `${pick(THINGS)} ${pick(['Club', 'Choir', 'Society', 'Union'])}`,
    () => `${pick(THINGS)} & ${pick(MATTER)}`,
  ])();

export const inventTitle = ({pick}: Dice): string =>
  pick([
    () => `${pick(ADJECTIVES)} ${pick(MATTER)}`,
    () => `${pick(ADJECTIVES)} ${plural(pick(THINGS))}`,
    () => `The ${pick(MATTER)} ${pick(THINGS)}`,
    () => `${pick(DOINGS)} the ${pick(THINGS)}`,
    () => `${pick(DOINGS)} ${pick(MATTER)}`,
    () => `${pick(MATTER)} ${pick(['in', 'on', 'for'])} the ${pick(THINGS)}`,
    () => `${pick(THINGS)} ${pick(['Songs', 'Music', 'Days', 'Season'])}`,
    () => pick([...THINGS, ...MATTER]),
  ])();
