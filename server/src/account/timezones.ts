import type {Queryable} from '../database/pool';

/** Gives the name under which both Node and PostgreSQL know a zone, if they do. */
export type FindTimezone = (typed: string) => string | undefined;

function nodeNameOf(timeZone: string): string | undefined {
  try {
    return new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

export async function loadTimezones(db: Queryable): Promise<FindTimezone> {
  // PostgreSQL reads a name that is also an abbreviation, such as CET, as a fixed offset.
  const {rows} = await db.query<{name: string}>(
    `select name from pg_timezone_names
     where name not like 'posix/%'
       and (name in ('UTC', 'GMT') or name not in (select abbrev from pg_timezone_abbrevs))`,
  );
  const zones = rows
    .map(({name}) => ({name, nodeName: nodeNameOf(name)}))
    .filter(zone => zone.nodeName);
  const byName = new Map(zones.map(({name}) => [name.toLowerCase(), name]));
  const byNodeName = new Map(zones.map(zone => [zone.nodeName, zone.name]));

  // Phones still report names such as Asia/Calcutta, which some PostgreSQL builds leave out.
  return typed =>
    byName.get(typed.toLowerCase()) ?? byNodeName.get(nodeNameOf(typed));
}
