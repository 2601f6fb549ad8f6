/** Some of Deezer's broad genres, each with the fine ones that it takes in. The first match wins. */
const GENRES: [id: number, english: string, german: string, fine: RegExp][] = [
  [464, 'Metal', 'Heavy Metal', /metal|grindcore/],
  [116, 'Rap/Hip Hop', 'Rap/Hip Hop', /hip hop|\bt?rap\b|drill|grime/],
  [129, 'Jazz', 'Jazz', /jazz|bop/],
  [85, 'Alternative', 'Alternative', /indie|alternative|shoegaze|punk|dream/],
  [165, 'R&B', 'R&B', /r&b/],
  [169, 'Soul & Funk', 'Soul & Funk', /soul|funk/],
  [113, 'Dance', 'Dance', /dance|house|disco/],
  [106, 'Electro', 'Elektro', /electro|techno|ambient|idm|bass/],
  [466, 'Folk', 'Folk', /folk|songwriter/],
  [84, 'Country', 'Country', /country|americana/],
  [197, 'Latin Music', 'Lateinamerikanische Musik', /latin|reggaeton|cumbia/],
  [144, 'Reggae', 'Reggae', /reggae|dub/],
  [98, 'Classical', 'Klassik', /classical/],
  [153, 'Blues', 'Blues', /blues/],
  [2, 'African Music', 'Afrikanische Musik', /afro|highlife/],
  [152, 'Rock', 'Rock', /rock/],
  [132, 'Pop', 'Pop', /pop/],
];

export function broadGenreOf([mainGenre = '']: string[], inGerman = false) {
  const genre = GENRES.find(([, , , fine]) => fine.test(mainGenre));
  return genre && {id: genre[0], name: genre[inGerman ? 2 : 1]};
}
