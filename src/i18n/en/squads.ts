export const squads = {};
