/** `count` is a word count that may be a delta or a total. */
export type HeadingKind = 'date' | 'delta' | 'total' | 'count' | 'note' | 'project' | 'measure' | 'unknown';

const MAX_HEADING_LENGTH = 80;

/** The first matching pattern applies. Patterns match the result of `normalizeHeading`. */
const HEADING_PATTERNS: readonly [RegExp, HeadingKind][] = [
  [/^(project|book)( title| name)?$/, 'project'],
  [/^measure$/, 'measure'],
  [/^((session|daily|writing) )?(notes?|comments?|memo|remarks?|description)$/, 'note'],
  [
    /\b(goal|target|quota|par|planned|expected|remaining|left|needed|required|to go|average|avg)\b/,
    'unknown',
  ],
  [/^((log|entry|session|writing) )?(date|day|when|timestamp)\b(?!.*\b(words?|count|total)\b)/, 'date'],
  [/\b(minutes?|mins?|hours?|hrs?|sec|time|pages?|characters?|chars?|percent|note words|days)\b/, 'unknown'],
  [/^(daily|today|added|delta|change|net|net change|difference)$/, 'delta'],
  [/\b(cumulative|running|so far|to date|as of|overall|novel words)\b/, 'total'],
  [
    /^(?=.*\b(words?|count|wordcount|written|total)\b).*\b(daily|today|day|session|added|changed?|net)\b/,
    'delta',
  ],
  [/^new words$/, 'delta'],
  [/\btotals?\b/, 'total'],
  [/\b(words?|count|wordcount|written|wc)\b/, 'count'],
];

/** The words that a count heading can have without changing what it counts. */
const PLAIN_HEADING_WORDS = new Set(
  [
    'word words count wordcount wc written wrote drafted logged done number no actual',
    'daily today s day per that session added new delta change changed net',
    'total totals cumulative running so far to date as overall grand',
    'novel book story manuscript draft project of in for the my',
  ].flatMap((line) => line.split(' ')),
);

/** Converts "Words_Written (net)" and "wordsWritten net" to "words written net". */
export function normalizeHeading(text: string): string {
  return text
    .slice(0, MAX_HEADING_LENGTH)
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/%/g, ' percent ')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export function classifyHeading(text: string): HeadingKind {
  const heading = normalizeHeading(text);
  return HEADING_PATTERNS.find(([pattern]) => pattern.test(heading))?.[1] ?? 'unknown';
}

export function isCountHeading(kind: HeadingKind): boolean {
  return kind === 'delta' || kind === 'total' || kind === 'count';
}

/** Returns whether another word may change what the heading counts, as in "Words behind" or "Scene count". */
export function isQualifiedHeading(text: string): boolean {
  return normalizeHeading(text)
    .split(' ')
    .some((word) => !PLAIN_HEADING_WORDS.has(word));
}
