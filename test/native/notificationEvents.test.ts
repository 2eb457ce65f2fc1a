import {CONTENT, EVENT_TYPES, loadNotifier, REQUEST} from './notifierFixture';

describe('events', () => {
  it.each([
    {type: EVENT_TYPES.press, actionId: 'default', expectedType: 'press'},
    {type: EVENT_TYPES.actionPress, actionId: 'taken', expectedType: 'taken'},
    {type: EVENT_TYPES.delivered, actionId: undefined, expectedType: 'delivered'},
  ])('forwards $expectedType from the background', async ({type, actionId, expectedType}) => {
    const {emitInBackground, handleEvent} = await loadNotifier('android');

    await emitInBackground(type, actionId);

    expect(handleEvent.mock.calls).toEqual([[{type: expectedType, notification: REQUEST}]]);
  });

  it('forwards an action from the foreground', async () => {
    const {emitInForeground, handleEvent} = await loadNotifier('ios');

    emitInForeground(EVENT_TYPES.actionPress, 'snooze');

    expect(handleEvent.mock.calls).toEqual([[{type: 'snooze', notification: REQUEST}]]);
  });

  it('ignores the event that scheduling raises', async () => {
    const {emitInBackground, handleEvent} = await loadNotifier('android');

    await emitInBackground(EVENT_TYPES.triggerCreated);

    expect(handleEvent).not.toHaveBeenCalled();
  });

  it('ignores the delivery event that displayNotification raises', async () => {
    const {notifier, nativeModule, emitInBackground, handleEvent} = await loadNotifier('android');
    await notifier.displayNotification(CONTENT, {isSilent: true});
    const [notification] = nativeModule.displayNotification.mock.calls[0];

    await emitInBackground(EVENT_TYPES.delivered, undefined, notification);

    expect(handleEvent).not.toHaveBeenCalled();
  });

  it('returns no launch event for a response that the handler has received', async () => {
    const {notifier, nativeModule, notification, emitInBackground} = await loadNotifier('android');
    nativeModule.getInitialNotification.mockResolvedValue({
      notification,
      pressAction: {id: 'snooze'},
    });

    await emitInBackground(EVENT_TYPES.actionPress, 'snooze');

    expect(await notifier.getLaunchEvent()).toBeNull();
  });

  it('does not forward a response that it has returned as the launch event', async () => {
    const {notifier, nativeModule, notification, emitInForeground, handleEvent} =
      await loadNotifier('ios');
    nativeModule.getInitialNotification.mockResolvedValue({
      notification,
      pressAction: {id: 'taken'},
    });

    const launchEvent = await notifier.getLaunchEvent();
    emitInForeground(EVENT_TYPES.actionPress, 'taken');

    expect(launchEvent).toEqual({type: 'taken', notification: REQUEST});
    expect(handleEvent).not.toHaveBeenCalled();
  });

  it('returns no launch event for an intent that Android replays', async () => {
    const {notifier, nativeModule, notification} = await loadNotifier('android');
    nativeModule.getInitialNotification.mockResolvedValue({notification});

    expect(await notifier.getLaunchEvent()).toBeNull();
  });
});
