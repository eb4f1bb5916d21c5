import { addDays, getToday, toLocalDate } from '../dates';
import { calculateDaysLeft } from '../fridge/freshness';
import type {
  Database,
  ReminderContent,
  ReminderScheduler,
} from '../types/adapters';
import { listActiveIngredients } from './ingredientQueries';
import { getSettings } from './settingsService';

/** Local time, early enough to plan dinner. */
const REMINDER_TIME = '16:00:00';
/** Android keeps at most 50 pending triggers. */
const MAX_REMINDER_COUNT = 50;

type ContentFactory = (ingredientName: string) => ReminderContent;

interface Reminder {
  id: string;
  date: Date;
  content: ReminderContent;
}

/** Returns the reminders of today and later days, earliest first. */
async function deriveReminders(
  database: Database,
  createContent: ContentFactory,
): Promise<Reminder[]> {
  if (!(await getSettings(database)).remindersOn) {
    return [];
  }
  const today = getToday();
  return (await listActiveIngredients(database))
    .flatMap(ingredient => {
      const daysLeft = calculateDaysLeft(ingredient, today);
      if (daysLeft === null || daysLeft < 1) {
        return [];
      }
      const date = toLocalDate(
        `${addDays(today, daysLeft - 1)}T${REMINDER_TIME}`,
      );
      const content = createContent(ingredient.name);
      // A new time, name or language gives a new id, which replaces the old notification.
      const id = `${ingredient.id}:${date.getTime()}:${content.title}`;
      return [{ id, date, content }];
    })
    .sort((left, right) => left.date.getTime() - right.date.getTime());
}

/** Makes the scheduled notifications agree with the stored ingredients and settings. */
export async function reconcileReminders(
  database: Database,
  scheduler: ReminderScheduler,
  createContent: ContentFactory,
): Promise<void> {
  const candidates = await deriveReminders(database, createContent);
  const scheduledIds = await scheduler.getScheduledIds();
  // An inexact alarm can still be pending after its time, and must not be cancelled.
  const reminders = candidates
    .filter(
      ({ id, date }) =>
        date.getTime() > Date.now() || scheduledIds.includes(id),
    )
    .slice(0, MAX_REMINDER_COUNT);
  // One rejected call must not stop the others; the next run retries it.
  await Promise.allSettled(
    scheduledIds
      .filter(id => !reminders.some(reminder => reminder.id === id))
      .map(id => scheduler.cancel(id)),
  );
  await Promise.allSettled(
    reminders
      .filter(({ id }) => !scheduledIds.includes(id))
      .map(({ id, date, content }) => scheduler.schedule(id, date, content)),
  );
}
