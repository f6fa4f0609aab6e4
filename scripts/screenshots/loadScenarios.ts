import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

/** Returns the selected scenarios by feature. Each feature's file exports `scenarios`. */
export function loadScenarios(filters: string[]): Map<string, Scenario[]> {
  const features = readdirSync(SCENARIO_DIRECTORY)
    .filter(file => file.endsWith('.ts'))
    .map(file => path.parse(file).name);
  const scenariosByFeature = new Map<string, Scenario[]>();
  for (const filter of filters.length > 0 ? filters : features) {
    const [feature, name] = filter.split('/');
    if (!features.includes(feature)) {
      throw new Error(
        `Unknown feature "${feature}". The features are: ${features.join(', ')}`,
      );
    }
    const scenarios: Scenario[] = require(
      path.join(SCENARIO_DIRECTORY, feature),
    ).scenarios;
    const selection = scenarios.filter(
      scenario => name === undefined || scenario.name === name,
    );
    if (selection.length === 0) {
      throw new Error(
        `Unknown scenario "${filter}". The scenarios are: ${scenarios.map(scenario => scenario.name).join(', ')}`,
      );
    }
    scenariosByFeature.set(feature, [
      ...(scenariosByFeature.get(feature) ?? []),
      ...selection,
    ]);
  }
  return scenariosByFeature;
}
