import {wordsOf} from '../library';

/** A record's searchable values by field. Text is as `wordsOf` gives it; dates are plain. */
export type Fields = Record<string, string[]>;
type Test = (fields: Fields) => boolean;

/** Every search reads every record, so each record's fields are worked out once. */
export function indexOnce<T extends object>(fieldsOf: (record: T) => Fields) {
  const index = new WeakMap<T, Fields>();
  return (record: T): Fields => {
    const fields = index.get(record) ?? fieldsOf(record);
    index.set(record, fields);
    return fields;
  };
}

const TOKEN =
  /"(?:\\.|[^"\\])*"|\[[^\]]*\]|[()+-]|\w+:|(?:\\.|[^\s()"[\\])+|\S/gu;

function termTest(field: string, term: string): Test {
  const [, from, to] = /^\[(\S+) TO (\S+)\]$/.exec(term) ?? [];
  const words = wordsOf(term.replace(/^"|"$/g, '').replace(/\\(.)/gu, '$1'));
  const matches =
    from && to
      ? // A partial date matches any range that it overlaps.
        (date: string) =>
          (from === '*' || `${date}~` >= from) &&
          (to === '*' || date <= `${to}~`)
      : (text: string) => text.includes(words);
  return fields => fields[field]?.some(matches) ?? false;
}

/**
 * The part of Lucene's syntax that a client needs: fields, phrases, ranges,
 * groups, AND, OR and NOT. Throws a SyntaxError on a badly escaped query.
 */
export function parseQuery(query: string, defaultField: string): Test {
  const tokens: string[] = query.match(TOKEN) ?? [];
  const take = (...wanted: string[]) =>
    wanted.includes(tokens[0] ?? '') && Boolean(tokens.shift());

  function clause(field: string): Test {
    const token = tokens.shift() ?? ')';
    if (/^\w+:$/.test(token)) {
      return clause(token.slice(0, -1));
    }
    const test = token === '(' ? group(field) : termTest(field, token);
    if (token === '(' ? !take(')') : /^[)"[\\]$/.test(token)) {
      throw new SyntaxError(`Cannot parse '${query}'`);
    }
    return test;
  }

  // Lucene has no precedence: AND makes the clauses on both sides required.
  function group(field: string): Test {
    const required: Test[] = [];
    const optional: Test[] = [];
    const banned: Test[] = [];
    while (tokens.length > 0 && tokens[0] !== ')') {
      take('OR');
      const followsAnd = take('AND');
      const isBanned = take('-', 'NOT');
      const isMarked = take('+');
      const test = clause(field);
      const isRequired = followsAnd || isMarked || tokens[0] === 'AND';
      (isBanned ? banned : isRequired ? required : optional).push(test);
    }
    return fields => {
      const passes = (test: Test) => test(fields);
      return (
        (required.length > 0
          ? required.every(passes)
          : optional.some(passes)) && !banned.some(passes)
      );
    };
  }

  const test = group(defaultField);
  return tokens.length > 0 ? clause(defaultField) : test;
}
