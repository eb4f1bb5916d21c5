import { existsSync } from 'node:fs';
import { createReminderScheduler } from '../../../src/native/reminderScheduler';
import { resolveProjectPath } from './projectFiles';

const NOW = Date.parse('2027-01-07T09:00:00+09:00');
const TOMORROW = new Date('2027-01-08T10:00:00+09:00');
const CONTENT = { title: '두부', body: '하루쯤 남았어요', channelName: '알림' };

const TriggerType = { TIMESTAMP: 0, INTERVAL: 1 };
const AlarmType = {
  SET: 0,
  SET_AND_ALLOW_WHILE_IDLE: 1,
  SET_EXACT: 2,
  SET_EXACT_AND_ALLOW_WHILE_IDLE: 3,
  SET_ALARM_CLOCK: 4,
};

function createTestScheduler() {
  const channels = new Map();
  const triggers = new Map();
  const notifee = {
    async createChannel(channel) {
      channels.set(channel.id, channel);
      return channel.id;
    },
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      if (trigger.timestamp <= Date.now()) {
        throw new Error("'trigger.timestamp' date must be in the future.");
      }
      const channel = channels.get(notification.android.channelId);
      triggers.set(notification.id, { notification, trigger, channel });
      return notification.id;
    }),
    async cancelNotification(id) {
      triggers.delete(id);
    },
    getTriggerNotificationIds: async () => [...triggers.keys()],
  };
  const scheduler = createReminderScheduler({
    notifee,
    AlarmType,
    TriggerType,
  });
  return { scheduler, notifee, triggers };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

it('schedules an inexact alarm on an existing channel with a bundled icon', async () => {
  const { scheduler, triggers } = createTestScheduler();
  await scheduler.schedule('tofu', TOMORROW, CONTENT);

  const { notification, trigger, channel } = triggers.get('tofu');
  expect(trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: TOMORROW.getTime(),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
  expect(channel.name).toBe(CONTENT.channelName);
  expect(notification).toMatchObject({
    title: CONTENT.title,
    body: CONTENT.body,
    android: { pressAction: { id: 'default' } },
  });
  const iconPath = `android/app/src/main/res/drawable/${notification.android.smallIcon}.xml`;
  expect(existsSync(resolveProjectPath(iconPath))).toBe(true);
});

it.each([0, -1])('skips a date %i ms from now', async offset => {
  const { scheduler } = createTestScheduler();
  await scheduler.schedule('tofu', new Date(NOW + offset), CONTENT);
  expect(await scheduler.getScheduledIds()).toEqual([]);
});

it('cancels only the given id', async () => {
  const { scheduler } = createTestScheduler();
  await scheduler.schedule('tofu', TOMORROW, CONTENT);
  await scheduler.schedule('pork', TOMORROW, CONTENT);
  await scheduler.cancel('tofu');
  expect(await scheduler.getScheduledIds()).toEqual(['pork']);
});

it('converts a synchronous validation error to a rejection', async () => {
  const { scheduler, notifee } = createTestScheduler();
  notifee.createTriggerNotification.mockImplementationOnce(() => {
    throw new Error("'notification.id' invalid notification ID");
  });
  await expect(scheduler.schedule('', TOMORROW, CONTENT)).rejects.toThrow(
    'invalid notification ID',
  );
});
