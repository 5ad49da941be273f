// The browser entry point. Each page of dev/public names the root that it shows.
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { App } from '../App';

import { ClientApp } from './client/ClientApp';
import { DevPanel } from './panel/DevPanel';
import { createPreviewServices } from './standIns/createPreviewServices';

// BottomSheetTextInput calls this function on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// The native projects link the icon font; a browser must load it.
void loadAsync({
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
});

function createRoot(page: string | undefined): ReactElement {
  switch (page) {
    case 'panel':
      return <DevPanel />;
    case 'client':
      return <ClientApp services={createPreviewServices('client')} />;
    default:
      return <App services={createPreviewServices('artist')} />;
  }
}

const root = createRoot(document.body.dataset.page);
registerRootComponent(() => root);
