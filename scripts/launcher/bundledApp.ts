import {EventEmitter, once} from 'node:events';
import {setTimeout as waitForDelay} from 'node:timers/promises';
import type {Context} from 'node:vm';

import {name as appName} from '../../app.json';
import {createFakeNativeModules, type DatabaseFiles} from './fakeNativeModules';
import {createFakeUiManager, type FakeUiManager, type NativeView} from './fakeUiManager';
import {createPhoneContext} from './phoneContext';
import type {BundledModule, ReleaseBundle} from './releaseBundle';

const COMMIT_TIMEOUT_MS = 20_000;
const IDLE_PERIOD_MS = 200;

type ModuleFactory = (...parameters: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, ...parameters: unknown[]) => void;

export type BundledApp = Pick<FakeUiManager, 'dispatchEvent'> & {
  evaluatedModules: BundledModule[];
  /** Waits for the commit of a view that has all of `expectedProps`. */
  findView: (expectedProps: Record<string, string | RegExp>) => Promise<NativeView>;
  /** Waits until React stops committing, so that the results of queries have been rendered. */
  waitUntilIdle: () => Promise<void>;
  stopTimers: () => void;
};

/** Wraps Metro's `__d`, and returns a list that grows with each module that is evaluated. */
const trackEvaluation = (context: Context, modules: BundledModule[]): BundledModule[] => {
  const evaluatedModules: BundledModule[] = [];
  let definitionCount = 0;
  let defineModule: DefineModule;
  const defineTrackedModule: DefineModule = (factory, ...parameters) => {
    const bundledModule = modules[definitionCount++];
    defineModule(
      (...factoryParameters) => {
        evaluatedModules.push(bundledModule);
        factory(...factoryParameters);
      },
      ...parameters,
    );
  };
  Object.defineProperty(context, '__d', {
    get: () => defineTrackedModule,
    set: value => (defineModule = value),
  });
  return evaluatedModules;
};

/** Evaluates `bundle` in a new context and runs the app, as React Native's native side does. */
export const launchBundledApp = (
  bundle: ReleaseBundle,
  databaseFiles: DatabaseFiles,
): BundledApp => {
  const commits = new EventEmitter();
  let commitCount = 0;
  const uiManager = createFakeUiManager(() => {
    commitCount++;
    commits.emit('commit');
  });
  const stopController = new AbortController();
  const context = Object.assign(createPhoneContext(stopController.signal), {
    nativeModuleProxy: createFakeNativeModules(databaseFiles),
    nativeFabricUIManager: uiManager.binding,
  });
  const evaluatedModules = trackEvaluation(context, bundle.modules);
  bundle.script.runInContext(context);
  context.RN$AppRegistry.runApplication(appName, {rootTag: 1, initialProps: {}, fabric: true});

  const findView: BundledApp['findView'] = async expectedProps => {
    const timer = setTimeout(() => {
      const texts = uiManager.listViews().flatMap(({props}) => props.text ?? []);
      commits.emit(
        'error',
        new Error(
          `No view has the props ${JSON.stringify(expectedProps)}, found the texts ${JSON.stringify(texts)}`,
        ),
      );
    }, COMMIT_TIMEOUT_MS);
    const hasExpectedProps = ({props}: NativeView): boolean =>
      Object.entries(expectedProps).every(([name, value]) =>
        value instanceof RegExp ? value.test(String(props[name])) : props[name] === value,
      );
    let view = uiManager.listViews().find(hasExpectedProps);
    while (!view) {
      await once(commits, 'commit');
      view = uiManager.listViews().find(hasExpectedProps);
    }
    clearTimeout(timer);
    return view;
  };

  const waitUntilIdle = async (): Promise<void> => {
    let previousCommitCount;
    while (previousCommitCount !== commitCount) {
      previousCommitCount = commitCount;
      await waitForDelay(IDLE_PERIOD_MS);
    }
  };

  return {
    evaluatedModules,
    findView,
    waitUntilIdle,
    dispatchEvent: uiManager.dispatchEvent,
    stopTimers: () => stopController.abort(),
  };
};
