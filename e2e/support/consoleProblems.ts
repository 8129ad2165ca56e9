import type {ConsoleMessage, Page} from '@playwright/test';
import {isInterceptedFailure} from './interception';

/** Chromium logs these itself, and neither is a fault of the app. */
const IGNORED_MESSAGES = [
  // The tests block every host but 127.0.0.1, card image providers included.
  'Failed to load resource: net::ERR_NAME_NOT_RESOLVED',
  // The phone went offline, or the user signed out, during the handshake.
  'WebSocket is closed before the connection is established',
];

function isProblem(page: Page, message: ConsoleMessage): boolean {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !IGNORED_MESSAGES.some(text => message.text().includes(text)) &&
    !isInterceptedFailure(page, message.location().url)
  );
}

/** Appends the page's uncaught errors, console errors and warnings to `problems`. */
export function collectProblems(page: Page, problems: string[]): void {
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    if (isProblem(page, message)) {
      problems.push(`${message.text()} (${message.location().url})`);
    }
  });
}
