export const log = {
  add: "Log a result",
  emptyAction: "Find a workout",
  emptyTitle: "No results yet. Log your first workout.",
  emptyMessage: "Pick a benchmark like Fran, or create your own.",
  missingDomains_one: "Log a benchmark in {{count}} more domain to unlock your level",
  missingDomains_other: "Log benchmarks in {{count}} more domains to unlock your level",
  openProfile: "Opens your strengths and weaknesses",
  trainingDays_one: "{{count}} day this week",
  trainingDays_other: "{{count}} days this week",
};
