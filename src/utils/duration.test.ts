import { formatDuration, formatDurationInput, parseDuration } from "./duration";

function typeKeys(keys: string) {
  return [...keys].reduce((text, key) => formatDurationInput(text + key, text), "");
}

test.each([
  ["4", "0:04"],
  ["422", "4:22"],
  ["2015", "20:15"],
  ["10230", "1:02:30"],
  ["20:15", "20:15"],
])("typing %s shows %s", (keys, expectedText) => {
  expect(typeKeys(keys)).toBe(expectedText);
});

test.each([
  ["4:22", "0:42"],
  ["1:02:30", "10:23"],
  ["0:04", ""],
])("backspace turns %s into %j", (text, expectedText) => {
  expect(formatDurationInput(text.slice(0, -1), text)).toBe(expectedText);
});

test.each([
  ["0:0422", "0:42", "4:22"],
  ["0:0422", "0:04", "4:22"],
  ["4:", "0:42", "0:04"],
])("keystrokes that produce %s before %s is displayed give %s", (text, previousText, expectedText) => {
  expect(formatDurationInput(text, previousText)).toBe(expectedText);
});

test.each([
  ["20:15", 1215],
  ["62:30", 3750],
  ["1:02:30", 3750],
  [" 4:22 ", 262],
  ["422", 262],
  ["4:75", null],
  ["4:5", null],
  ["4.5", null],
  ["fast", null],
])("pasting %j reads as %j seconds", (text, expectedSeconds) => {
  expect(parseDuration(formatDurationInput(text, ""))).toBe(expectedSeconds);
});

test.each([1, 59, 60, 3599, 3600, 86_400])("%i seconds read back from their own text", (seconds) => {
  expect(parseDuration(formatDuration(seconds))).toBe(seconds);
});
