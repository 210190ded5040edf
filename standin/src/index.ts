export { startStandin } from './httpServer.ts';
export { createStandin } from './inProcess.ts';
export { pathOf } from './operations.ts';
export { SCENARIO_NAMES, seasonalScenario } from './scenarios.ts';
export type { Scenario } from './scenarios.ts';
