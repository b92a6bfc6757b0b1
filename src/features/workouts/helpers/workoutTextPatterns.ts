import type { RepUnit, Scoring } from "@/services/api/generated";
import { TIME, TIME_OR_MINUTES } from "@/shared/training/workoutText";

// Every pattern reads the output of `normalizeWorkoutText`.

export type PatternTable<Value extends string> = Partial<Record<Value, RegExp[]>>;

function createScoreTable(prefix: string): PatternTable<Scoring> {
  const createPatterns = (nouns: string): RegExp[] => [
    new RegExp(`\\b${prefix} (?:(?:your|the|total|best|max|number of) )*(?:${nouns})s?\\b`),
  ];
  return {
    time: createPatterns("time"),
    rounds_reps: createPatterns("round"),
    reps: createPatterns("rep|cal|calorie|distance|meter|metre"),
    load: createPatterns("load|weight|heaviest"),
  };
}

/** In order of authority. The first table with a match decides. */
export const SCORING_TABLES: PatternTable<Scoring>[] = [
  createScoreTable("score ?(?:is|[:=-])"),
  {
    time: [
      /(?<!\bnot )\bfor (?:total )?time\b/,
      /(?:\b|\d)rft\b/,
      /\bafap\b/,
      /\bas fast as (?:possible|you can)\b/,
    ],
    rounds_reps: [/(?:\b|\d)amrap/, /\b(?:as|how) many rounds\b/, /\b(?:for|max) rounds\b/],
    reps: [
      /\bfor (?:max |total )?(?:reps|cals?|calories|distance|meters|metres)\b/,
      /\b(?:as|how) many reps\b/,
    ],
    load: [/\bfor (?:max |total )?(?:load|weight)\b/],
    pass_fail: [/\bpass ?(?:\/|or|-) ?fail\b/, /\bfor (?:completion|quality)\b/, /\bnot for time\b/],
  },
  createScoreTable("(?:post|record|log)"),
  {
    load: [
      /(?<!(?:%|of|your|\.) ?)\b\d+[- ]?(?:rm|rep[- ]max)\b/,
      /\b(?:find|establish|test) (?:your )?\d+[- ]?(?:rm|rep[- ]max)\b/,
      /\b(?:build|work up|working up) to\b/,
      /\bheavy (?:single|double|triple|set)\b/,
    ],
  },
];

/** Formats that usually have one scoring. They count only when no table of `SCORING_TABLES` matches. */
export const FORMAT_TABLE: PatternTable<Scoring> = {
  time: [/\b(?:time ?cap|cap|tc)\b/, /\bchipper\b/],
  rounds_reps: [/\bdeath by\b/],
  reps: [
    /\btabata\b/,
    /^(?:.* min:? )?max (?:effort|reps?|set|cals?|calories|distance|meters|metres|unbroken)\b/m,
  ],
};

export const REP_UNIT_TABLE: PatternTable<RepUnit> = {
  calories: [/\b(?:for|max|total|post|score ?(?:is|[:=-])) (?:cals?|calories)\b/],
  meters: [/\b(?:for|max|total|post|score ?(?:is|[:=-])) (?:distance|meters|metres)\b/],
  reps: [/\b(?:for|max|total|post|many|score ?(?:is|[:=-])) reps\b/],
};

function createTimePatterns(sources: string[]): RegExp[] {
  return sources.map((source) => new RegExp(source, "gm"));
}

/** Each pattern captures the time in its first group. */
export const TIME_CAP_PATTERNS = createTimePatterns([
  String.raw`\b(?:time ?cap|cap|capped at|tc)(?: is| of| at)?[ :=-]*${TIME_OR_MINUTES}`,
  String.raw`${TIME} (?:time ?cap|cap|tc)\b`,
]);

export const DURATION_PATTERNS = createTimePatterns([
  String.raw`\b(?:amrap|e\d*mom)[ :-]*(?:in |for )?${TIME_OR_MINUTES}`,
  String.raw`\bamrap ?x ?${TIME_OR_MINUTES}`,
  String.raw`\b(?:e\d*mom|every \d.*?) ?x ?${TIME}`,
  String.raw`${TIME} ?(?:amrap|e\d*mom|max\b|for (?:max|reps|cal|distance))`,
  String.raw`^(\d+) (?:amrap|e\d*mom)\b`,
  String.raw`\b(?:many|much|max|every|on the minute)\b.*? (?:in|for) ${TIME}`,
  String.raw`^(?:in|for) ${TIME}`,
  String.raw`\b(?:on|with) an? (?:running )?${TIME} (?:running )?clock\b`,
]);

/** A time after this pattern is the length of one round, not of the workout. */
export const REPEATED_BLOCK_PATTERN = /^\d+ ?(?:rounds|sets|x)\b[^]*/m;

/** `21-15-9` or `5-5-5-5-5`. */
export const REP_SCHEME_PATTERN = /\b\d{1,3}(?: ?- ?\d{1,3}){2,}\b/;

/** `5x5` or `3 sets of 8`, but not `5 x 400 m`. */
export const SETS_PATTERN = /\b\d{1,2}(?: ?x ?| sets of )\d{1,2}\b(?! ?(?:min|sec|m|km?|cals?|ft)\b|[':])/;

/** Text that names movements without prescribing them: notes, substitutes, equipment and figures of speech. */
export const NON_MOVEMENT_PATTERNS = [
  /^(?:notes?|scaling|scaled|(?:beginner|intermediate)(?: option)?)(?::|$)[^]*/m,
  /^(?:post|score|compare to|if|no|use|substitute|sub|[♀♂]|(?:wo)?men:)(?![a-z]).*/gm,
  /\(or [^)]*\)/g,
  /\bin a row\b|\brower-facing\b|\bover (?:the )?rower\b|\bjump[- ]rope(?=\W+(?:double|triple))/g,
];

/** Other spellings of a word in a movement's name. */
export const WORD_SPELLINGS = new Map([
  ["&", "and"],
  ["db", "dumbbell"],
  ["dumbell", "dumbbell"],
  ["kb", "kettlebell"],
  ["kettlebel", "kettlebell"],
]);
