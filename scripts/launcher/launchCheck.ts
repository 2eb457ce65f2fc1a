import {tabs as TAB_LABELS} from '../../src/features/localisation/en/common.json';
import PROFILE_TEXTS from '../../src/features/localisation/en/profiles.json';
import {assertNoDeferredModules} from '../bundleChecks';
import {type BundledApp, launchBundledApp} from './bundledApp';
import type {DatabaseFiles} from './fakeNativeModules';
import type {ReleaseBundle} from './releaseBundle';

type TabName = keyof typeof TAB_LABELS;

const FIRST_ROUTE_BY_TAB: Record<TabName, string> = {
  PharmaciesTab: 'Pharmacies',
  MedicinesTab: 'Medicines',
  HealthTab: 'MyHealth',
  NewsTab: 'News',
  MoreTab: 'More',
};

/** A native screen's id is its route's name with a random suffix. */
export const waitForRoute = async (app: BundledApp, routeName: string): Promise<void> => {
  await app.findView({screenId: new RegExp(`^${routeName}-`)});
};

/** Starts a fresh install and creates the first profile. */
export const completeOnboarding = async (bundle: ReleaseBundle): Promise<DatabaseFiles> => {
  const databaseFiles = {};
  const app = launchBundledApp(bundle, databaseFiles);
  const nameField = await app.findView({accessibilityLabel: PROFILE_TEXTS.name});
  app.dispatchEvent(nameField, 'topChange', {text: 'Test'});
  const startButton = await app.findView({accessibilityLabel: PROFILE_TEXTS.onboarding.start});
  app.dispatchEvent(startButton, 'topClick');
  await waitForRoute(app, 'MyHealth');
  await app.waitUntilIdle();
  app.stopTimers();
  return databaseFiles;
};

/**
 * Onboards, restarts and opens each tab. Rejects when a screen does not appear; a warning or error
 * that the app logs ends the process.
 */
export const checkLaunch = async (bundle: ReleaseBundle): Promise<void> => {
  const app = launchBundledApp(bundle, await completeOnboarding(bundle));
  for (const [tabName, routeName] of Object.entries(FIRST_ROUTE_BY_TAB)) {
    const tab = await app.findView({
      role: 'tab',
      accessibilityLabel: TAB_LABELS[tabName as TabName],
    });
    app.dispatchEvent(tab, 'topClick');
    await waitForRoute(app, routeName);
    await app.waitUntilIdle();
  }
  app.stopTimers();
  assertNoDeferredModules(app.evaluatedModules.map(({path}) => path));
};
