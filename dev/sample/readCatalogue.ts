import {readFile} from 'node:fs/promises';
import {
  catalogueArtistSchema,
  type CatalogueArtist,
} from '../outside/catalogue';
import {SetupError} from '../SetupError';

function parseArtist(line: string): CatalogueArtist {
  // Exporters write null for a value that they do not have.
  const json: unknown = JSON.parse(line, (_key, value) => value ?? undefined);
  const {data, error} = catalogueArtistSchema.safeParse(json);
  if (error) {
    const {path, message} = error.issues[0]!;
    throw new Error(`${path.join('.') || 'one artist a line'}: ${message}`);
  }
  return data;
}

/** Reads a JSON Lines file of artists. */
export async function readCatalogue(file: string): Promise<CatalogueArtist[]> {
  const text = await readFile(file)
    .then(bytes => new TextDecoder('utf-8', {fatal: true}).decode(bytes))
    .catch(({message}: Error) => {
      throw new SetupError(
        `Cannot read ${file} (${message}). Name a JSON Lines file in UTF-8.`,
      );
    });

  const artists = new Map<number, CatalogueArtist>();
  text.split('\n').forEach((line, index) => {
    if (line.trim() === '') {
      return;
    }
    try {
      const artist = parseArtist(line.trim());
      if (artists.has(artist.id)) {
        throw new Error(`id ${artist.id} is already taken`);
      }
      artists.set(artist.id, artist);
    } catch (error) {
      const cause = (error as Error).message;
      throw new SetupError(`${file}, line ${index + 1}: ${cause}`);
    }
  });
  if (artists.size === 0) {
    throw new SetupError(`${file} is empty. Give it one artist a line.`);
  }
  return [...artists.values()];
}
