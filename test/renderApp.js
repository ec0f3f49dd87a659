import './ignoreStackWarning';

import { format } from 'node:util';
import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../App';
import GridMapView from '../dev/map/GridMapView';
import { removeToast } from '../src/utils/toasts';
import { PIN, startApp, waitUntilIdle } from './startApp';

jest.mock('../global.css', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const TRANSITION_DURATION_MS = 1000;

let consoleProblems;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  notifyManager.setScheduler(queueMicrotask);
  removeToast();
  consoleProblems = [];
  for (const method of ['warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...parts) => {
      consoleProblems.push(format(...parts));
    });
  }
});

afterEach(() => {
  expect(consoleProblems).toEqual([]);
});

/** Runs `action`, such as a change on the server, and waits until the app has rendered its result. */
export async function runAndSettle(action) {
  await act(async () => {
    await action?.();
    await waitUntilIdle();
  });
  // Effects run when the first scope ends, and may start requests of their own.
  await act(waitUntilIdle);
}

export function advanceTimers(durationMs) {
  return runAndSettle(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A screen that is closing stays mounted until its transition has ended. */
export function finishTransition() {
  return advanceTimers(TRANSITION_DURATION_MS);
}

export function pressElement(element) {
  return runAndSettle(() => {
    fireEvent.press(element);
  });
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function openTab(name) {
  return pressElement(screen.getByLabelText(new RegExp(`^${name}, tab`)));
}

export function typeText(label, text) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function enterPin(pin = PIN) {
  for (const digit of pin) await pressElement(screen.getByText(digit));
}

/** Renders the whole app on the services of `app`, the result of `startApp`. */
export async function mountApp(app, MapView = GridMapView) {
  render(<App services={app.services} MapView={MapView} />);
  await runAndSettle();
  return app;
}

/** Starts and renders the app under fake timers. A console warning or error fails the test. */
export async function renderApp(options) {
  return mountApp(await startApp(options));
}
