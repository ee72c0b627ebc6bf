import type { ReactElement } from 'react';

import { CrashGuard } from '../components/ui/CrashGuard';

interface Props {
  children: ReactElement;
  route: { name: string };
  navigation: { canGoBack(): boolean; goBack(): void };
}

/** A navigator's `screenLayout`: a screen that fails offers the way back to the one before. */
export const guardScreen = ({ children, route, navigation }: Props) => (
  <CrashGuard name={route.name} onBack={() => navigation.canGoBack() && navigation.goBack()}>
    {children}
  </CrashGuard>
);
