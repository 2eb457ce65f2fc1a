import type {ReactElement} from 'react';

import {toLocalDateTime} from '../../../src/shared/datetime/zonedTime';
import type {Preview} from '../preview';
import {DeviceSelect} from './DeviceSelect';
import {useDeviceState} from './useDeviceState';

export const NotificationControls = ({preview}: {preview: Preview}): ReactElement => {
  const {displayedNotifications, pendingNotifications, lostAlarmIds, timeZone} = useDeviceState(
    preview.device,
  );
  const sendResponse = (id: string, type: 'press' | 'taken' | 'snooze'): Promise<void> =>
    preview.getStandIns().notifier.respondToNotification(id, type);
  const pendingLines = pendingNotifications.map(({id, date: dueAt, title}) => {
    const {date, time} = toLocalDateTime(dueAt, timeZone);
    return `${date} ${time} · ${title}${lostAlarmIds.includes(id) ? ' (alarm lost)' : ''}`;
  });

  return (
    <section>
      <h2>Notifications</h2>
      <DeviceSelect
        device={preview.device}
        name="notificationCapacity"
        label="Capacity"
        options={{'64 (iOS)': 64, '400 (Android)': 400}}
      />
      <DeviceSelect
        device={preview.device}
        name="reportsDeliveries"
        label="On delivery"
        options={{'Code runs (Android)': true, 'No code runs (iOS)': false}}
      />
      <DeviceSelect
        device={preview.device}
        name="canIdentifyResponses"
        label="Responses"
        options={{Reliable: true, 'Ambiguous (Android 7 to 11)': false}}
        onChange={() => preview.startApp()}
      />
      <DeviceSelect
        device={preview.device}
        name="notificationPromptResult"
        label="Permission prompt"
        options={{Allow: 'granted', Refuse: 'denied'}}
      />
      <div className="buttons">
        <button onClick={preview.forceStopApp}>Force stop</button>
      </div>
      {displayedNotifications.length === 0 && <p>None delivered. Advance the clock.</p>}
      {displayedNotifications.map(notification => {
        const {id, title, body, actions} = notification;
        return (
          <article key={id} aria-label={title}>
            <strong>{title}</strong>
            <p>{body}</p>
            <div className="buttons">
              <button onClick={() => sendResponse(id, 'press')}>Tap</button>
              <button onClick={() => preview.startApp({type: 'press', notification})}>
                Cold start
              </button>
              {actions === 'takenAndSnooze' && (
                <button onClick={() => sendResponse(id, 'taken')}>Taken</button>
              )}
              {actions !== 'none' && (
                <button onClick={() => sendResponse(id, 'snooze')}>Snooze</button>
              )}
            </div>
          </article>
        );
      })}
      <details>
        <summary>{pendingLines.length} pending</summary>
        <ul>
          {pendingLines.sort().map(line => (
            <li key={line}>{line}</li>
          ))}
        </ul>
      </details>
    </section>
  );
};
