import fc from "fast-check";
import type { Operation, RequestInput } from "./operations.ts";

const SEED = 20_270_110;
const RANDOM_MUTATION_COUNT = 20;
const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

const BAD_VALUES: unknown[] = [
  // Wrong types
  ...[undefined, null, true, [], [null], ["a", "a"], {}, { toString: 1 }],
  // Numbers at and beyond the limits of the column types
  ...[0, -1, 1e-9, 2.5, 999.999_99, 32_768, 2 ** 31, 2 ** 53, 1e308, -1e308],
  // Text
  ...["", " ", "x".repeat(4000), "a ".repeat(45), "a\0b", "a\ud800b", "🏋️‍♀️🔥", "ǅ̃\u202eß"],
  // Characters with a meaning in SQL, LIKE patterns, text search and regular expressions
  ...["'\";--", "100%_\\", "a & !b:* (|"],
  // Well-formed values that do not exist
  ...["2027-02-30", "0000-01-01", "9999-12-31", UNKNOWN_ID],
];

const BAD_SORT_KEYS = [
  ["2027-02-30", "2027-01-01T00:00:00.000Z", UNKNOWN_ID],
  ["2027-01-01", "0000-01-01T00:00:00.000Z", UNKNOWN_ID],
  ["0000-01-01T00:00:00.000Z", UNKNOWN_ID],
  [[2 ** 53 - 1, "9999-12-31", UNKNOWN_ID], 2 ** 31 - 1, { userCount: -1, rank: -1 }],
];
const BAD_CURSORS = BAD_SORT_KEYS.map((sortKey) =>
  Buffer.from(JSON.stringify(sortKey)).toString("base64url"),
);

const BAD_BODIES = [
  undefined,
  "null",
  "[]",
  "{}",
  '{"id":',
  '{"__proto__":{"id":1},"constructor":1}',
  "[".repeat(10_000) + "]".repeat(10_000),
  JSON.stringify({ name: "x".repeat(100_000) }),
];

/** Each assignment replaces the value at `path` in a valid request. */
export type Mutation = { path: string[]; value: unknown }[];

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

function listNestedPaths(value: unknown, path: string[]): string[][] {
  return Object.entries(isObject(value) ? value : {}).flatMap(([key, child]) => [
    [...path, key],
    ...listNestedPaths(child, [...path, key]),
  ]);
}

function replaceValue(target: unknown, [key, ...remainingPath]: string[], value: unknown): unknown {
  if (key === undefined) {
    return value;
  }
  const source = isObject(target) ? target : {};
  return Object.assign(Array.isArray(source) ? [] : {}, source, {
    [key]: replaceValue(source[key], remainingPath, value),
  });
}

export function applyMutation(input: RequestInput, mutation: Mutation) {
  return mutation.reduce(
    (result, { path, value }) => replaceValue(result, path, value) as RequestInput,
    input,
  );
}

/** Lists every bad value for every field, every bad body, and seeded random values for up to three fields at once. */
export function listMutations(operation: Operation, validInput: RequestInput): Mutation[] {
  const nestedBodyPaths = listNestedPaths(validInput.body, ["body"]).filter((path) => path.length > 2);
  const paths = [...operation.fieldPaths, ...nestedBodyPaths];
  const randomAssignment = fc.record({
    path: fc.constantFrom(...paths),
    value: fc.oneof(
      fc.constantFrom(...BAD_VALUES),
      fc.string({ unit: "binary" }),
      fc.nat(6000),
      fc.double(),
      fc.jsonValue(),
    ),
  });
  return [
    ...paths.flatMap((path) =>
      [...BAD_VALUES, ...(path.includes("cursor") ? BAD_CURSORS : [])].map((value) => [{ path, value }]),
    ),
    ...(validInput.body === undefined ? [] : BAD_BODIES).map((value) => [{ path: ["body"], value }]),
    ...fc.sample(fc.array(randomAssignment, { minLength: 1, maxLength: 3 }), {
      seed: SEED,
      numRuns: RANDOM_MUTATION_COUNT,
    }),
  ];
}
