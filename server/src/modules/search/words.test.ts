import { expect, test } from "vitest";
import { getWordForms } from "./words.ts";

test.each([
  ["egg", "eggs"],
  ["up", "ups"],
  ["press", "presses"],
  ["snatch", "snatches"],
  ["box", "boxes"],
  ["tomato", "tomatoes"],
  ["toe", "toes"],
  ["carry", "carries"],
  ["cookie", "cookies"],
])("links %s and %s in both directions", (singular, plural) => {
  expect(getWordForms(singular)).toContain(plural);
  expect(getWordForms(plural)).toContain(singular);
});

test("does not reduce toes to the word to", () => {
  expect(getWordForms("toes")).not.toContain("to");
});

test.each(["5k", "17.1", "a"])("gives %s no other form", (word) => {
  expect(getWordForms(word)).toEqual([word]);
});
