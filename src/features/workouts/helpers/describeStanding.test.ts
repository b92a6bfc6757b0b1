import { describeStanding } from "./describeStanding";

test.each([
  [{ rank: 9214, userCount: 41_880 }, "#9,214 of 41,880 women"],
  [
    { rank: 3, userCount: 14, missingUserCount: 7 },
    "#3 of 14 women · Needs 7 more athletes for a percentile",
  ],
  [{ rank: 3, userCount: 20, missingUserCount: 1 }, "#3 of 20 women · Needs 1 more athlete for a percentile"],
  [
    { rank: 1, userCount: 1, missingUserCount: 20 },
    "First among women · Needs 20 more athletes for a percentile",
  ],
  [{ rank: null, userCount: 41_880 }, "Log a result to rank among 41,880 women"],
  [{ rank: null, userCount: 0 }, "No women ranked yet. Be the first."],
])("describes the standing %j", (standing, expected) => {
  expect(describeStanding({ sex: "female", percentile: null, missingUserCount: 0, ...standing })).toBe(
    expected,
  );
});
