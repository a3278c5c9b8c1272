/** The seed is fixed, so that every run of a property test checks the same cases. */
export const PROPERTY_OPTIONS = { seed: 8060, numRuns: 1000 };
