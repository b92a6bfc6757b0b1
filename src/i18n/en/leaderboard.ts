export const leaderboard = {
  title: "Leaderboard",
  pool: {
    female_one: "{{total}} woman",
    female_other: "{{total}} women",
    male_one: "{{total}} man",
    male_other: "{{total}} men",
  },
  private: { title: "Private workouts have no leaderboard" },
  standing: {
    empty: "No {{group}} ranked yet. Be the first.",
    missingUsers_one: "Needs {{count}} more athlete for a percentile",
    missingUsers_other: "Needs {{count}} more athletes for a percentile",
    offline: "Your rank shows when you're back online",
    ranked: "#{{rank}} of {{pool}}",
    unknown: "See where you stand",
    unranked: "Log a result to rank among {{pool}}",
  },
  unsynced: { title: "Opens once this workout has synced" },
};
