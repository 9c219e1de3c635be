import { singleSpaced } from './numerals';
import {
  CONTAINER,
  KIND,
  NOT_LEVEL,
  pattern,
  PREPARED,
  PREPARED_AFTER,
  SIZE,
  VAGUE,
} from './recipeWords';
import { unitNamed } from './unitWords';

export interface Named {
  /** Without its preparation: "pecans". */
  name: string;
  /** With what was written before it, as an item may be named so: "chopped pecans". */
  written: string;
  notes: string[];
}

/** Parts the text outside brackets from the text inside them, however they nest. */
function splitBrackets(text: string) {
  let [outside, inside, depth] = ['', '', 0];
  for (const part of text.split(/([()])/)) {
    if (part === '(' || part === ')') {
      depth = Math.max(0, depth + (part === '(' ? 1 : -1));
    } else if (depth > 0) {
      inside += `;${part}`;
    } else {
      outside += ` ${part}`;
    }
  }
  return { outside: singleSpaced(outside), inside };
}

const DESCRIBING = `(?:${PREPARED}|${PREPARED_AFTER}|${SIZE}|${KIND}|fresh|soft|firm|hot)`;
const ADJECTIVES = pattern`^(?:${DESCRIBING}(?:,? and |, | ))+`;
const PREPARATION = pattern`^(?:${PREPARED}(?: and |[ -]))+`;
const NOTE_WORD =
  '(?:for|to|plus|at|from|such as|like|if|as|about|optional|preferably|see|with)\\b';
const DONE = `(?:${PREPARED}|${PREPARED_AFTER})`;
// "Butter melted", but not "dry roasted peanuts".
const DONE_LAST = `${DONE}(?= ?[,;*.]|$| (?:and|or|into|in|then)\\b| ${NOTE_WORD}| ${DONE})`;
const NOTES_START = pattern`[,;:*+]|\.(?: |$)| - | (?:or|and|&) \d| ${NOTE_WORD}| ${DONE_LAST}`;
const ONLY_KIND = pattern`^(?:${KIND} ?)+$`;
const EGG_PART = /^(?:just the )?(yolks?|whites?)(?: only)?$/i;

/** Brings in a note that says which product it is: "sugar, brown" and "eggs, yolks only". */
function withKind(name: string, notes: string[]) {
  const part = notes.map((note) => EGG_PART.exec(note)?.[1]).find(Boolean);
  if (part && /\beggs?$/i.test(name)) return `${name.replace(/s$/i, '')} ${part}`;
  const kind = notes.find((note) => ONLY_KIND.test(note));
  return kind && name ? `${kind} ${name}` : name;
}

/** Splits the words of a line, once its quantity is off, into the ingredient and the notes. */
export function readName(text: string): Named {
  const { outside, inside } = splitBrackets(text);
  const words = outside.replace(/^[-,.:; ]*(?:of )?/i, '');
  // The comma in "cold, unsalted butter" does not end the name.
  const adjectives = ADJECTIVES.exec(words)?.[0] ?? '';
  const rest = words.slice(adjectives.length);
  const end = NOTES_START.exec(rest)?.index ?? rest.length;

  const notes = `${inside};${rest.slice(end)}`
    .split(/[;:*]|,(?!\d)| - (?!\d)/)
    .map((note) => note.replace(/^[-, ]+/, '').trim())
    .filter(Boolean);
  const written = (adjectives.replace(/,/g, '') + rest.slice(0, end)).trim();
  return {
    name: withKind(written.replace(PREPARATION, ''), notes),
    written: withKind(written, notes),
    notes,
  };
}

const SOME = pattern`^(?:\d.*|an?|few|little|some|of|x|to|plus|each:?|extra|good|fl|${SIZE}|${NOT_LEVEL}|${CONTAINER}|${VAGUE})$`;

/** The name in a line whose quantity could not be read: "a knob of butter". */
export function guessName(line: string): Named {
  const words = line.split(' ');
  const start = words.findIndex((word) => !SOME.test(word) && !unitNamed(word));
  return readName(words.slice(start).join(' '));
}
