import { App } from '@swipe-remote/app/src/app';
import type { ReactElement } from 'react';

import { createScenarioDatabaseOpener, openPersistentDatabase } from './browser-database';
import { createBrowserServices } from './browser-services';
import { getScenario } from './scenarios';

const scenarioName = new URLSearchParams(location.search).get('scenario');
const scenario = scenarioName === null ? null : getScenario(scenarioName);

const services = createBrowserServices(scenario ?? {});
const openDatabase = scenario ? createScenarioDatabaseOpener(scenario) : openPersistentDatabase;

export default function BrowserApp(): ReactElement {
  return <App services={services} openDatabase={openDatabase} />;
}
