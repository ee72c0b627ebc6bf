import type { ReactElement } from 'react';

import { CrashGuard } from '../components/ui/CrashGuard';

interface Props {
  children: ReactElement;
  navigation: { canGoBack(): boolean; goBack(): void };
}

/** A navigator's `screenLayout`: a screen that fails offers the way back to the one before. */
export const guardScreen = ({ children, navigation }: Props) => (
  <CrashGuard onBack={() => navigation.canGoBack() && navigation.goBack()}>{children}</CrashGuard>
);
