import type Notifee from '@notifee/react-native';
import type * as NotifeeExports from '@notifee/react-native';
import type { ReminderScheduler } from '../types/adapters';
import { colors } from '../theme';

interface ReminderSchedulerDependencies extends Pick<
  typeof NotifeeExports,
  'AlarmType' | 'TriggerType'
> {
  notifee: typeof Notifee;
}

const CHANNEL_ID = 'freshness';

export function createReminderScheduler({
  notifee,
  AlarmType,
  TriggerType,
}: ReminderSchedulerDependencies): ReminderScheduler {
  return {
    async schedule(id, date, { title, body, channelName }): Promise<void> {
      // Renames the channel when it exists. Does nothing on iOS.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        sound: 'default',
      });
      // Notifee throws for a timestamp that is not in the future.
      if (date.getTime() <= Date.now()) {
        return;
      }
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          android: {
            channelId: CHANNEL_ID,
            smallIcon: 'ic_notification',
            color: colors.primary,
            pressAction: { id: 'default' },
          },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: date.getTime(),
          // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    cancel: id => notifee.cancelNotification(id),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
  };
}
