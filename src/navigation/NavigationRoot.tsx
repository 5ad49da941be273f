import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { navigationTheme } from '../config/themes';

/** The sheet provider is inside the container, so that a sheet's content can navigate. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}
