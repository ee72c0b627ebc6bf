import type { Page } from '@playwright/test';

/** Chromium's own remark when the phone goes offline or signs out during a handshake. */
const SOCKET_CLOSED_EARLY = /WebSocket is closed before the connection is established/;

export function createConsoleWatch() {
  const complaints: string[] = [];
  const allowed: RegExp[] = [SOCKET_CLOSED_EARLY];

  return {
    watch(page: Page) {
      page.on('pageerror', (error) => complaints.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (!['error', 'warning', 'assert'].includes(message.type())) return;
        complaints.push(`${message.text()} (${message.location().url})`);
      });
    },
    /** Chromium logs every 4xx and 5xx answer as an error, so a test that provokes one says so. */
    allow: (pattern: RegExp) => void allowed.push(pattern),
    unexpected: () => complaints.filter((text) => !allowed.some((pattern) => pattern.test(text))),
  };
}

export type ConsoleWatch = ReturnType<typeof createConsoleWatch>;
