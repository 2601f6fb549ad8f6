import type {CalendarDate, Card, Track} from '@tapedrop/contract';
import {
  ALBUM_JSON,
  toAlbum,
  TRACK_JSON,
  type AlbumRow,
} from '../catalogue/albumRows';
import type {Queryable} from '../database/pool';
import type {DealtCard} from './dealing/deal';

/** Gives each dealt card its album and the track that it plays. */
export async function presentCards(
  db: Queryable,
  cards: DealtCard[],
  today: CalendarDate,
): Promise<Card[]> {
  const {rows} = await db.query<{album: AlbumRow; previewTrack: Track | null}>({
    name: 'present cards',
    text: `select ${ALBUM_JSON} as album, (
        select ${TRACK_JSON} from (
          select * from tracks where album_id = albums.id and preview_url is not null
          order by rank desc, position limit 1
        ) tracks
      ) as "previewTrack"
      from albums where id = any($1) order by array_position($1, id)`,
    values: [cards.map(card => card.albumId)],
  });
  return cards.map(({score, reasons}, place) => {
    const {album, previewTrack} = rows[place]!;
    return {album: toAlbum(album, today), score, reasons, previewTrack};
  });
}
