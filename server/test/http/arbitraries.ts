import fc from 'fast-check';

export const edgeCaseString = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    '\ud800',
    "'; select 1; --",
    '%_\\',
    '__proto__',
    '-1',
    '1e3',
    '9'.repeat(15),
    '9'.repeat(30),
    '0000-01-01',
    '2027-02-30',
    '9999-12-31',
    // NFKC expands this character to 18.
    '\ufdfa'.repeat(200),
    'x'.repeat(3000),
  ),
  fc.string({unit: 'binary'}),
);

const edgeCaseValue = fc.oneof(
  {arbitrary: edgeCaseString, weight: 3},
  fc.jsonValue({maxDepth: 2}),
);

/** An arbitrary of copies of `value` with one node, at any depth, replaced. */
export function mutateValue(value) {
  if (typeof value !== 'object') {
    return edgeCaseValue;
  }
  const replaceChild = (key, child) =>
    Array.isArray(value) ? value.with(key, child) : {...value, [key]: child};
  const childMutations = Object.keys(value).map(key => ({
    arbitrary: mutateValue(value[key]).map(child => replaceChild(key, child)),
    weight: 3,
  }));
  return fc.oneof(edgeCaseValue, ...childMutations);
}
