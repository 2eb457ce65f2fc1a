import type {NotificationContent, NotificationRequest} from '../../shared/dependencies/notifier';
import type {Services} from '../core/services/services';
import {excludeIds, listIds} from './reminder';

export type NotifierContents = {pending: NotificationRequest[]; displayed: NotificationContent[]};

// The date is left out: scheduling an unchanged late request again would delay it further.
const isSameContent = (first: NotificationContent, second: NotificationContent): boolean =>
  first.title === second.title &&
  first.body === second.body &&
  first.actions === second.actions &&
  first.data.dueAt === second.data.dueAt &&
  first.data.targets === second.data.targets;

const filterChanged = <Content extends NotificationContent>(
  expected: Content[],
  actual: Content[],
): Content[] => {
  const actualById = new Map(actual.map(content => [content.id, content]));
  return expected.filter(content => {
    const actualContent = actualById.get(content.id);
    return !actualContent || !isSameContent(actualContent, content);
  });
};

/** Applies the difference between `actual` and `expected`, and returns the ids that were refused. */
export const updateNotifier = async (
  {clock, notifier}: Services,
  {
    actual,
    expected,
    isPendingListTrusted,
  }: {actual: NotifierContents; expected: NotifierContents; isPendingListTrusted: boolean},
): Promise<string[]> => {
  // An expected id is overwritten instead, because cancelling it first can race.
  const cancelled = excludeIds(
    actual.pending,
    listIds([...expected.pending, ...expected.displayed]),
  );
  if (cancelled.length > 0) {
    await notifier.cancelNotifications(listIds(cancelled));
  }
  const dismissed = excludeIds(actual.displayed, listIds(expected.displayed));
  if (dismissed.length > 0) {
    await notifier.dismissNotifications(listIds(dismissed));
  }

  const refusedIds: string[] = [];
  for (const content of filterChanged(expected.displayed, actual.displayed)) {
    await notifier
      .displayNotification(content, {isSilent: true})
      .catch(() => refusedIds.push(content.id));
  }
  for (const request of filterChanged(
    expected.pending,
    isPendingListTrusted ? actual.pending : [],
  )) {
    await notifier.scheduleNotification(request).catch(() => {
      // A request that fell due during this run is refused as past, which is not a failure.
      if (request.date > clock.getCurrentTime()) {
        refusedIds.push(request.id);
      }
    });
  }
  return refusedIds;
};
