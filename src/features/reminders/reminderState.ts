import {createMutex, type RunExclusive} from '../../shared/concurrency/mutex';
import type {NotificationContent, Notifier} from '../../shared/dependencies/notifier';
import {createEmitter, type Emitter} from '../../shared/events/emitter';

export type ReminderStatus = {
  plannedCount: number;
  /** The time of the last scheduled intake or measurement reminder. */
  coveredUntil: Date | null;
};

export type SyncResult =
  {kind: 'pending'} | {kind: 'failed'} | ({kind: 'succeeded'} & ReminderStatus);

/** What the screens and the notification handler of one process share. */
type ReminderState = {
  runExclusive: RunExclusive;
  /** The permissions and language of the last complete synchronisation. Null after a cold start. */
  synchronisedEnvironment: string | null;
  /** A tap can arrive before navigation is mounted, so it waits here. */
  unhandledTap: NotificationContent | null;
  tapEvents: Emitter<void>;
  lastResult: SyncResult;
  resultEvents: Emitter<void>;
};

const createReminderState = (): ReminderState => ({
  runExclusive: createMutex(),
  synchronisedEnvironment: null,
  unhandledTap: null,
  tapEvents: createEmitter(),
  lastResult: {kind: 'pending'},
  resultEvents: createEmitter(),
});

const statesByNotifier = new WeakMap<Notifier, ReminderState>();

/** A process has one notifier, and so one state. */
export const getReminderState = ({notifier}: {notifier: Notifier}): ReminderState => {
  const state = statesByNotifier.get(notifier) ?? createReminderState();
  statesByNotifier.set(notifier, state);
  return state;
};
