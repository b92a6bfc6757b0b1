/** The scoring rules as plain array operations, written without the server's code. */

export interface ModelUser {
  id: string;
  sex: "female" | "male";
  age: number;
  isSquadMember: boolean;
}

export interface ModelScore {
  timeS?: number;
  rounds?: number;
  reps?: number;
  loadKg?: number;
  passed?: boolean;
  isCapped?: boolean;
}

export interface ModelResult {
  id: string;
  user: ModelUser;
  workout: { id: string; domains: string[] };
  score: ModelScore;
  rx: boolean;
  daysAgo: number;
}

export interface ModelFilter {
  sex?: string;
  age?: string;
  rx?: boolean;
  scope?: string;
}

export const MIN_RANKED_TIME_S = 100;

function isRanked({ score }: ModelResult) {
  return score.timeS === undefined || score.timeS >= MIN_RANKED_TIME_S;
}

/** Negative when `first` has the better score. */
function compareScores(first: ModelResult, second: ModelResult) {
  const getDifference = (field: keyof ModelScore) =>
    Number(first.score[field] ?? 0) - Number(second.score[field] ?? 0);
  return (
    Number(second.rx) - Number(first.rx) ||
    getDifference("isCapped") ||
    getDifference("timeS") ||
    -getDifference("rounds") ||
    -getDifference("reps") ||
    -getDifference("loadKg") ||
    -getDifference("passed")
  );
}

function compareResults(first: ModelResult, second: ModelResult) {
  return (
    compareScores(first, second) ||
    second.daysAgo - first.daysAgo ||
    (first.user.id < second.user.id ? -1 : Number(first.user.id > second.user.id))
  );
}

/** Each user's best ranked result on each workout, best first. `results` is in order of creation. */
function listBestResults(results: ModelResult[]) {
  const sorted = results.filter(isRanked).sort(compareResults);
  return sorted.filter(
    (result) =>
      result === sorted.find((other) => other.user === result.user && other.workout === result.workout),
  );
}

function matchesFilter({ user, rx }: ModelResult, filter: ModelFilter) {
  const [minAge = 0, maxAge = 0] = (filter.age ?? "0-plus")
    .replace("plus", "Infinity")
    .split("-")
    .map(Number);
  return (
    (filter.sex === undefined || user.sex === filter.sex) &&
    user.age >= minAge &&
    user.age <= maxAge &&
    (rx || !filter.rx) &&
    (user.isSquadMember || filter.scope !== "squad")
  );
}

export function getLeaderboard(
  results: ModelResult[],
  workoutId: string,
  viewer: ModelUser,
  filter: ModelFilter,
) {
  const workoutResults = results.filter((result) => result.workout.id === workoutId);
  const createRow = (result: ModelResult, rank: number | null) => ({
    rank,
    userId: result.user.id,
    rx: result.rx,
    ...result.score,
  });
  const items = listBestResults(workoutResults.filter((result) => matchesFilter(result, filter))).map(
    (result, index) => createRow(result, index + 1),
  );
  const ownBest = listBestResults(workoutResults).find((result) => result.user === viewer);
  const ownRank = items.find((row) => row.userId === viewer.id)?.rank ?? null;
  return { items, userCount: items.length, currentUserRow: ownBest ? createRow(ownBest, ownRank) : null };
}

export function listRecordIds(results: ModelResult[]) {
  return listBestResults(results.filter((result) => result.score.passed !== false)).map(
    (result) => result.id,
  );
}

/** In hundredths, so that later means are exact. */
function getPercentileHundredths(results: ModelResult[], result: ModelResult) {
  const pool = listBestResults(
    results.filter(
      ({ workout, user }) =>
        workout === result.workout && user !== result.user && user.sex === result.user.sex,
    ),
  );
  if (!isRanked(result) || pool.length < 20) {
    return null;
  }
  return Math.round((10_000 * pool.filter((other) => compareScores(result, other) < 0).length) / pool.length);
}

export function getPercentile(results: ModelResult[], result: ModelResult) {
  const hundredths = getPercentileHundredths(results, result);
  return hundredths === null ? null : hundredths / 100;
}

function getMean(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getFitness(results: ModelResult[], user: ModelUser) {
  const recentBests = listBestResults(
    results.filter((result) => result.user === user && result.daysAgo <= 365),
  );
  const domains = ["strength", "power", "endurance", "gymnastics", "conditioning"].map((domain) => {
    const topThree = recentBests
      .filter((result) => result.workout.domains.includes(domain))
      .flatMap((result) => getPercentileHundredths(results, result) ?? [])
      .sort((first, second) => second - first)
      .slice(0, 3);
    return {
      domain,
      score: topThree.length === 0 ? null : Math.min(99, Math.round(getMean(topThree) / 100)),
    };
  });
  const scores = domains.flatMap(({ score }) => score ?? []);
  return { domains, fitnessLevel: scores.length < 3 ? null : Math.round(getMean(scores)) };
}
