import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useServices } from '../../contexts/ServicesContext';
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

interface Props {
  /** Its name in the error log. */
  name: string;
  children: ReactNode;
  onBack?(): void;
}

/** Services live outside React, so a screen that fails takes nothing else with it. */
export function CrashGuard({ name, children, onBack }: Props) {
  const { errors } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={Crashed}
      onError={errors.noting(`screen.${name}`)}
      onReset={() => onBack?.()}
    >
      {children}
    </ErrorBoundary>
  );
}
