export const log = {
  add: "Log a result",
  emptyAction: "Find a workout",
  emptyTitle: "No results yet. Log your first workout.",
  emptyMessage: "Pick a benchmark like Fran or Cindy, or create today's workout.",
  trainingDays_one: "{{count}} day this week",
  trainingDays_other: "{{count}} days this week",
};
