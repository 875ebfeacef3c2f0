import type { Mention } from './mentions';
import type { Word } from './words';

type Verdict = 'sure' | 'doubtful' | 'ordinary';

/**
 * The first rule to match decides, and with none a mention is sure. Rules see
 * "call mum DAY [at 5]. about it": the mention is in brackets, a full stop shows
 * that it ends its clause, and the words of other mentions are their kind.
 */
const RULES: Record<Mention['kind'], [Verdict, RegExp][]> = {
  length: [
    // "Run 5k in 30 minutes" is a pace.
    [
      'ordinary',
      /^(?:run|walk|row|swim|write|do) (?:\d|an mile)\S*(?: \S+)? \[/,
    ],
    ['doubtful', /few .*\]|\] of /],
  ],
  part: [
    ['sure', /(?:DAY|CLOCK|every) \[|this \w+\]|\[on the \w+\]\. DAY/],
    ['sure', /\[(?:.*in the|by|at|before) .*\]\.|^\[in the|(?:eod|cob)\]\./],
    ['ordinary', /./],
  ],
  clock: [
    ['doubtful', /\] (?:[ecmp][sd]?t|gmt|utc|bst)\b|yesterday \[/],
    ['sure', /(?:remind me|reminder|alarm) \[(?!about)|DAY \[\d+[.:]\d\d\]/],
    // Amounts: "for 4", "2.10", "4 to 9", "set it at 20", "by 5", "at 10 Elm Road".
    ['ordinary', /\[(?:for |from |about )?[\d. h–-]+(?:to \d+)?(?<!\dh\d\d)\]/],
    [
      'doubtful',
      /^(?:set|cap|keep|price|sell|bake) (?!.*(?:DAY|remind|alarm)).*\[at \d+\]\./,
    ],
    [
      'sure',
      /^\[at |DAY \[\D.*\]\.|DAY \[at |\[\D.*\]\. DAY|remind.*\[\D.*\]\./,
    ],
    [
      'doubtful',
      /\[(?:by|before|after) \d+\]\.|(?=.*(?:DAY|remind))^.*\[at [\d. ]+\] /,
    ],
    ['ordinary', /\[\D+ [\d. h]+\] /],
    // "John 3:16", "High Noon".
    ['sure', /DAY \[|\]\. DAY/],
    ['ordinary', /^(?:read|study) .*\[\d+:\d\d\]/],
    ['ordinary', /\[(?:(?:[1-9]|1[0-2]):(?!00|15|30|45)\d+|noon|mid\w+)\]/],
    // "The 3pm call", unless a reminder is asked for and has no other time.
    [
      'sure',
      /^\[|\[(?:at|by|before|after|for|from|around|due) |^(?!.*CLOCK).*remind/,
    ],
    ['doubtful', /\b(?:the|my|our|to|until|till|of) \[|\] /],
  ],
  day: [
    // A month alone, and "sat", "3rd" and "1/2", are ordinary words until something marks them.
    [
      'doubtful',
      /\[(?:for|in|by|before) (?:jan|feb|mar|apr|may|ju|aug|sep|oct|nov|dec)[a-z]*(?: \d{4})?\]\./,
    ],
    [
      'ordinary',
      /\[(?:\w+ )*(?<!\d\w* (?:of )?)(?:jan|feb|mar|apr|may|ju|aug|sep|oct|nov|dec)[a-z]*(?: \d{4})?\]|the (?:sun|sat)\]|\[in (?:sun|\d+[a-z]{2}(?<!hr))\]/,
    ],
    ['doubtful', /few .*\]|\[this week\]/],
    [
      'sure',
      /(?:remind me|reminder|CLOCK) \[|PART \[of |\]\. CLOCK|DAY \[\d|\[\w+\]\.? (?:DAY|PART\W*$)/,
    ],
    [
      'ordinary',
      /\[(?:mon|tue|wed|sat|sun|weekend|\d+[a-z]{2})\]|.\[(?:\w+ )*(?:\d+[a-z]{2}|\d+\/\d+|weekend|sun)\] /,
    ],
    // "Notes from Friday", "Black Friday", "what broke on Tuesday".
    [
      'ordinary',
      /^(?!.*CLOCK).*\b(?:from|of|since|was|black|good|cyber|easter|palm|ash|shrove|taco) \[(?!on|by|in|due)/,
    ],
    [
      'doubtful',
      /\b(?:what|who|i|we|you|they) (?:\w+[^e ]ed|agreed|broke|met|sent) \[(?:on )?(?!to)\w+day\]/,
    ],
    // "Slides for Monday", "Monday slides".
    ['sure', /remind.*\[for |\[(?:on|by|before|due|in|at|over|an|1th) /],
    [
      'doubtful',
      /\[for |\b(?:the|my|our|your|to|about|until|till|from|of) \[(?!to)/,
    ],
    ['sure', /\[(?:\w+ )*(?:to|this |next )|^\[.*\d.*\]|\]\./],
    ['doubtful', /./],
  ],
};

/** Words that start a new clause, so that the time before them describes nothing. */
const NEW_CLAUSE =
  /^(?:|DAY|CLOCK|LENGTH|to|at|on|in|for|from|with|about|re|and|or|so|if|when|that|because|before|after|until|by|i|i'm|we|my|the|an|is|please|thanks|remind|call|ring|email|text|buy|pay|send|get|take|pick|book|go|meet|check|submit)$/;

/** "Watch Freaky Friday", "Friday's agenda": only the typed words show these. */
const NAMES_SOMETHING =
  /^(?:[Rr]ead|[Ww]atch) .*[A-Z]\S* (?:in \d+ )?[A-Z][a-z]+$|['’]s$/;

export function judge(
  mention: Mention,
  all: Mention[],
  words: Word[],
): Verdict {
  const { kind, lead, text, from, to } = mention;
  const typed = words.slice(0, to).map((word) => word.typed);
  if (NAMES_SOMETHING.test(typed.join(' '))) return 'doubtful';
  const seen = words.map(
    ({ plain }, index) =>
      all
        .find((each) => each.from <= index && index < each.to)
        ?.kind.toUpperCase() ?? plain,
  );
  // "Saturday night" ends a clause, and "Saturday Night Live" does not.
  const end =
    all.find((each) => each.from === to && each.kind === 'part')?.to ?? to;
  const endsClause =
    NEW_CLAUSE.test(seen[end] ?? '') ||
    /[,;:.)–—-]$/.test(words[end - 1]?.typed ?? '');
  const marked = `[${lead}${text}]${endsClause ? '.' : ''}`;
  const sentence = [...seen.slice(0, from), marked, ...seen.slice(to)].join(
    ' ',
  );
  return RULES[kind].find(([, rule]) => rule.test(sentence))?.[0] ?? 'sure';
}
