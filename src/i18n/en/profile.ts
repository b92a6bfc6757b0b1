export const profile = {
  levelExplanation: "Fitness level, from your best results of the last 365 days",
  firstDomains: "Log a workout in {{count}} domains to get your fitness level",
  missingDomains_one: "Log a workout in {{count}} more domain",
  missingDomains_other: "Log a workout in {{count}} more domains",
  domainGroups: {
    strengths: "Your strengths",
    average: "In between",
    weaknesses: "Your weaknesses",
    scored: "Your domains",
    unscored: "Still to discover",
  },
  notEnoughData: "Not enough data",
  records: "Benchmark records",
  tryBenchmark: "Try it",
  recordsEmptyTitle: "No records yet",
  recordsEmptyMessage: "Log a benchmark like Fran or Cindy, and your best result shows up here.",
  findBenchmark: "Find a benchmark",
  domain: {
    descriptions: {
      strength: "Moving heavy loads: squats, presses and deadlifts.",
      power: "Moving fast under load: cleans, snatches and jumps.",
      endurance: "Going long: running, rowing and cycling.",
      gymnastics: "Moving your own body: pull-ups, dips and handstands.",
      conditioning: "Holding a hard pace through mixed movements.",
    },
    standings: {
      strengths: "A strength of yours",
      average: "Your middle score",
      weaknesses: "Room to grow",
      scored: "Your score",
      unscored: "Not enough data",
    },
    scoreExplanation:
      "The average share of {{group}} you beat, on your best three workouts of the last 365 days.",
    unscoredExplanation:
      "One result gets you a score, on any workout of this domain that 20 other {{group}} have logged.",
    results: "Results that count",
    expiry: "Counts until {{date}}",
    suggestions: "Benchmarks to try",
  },
};
