import type { PropsWithChildren } from 'react';

import { Header } from './Header';
import { SettingsButton } from './SettingsButton';

/** The header of a tab. `children` are icon buttons shown before the Settings button. */
export function TabHeader({ children, ...titles }: PropsWithChildren<{ title: string; subtitle?: string }>) {
  return (
    <Header {...titles}>
      {children}
      <SettingsButton />
    </Header>
  );
}
