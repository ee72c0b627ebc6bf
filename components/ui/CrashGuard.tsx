import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <Page>
      <EmptyState
        picture="construct"
        tone="warning"
        title="This screen hit a problem"
        text="Your saved work is safe, and tracking is not affected."
      >
        <Button label="Go back" onPress={resetErrorBoundary} />
      </EmptyState>
    </Page>
  );
}

/** Services live outside React, so a screen that fails takes nothing else with it. */
export function CrashGuard({ children, onBack }: { children: ReactNode; onBack?(): void }) {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onReset={() => onBack?.()}>
      {children}
    </ErrorBoundary>
  );
}
