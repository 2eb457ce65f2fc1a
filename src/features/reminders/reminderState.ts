import {createMutex, type RunExclusive} from '../../shared/concurrency/mutex';
import type {NotificationContent} from '../../shared/dependencies/notifier';
import {createEmitter, type Emitter} from '../../shared/events/emitter';
import type {ActionFailure} from './reminder';

/** What the screens and the notification handler of one process share. */
export type ReminderState = {
  runExclusive: RunExclusive;
  /** The permissions and language of the last complete synchronisation. Null after a cold start. */
  synchronisedEnvironment: string | null;
  /** In memory, because it reports that the database could not be written. */
  actionFailure: ActionFailure | null;
  /** A tap can arrive before navigation is mounted, so it waits here. */
  unhandledTap: NotificationContent | null;
  tapEvents: Emitter<void>;
};

export const createReminderState = (): ReminderState => ({
  runExclusive: createMutex(),
  synchronisedEnvironment: null,
  actionFailure: null,
  unhandledTap: null,
  tapEvents: createEmitter(),
});
