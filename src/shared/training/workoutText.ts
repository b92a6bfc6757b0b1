const NUMBER_WORDS: Record<string, number> = {
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  fifteen: 15,
  eighteen: 18,
  twenty: 20,
  thirty: 30,
  forty: 40,
  sixty: 60,
};
const NUMBER_WORD = `(${Object.keys(NUMBER_WORDS).join("|")})`;
const NUMBER_IN_WORDS = new RegExp(
  `\\b(?:(twenty|thirty|forty)[- ])?${NUMBER_WORD}\\b(?![- ](?:arm|leg))`,
  "g",
);

/** Applied in order, so that later patterns see one spelling of each symbol and unit. */
const SPELLINGS: [RegExp, string][] = [
  [/\r\n?/g, "\n"],
  [/[*_]|[^\S\n]/g, " "],
  [/[‘’′]/g, "'"],
  [/[–—]/g, "-"],
  [/×/g, "x"],
  [/\b(amrap|emom|tc|cap)(?=\d)/g, "$1 "],
  [/(\d)[- ]*(?:minutes?|mins?)\b\.?/g, "$1 min"],
  [/(\d)[- ]*(?:seconds?|secs?|s)\b\.?/g, "$1 sec"],
  [/(^|[^\d]):(\d\d)(?= (?:on|off|work|rest)\b)/g, "$1 $2 sec"],
  [/ +/g, " "],
  [/^ | $/gm, ""],
];

/** Lower case, numbers as digits, and the units of time as ` min` and ` sec`. The patterns that read workout text expect this form. */
export function normalizeWorkoutText(text: string): string {
  const textWithDigits = text
    .toLowerCase()
    .replace(NUMBER_IN_WORDS, (_match, tens: string | undefined, word: string) =>
      String((NUMBER_WORDS[tens ?? ""] ?? 0) + (NUMBER_WORDS[word] ?? 0)),
    );
  return SPELLINGS.reduce((result, [pattern, spelling]) => result.replace(pattern, spelling), textWithDigits);
}

/** Captures `12:30`, `12 min`, `12'` or `90 sec`. */
export const TIME = String.raw`\b(\d+:[0-5]\d(?: min)?|\d+(?:[.,]\d+)?(?: min| sec|'))`;

/** Also captures a bare number of minutes, unless a word or another symbol makes it a count: `AMRAP 12`, but not `AMRAP 12 burpees`. */
export const TIME_OR_MINUTES = String.raw`\b(\d+:[0-5]\d(?: min)?|\d+(?:[.,]\d+)?(?: min| sec|')|\d+(?=$|[:;,.)]| (?:of\b|[-\d(/|])))`;

/** Converts what `TIME` or `TIME_OR_MINUTES` captured. */
export function parseSeconds(timeText: string): number {
  const [amount = 0, seconds = 0] = timeText.replace(",", ".").split(":").map(parseFloat);
  return Math.round(timeText.endsWith("sec") ? amount : amount * 60 + seconds);
}

export interface Intervals {
  workS: number;
  /** 0 for an EMOM, which rests inside its interval. */
  restS: number;
  /** Null when the text states no number of rounds. */
  roundCount: number | null;
}

const WORK_AND_REST = new RegExp(`${TIME} (?:of )?(?:on|work)[\\s/,:;-]+${TIME} (?:of )?(?:off|rest)\\b`);
const EVERY_INTERVAL = new RegExp(`\\bevery ${TIME}|\\be(\\d+)mo?m`);
const EVERY_MINUTE = /\be(?:motm|mom)|\b(?:every|on the) min(?:ute)?\b/;
const ROUND_COUNT =
  /(?:^|mom|min|sec|off|rest|:\d\d)[ :,]*x ?(\d+)\b(?! min|'|:\d)|\b(\d+) (?:rounds|sets|intervals)\b|^(\d+) ?x\b/m;

/** Finds the repeating clock of an EMOM, a Tabata or other work and rest intervals in normalized text. */
export function findIntervals(normalizedText: string): Intervals | null {
  if (/\btabata\b/.test(normalizedText)) {
    return { workS: 20, restS: 10, roundCount: null };
  }
  const countText = ROUND_COUNT.exec(normalizedText)?.slice(1).find(Boolean);
  const roundCount = countText === undefined ? null : Number(countText);
  const [, workText, restText] = WORK_AND_REST.exec(normalizedText) ?? [];
  if (workText && restText) {
    return { workS: parseSeconds(workText), restS: parseSeconds(restText), roundCount };
  }
  const intervalText = EVERY_INTERVAL.exec(normalizedText)?.slice(1).find(Boolean);
  if (intervalText) {
    return { workS: parseSeconds(intervalText), restS: 0, roundCount };
  }
  return EVERY_MINUTE.test(normalizedText) ? { workS: 60, restS: 0, roundCount } : null;
}
