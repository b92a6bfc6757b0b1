import type { Handlers } from "../handler";

export const fitnessHandlers: Handlers = {
  getFitness: () => ({
    fitnessLevel: null,
    missingDomainCount: 3,
    domains: [],
    strengths: [],
    weaknesses: [],
  }),
};
