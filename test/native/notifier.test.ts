import {CONTENT, loadNotifier, REQUEST} from './notifierFixture';

describe('on Android', () => {
  it('creates a channel with sound and high importance', async () => {
    const {nativeModule, notification, library} = await loadNotifier('android');

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({
        id: notification.android.channelId,
        sound: 'default',
        importance: library.AndroidImportance.HIGH,
      }),
    );
  });

  it.each([
    {alarm: 1, expectedType: 'SET_EXACT_AND_ALLOW_WHILE_IDLE'},
    {alarm: 0, expectedType: 'SET_AND_ALLOW_WHILE_IDLE'},
  ])('sets $expectedType when the alarm permission is $alarm', async ({alarm, expectedType}) => {
    const {trigger, library} = await loadNotifier('android', {alarm});

    expect(trigger).toMatchObject({
      timestamp: REQUEST.date.getTime(),
      repeatFrequency: library.RepeatFrequency.NONE,
      alarmManager: {type: library.AlarmType[expectedType]},
    });
  });

  it('escapes text that the system would parse as HTML', async () => {
    const {notification} = await loadNotifier('android');

    expect(notification).toMatchObject({title: 'Anna &amp; Ben', body: 'Ramipril &lt;5 mg>'});
  });

  it('opens the app for a tap but not for an action', async () => {
    const {notification} = await loadNotifier('android');

    expect(notification.android.pressAction).toEqual({id: 'default', launchActivity: 'default'});
    expect(notification.android.actions).toEqual([
      {title: 'Taken', pressAction: {id: 'taken'}},
      {title: 'Snooze', pressAction: {id: 'snooze'}},
    ]);
  });

  it('lists a pending notification as it was scheduled', async () => {
    const {notifier, nativeModule, notification, trigger} = await loadNotifier('android');
    nativeModule.getTriggerNotifications.mockResolvedValue([{notification, trigger}]);

    expect(await notifier.listPendingNotifications()).toEqual([REQUEST]);
  });

  it("omits the system's group summary from the displayed notifications", async () => {
    const {notifier, nativeModule, notification} = await loadNotifier('android');
    nativeModule.getDisplayedNotifications.mockResolvedValue([
      {notification: {id: '2147483647'}},
      {notification},
    ]);

    expect(await notifier.listDisplayedNotifications()).toEqual([REQUEST]);
  });

  it.each(['{', '{"id":"intake-0800"}'])(
    'omits a notification with the payload %s',
    async request => {
      const {notifier, nativeModule} = await loadNotifier('android');
      nativeModule.getDisplayedNotifications.mockResolvedValue([{notification: {data: {request}}}]);

      expect(await notifier.listDisplayedNotifications()).toEqual([]);
    },
  );

  it.each([
    [30, false],
    [31, true],
  ])('on API %d reports canIdentifyResponses as %s', async (apiLevel, expected) => {
    const {notifier} = await loadNotifier('android', {apiLevel});

    expect(notifier.canIdentifyResponses).toBe(expected);
  });

  it.each([true, false])('displays with onlyAlertOnce when isSilent is %s', async isSilent => {
    const {notifier, nativeModule} = await loadNotifier('android');

    await notifier.displayNotification(CONTENT, {isSilent});

    expect(nativeModule.displayNotification.mock.calls).toMatchObject([
      [{id: CONTENT.id, android: {onlyAlertOnce: isSilent}}],
    ]);
  });

  it('cancels nothing for an empty list of ids', async () => {
    const {notifier, nativeModule} = await loadNotifier('android');

    await notifier.cancelNotifications([]);

    expect(nativeModule.cancelAllNotificationsWithIds.mock.calls[0][0]).toEqual([]);
  });

  it('dismisses a displayed notification without cancelling its trigger', async () => {
    const {notifier, nativeModule} = await loadNotifier('android');
    const displayedType = 1;

    await notifier.dismissNotifications(['intake']);

    expect(nativeModule.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
      ['intake'],
      displayedType,
      undefined,
    );
  });

  it('reports each restriction, and a blocked channel as denied', async () => {
    const {notifier, nativeModule} = await loadNotifier('android', {alarm: 0});
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await notifier.getPermissionStatus()).toEqual({
      notifications: 'denied',
      areExactAlarmsAllowed: false,
      isBatteryOptimised: true,
      hasPowerManager: true,
    });
  });
});

describe("opening Android's notification settings", () => {
  it.each([
    {promptResult: 'granted', expectedCount: 0},
    {promptResult: 'denied', expectedCount: 0},
    {promptResult: 'never_ask_again', expectedCount: 1},
  ])(
    'opens them $expectedCount times when the prompt returns $promptResult',
    async ({promptResult, expectedCount}) => {
      const {notifier, nativeModule, permissions} = await loadNotifier('android');
      permissions.request.mockResolvedValue(promptResult);

      await notifier.openSettings('notifications');

      expect(permissions.request).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
      expect(nativeModule.openNotificationSettings).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it.each([
    {apiLevel: 32, isGranted: false},
    {apiLevel: 33, isGranted: true},
  ])(
    'skips the prompt on API $apiLevel when isGranted is $isGranted',
    async ({apiLevel, isGranted}) => {
      const {notifier, nativeModule, permissions} = await loadNotifier('android', {apiLevel});
      permissions.check.mockResolvedValue(isGranted);

      await notifier.openSettings('notifications');

      expect(permissions.request).not.toHaveBeenCalled();
      expect(nativeModule.openNotificationSettings).toHaveBeenCalled();
    },
  );
});

describe('on iOS', () => {
  it('schedules a time-sensitive notification with sound and unescaped text', async () => {
    const {notification} = await loadNotifier('ios');

    expect(notification).toMatchObject({
      title: 'Anna & Ben',
      ios: {sound: 'default', interruptionLevel: 'timeSensitive'},
    });
  });

  it('rewrites a notification in the list, without sound or banner', async () => {
    const {notifier, nativeModule} = await loadNotifier('ios');

    await notifier.displayNotification(CONTENT, {isSilent: true});

    const [{ios}] = nativeModule.displayNotification.mock.calls[0];
    expect(ios.sound).toBeUndefined();
    expect(ios).toMatchObject({
      categoryId: 'takenAndSnooze',
      foregroundPresentationOptions: {banner: false, list: true},
    });
  });

  it('registers actions that open the app', async () => {
    const {nativeModule, notification} = await loadNotifier('ios');

    const [categories] = nativeModule.setNotificationCategories.mock.calls[0];

    expect(categories.find(({id}) => id === notification.ios.categoryId)).toMatchObject({
      hiddenPreviewsBodyPlaceholder: 'Reminder',
      actions: [
        {id: 'taken', title: 'Taken', foreground: true},
        {id: 'snooze', title: 'Snooze', foreground: true},
      ],
    });
  });

  it("reports none of Android's restrictions", async () => {
    const {notifier} = await loadNotifier('ios', {authorizationStatus: -1});

    expect(await notifier.getPermissionStatus()).toEqual({
      notifications: 'undetermined',
      areExactAlarmsAllowed: true,
      isBatteryOptimised: false,
      hasPowerManager: false,
    });
  });

  it("opens the app's page in the system settings", async () => {
    const {notifier, openAppSettings} = await loadNotifier('ios');

    await notifier.openSettings('notifications');

    expect(openAppSettings).toHaveBeenCalled();
  });
});
