import { useOffice } from '../office/officeContext';
import { Action } from '../parts/controls';
import { Panel } from '../parts/Panel';
import type { Login } from '../setup';

/** Fills a field as a password manager does: by its autocomplete hint, and past React's setter. */
function autofill(hints: string[], text: string) {
  const selector = hints.map((hint) => `.phone-screen input[autocomplete="${hint}"]`).join();
  const input = document.querySelector(selector);
  if (!input) throw new Error('The phone is not showing its sign-in form. Sign out on it first.');
  Reflect.set(HTMLInputElement.prototype, 'value', text, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

export function SignInStep({ onDone }: { onDone(): void }) {
  const { logins } = useOffice().setup;

  function fillIn({ email, password }: Login) {
    autofill(['username', 'email'], email);
    autofill(['current-password'], password);
    onDone();
  }

  return (
    <Panel mark={1} title="Sign in" hint={`Fills in the form. Password: ${logins[0]?.password}`}>
      {logins.map((login) => (
        <Action key={login.email} className="tile" run={() => fillIn(login)}>
          {login.name}
          <small>{login.email}</small>
        </Action>
      ))}
    </Panel>
  );
}
