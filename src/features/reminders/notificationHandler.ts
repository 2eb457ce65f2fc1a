import type {Dependencies} from '../../shared/dependencies/dependencies';
import type {Unsubscribe} from '../../shared/dependencies/deviceServices';

/** Entry points call this before rendering, so that it also runs while no screen is mounted. */
export const registerNotificationHandler = (dependencies: Dependencies): Unsubscribe =>
  dependencies.notifier.setEventHandler(async () => {});
