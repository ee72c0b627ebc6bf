import type { DeskSetup } from '../desk/setup';

export function welcome(pageUrl: string, { apiUrl, officeKey, logins }: DeskSetup): string {
  const rows = logins.map(
    ({ name, email, password }) => `  ${name.padEnd(16)}${email.padEnd(28)}${password}`,
  );
  return `
Binnacle is ready: ${pageUrl}

Sign in as one of these, tap a cab tag on the desk, and drive off.
${rows.join('\n')}

API docs:   ${apiUrl}/docs
Office key: ${officeKey}

Ctrl-C stops everything and keeps the data. "npm run dev -- --reset" starts afresh.`;
}
