import { act, render } from '@testing-library/react-native';
import { format } from 'node:util';
import { AppState } from 'react-native';
import App from '../../../App';
import { createI18n } from '../../../src/i18n';
import { createFakeAdapters } from '../../fakes/createFakeAdapters';
import { createTestDatabase } from '../../fakes/testDatabase';

export const TODAY = '2026-03-18';
export const YESTERDAY = '2026-03-17';
export const { t } = createI18n('en');

/** `database`, `adapters`, `device` and `consoleMessages`, replaced before each test. */
export const fixture = {};

// react-native-modal imports this deprecated module.
const KNOWN_WARNING_PATTERN = /^InteractionManager has been deprecated/;
// Together longer than a sheet's animation and shorter than a flash message.
const FLUSH_STEP_COUNT = 8;
const FLUSH_STEP_MS = 50;

const appStateListeners = new Set();

function recordConsoleMessage(...params) {
  const message = format(...params);
  if (!KNOWN_WARNING_PATTERN.test(message)) {
    fixture.consoleMessages.push(message);
  }
}

beforeEach(async () => {
  // sql.js needs real timers while it loads.
  jest.useRealTimers();
  const database = await createTestDatabase();
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00:00`) });
  jest.clearAllMocks();
  Object.assign(fixture, createFakeAdapters(database), {
    database,
    consoleMessages: [],
  });
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  // The AppState of React Native's Jest preset has no state and emits no events.
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => {
  fixture.database.close();
  jest.clearAllTimers();
  expect(fixture.consoleMessages).toEqual([]);
});

/** Completes pending queries, renders and animations on the fake clock. */
export async function flushUpdates() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await act(async () => jest.advanceTimersByTime(FLUSH_STEP_MS));
  }
}

export async function renderApp() {
  render(<App adapters={fixture.adapters} />);
  await flushUpdates();
}

/** Moves the app to the background and back, as a visit to the phone's Settings does. */
export async function resumeApp() {
  for (const state of ['background', 'active']) {
    AppState.currentState = state;
    act(() => [...appStateListeners].forEach(listener => listener(state)));
    await flushUpdates();
  }
}
