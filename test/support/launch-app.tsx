import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, Platform } from 'react-native';

import { FakeClock } from './fake-clock';
import { createFakeFiles } from './fake-files';
import { createTestStorage } from './test-storage';
import { closeStore, openStore, type Store } from '../../src/data/store';
import { createApp } from '../../src/shell/create-app';

const SETTLE_TURN_COUNT = 6;

interface LaunchOptions {
  /** Local time, such as `2027-01-12T14:00`. */
  now?: string;
  url?: string;
  uses24HourClock?: boolean;
  storage?: ReturnType<typeof createTestStorage>;
  /** Writes records before the app opens. */
  seedStore?: (store: Store) => Promise<unknown>;
}

let runningApp: { unmount: () => void; isDatabaseOpen: () => boolean } | undefined;

const laidOutElements = new WeakSet();

/** Jest lays nothing out, but lists and charts render only once they know their size. */
function dispatchLayoutEvents() {
  if (!runningApp) return;
  const elements = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  );
  for (const element of elements.filter((candidate) => !laidOutElements.has(candidate))) {
    laidOutElements.add(element);
    const layout = { x: 0, y: 0, width: 358, height: element.type === 'RCTScrollView' ? 700 : 64 };
    act(() => void element.props.onLayout({ nativeEvent: { layout }, persist() {} }));
  }
}

/** Lets pending reads, writes, imports, layouts and renders finish. */
export async function waitUntilSettled() {
  for (let turn = 0; turn < SETTLE_TURN_COUNT; turn++) {
    await act(() => setTimeout(1));
    dispatchLayoutEvents();
  }
}

async function closeApp() {
  const app = runningApp;
  runningApp = undefined;
  app?.unmount();
  while (app?.isDatabaseOpen()) await waitUntilSettled();
  await waitUntilSettled();
}

afterEach(closeApp);

/** Renders the whole app on real SQLite, with a fake clock and recorded device calls. */
export async function launchApp({
  now,
  url,
  uses24HourClock = true,
  storage = createTestStorage(),
  seedStore,
}: LaunchOptions = {}) {
  const clock = new FakeClock(now);
  let wakeLockCount = 0;
  let connection;
  const services = {
    clock,
    files: createFakeFiles(),
    haptics: { playTick: jest.fn(), playBuzz: jest.fn() },
    createId: randomUUID,
    openStorage: async () => {
      const backend = await storage.openStorage();
      connection = storage.getConnection();
      return backend;
    },
    acquireWakeLock: () => {
      wakeLockCount++;
      return () => void wakeLockCount--;
    },
    playChime: jest.fn(),
    uses24HourClock: () => uses24HourClock,
    // Never idle, so a test loads only the screens that it opens.
    waitUntilIdle: () => new Promise<void>(() => {}),
  };

  async function mountApp() {
    const App = createApp(services);
    runningApp = { unmount: render(<App />).unmount, isDatabaseOpen: () => connection?.open };
    await waitUntilSettled();
  }

  if (seedStore) {
    const store = await openStore(services);
    await seedStore(store);
    await closeStore(store);
  }
  const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url ?? null);
  await mountApp();

  return {
    ...services,
    storage,
    announceMessage,
    isScreenKeptOn: () => wakeLockCount > 0,
    /** Time passes in the foreground, in steps so that the app reacts on the way. */
    async advanceTime(durationMs: number, stepMs = durationMs) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
        act(() => clock.advanceBy(stepMs));
        await waitUntilSettled();
      }
    },
    async suspendFor(durationMs: number) {
      act(() => clock.suspendFor(durationMs));
      await waitUntilSettled();
    },
    /** Kills the app, and opens it again on the same data `durationMs` later. */
    async relaunchAfter(durationMs = 0) {
      await closeApp();
      clock.advanceBy(durationMs);
      await mountApp();
    },
  };
}

export async function pressControl(role: string, name: string | RegExp, index = 0) {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(index));
  await waitUntilSettled();
}

export function pressButton(name: string | RegExp, index = 0) {
  return pressControl('button', name, index);
}

export function openTab(name: string) {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitUntilSettled();
}

export async function blurField(label: string) {
  fireEvent(screen.getByLabelText(label), 'blur');
  await waitUntilSettled();
}
