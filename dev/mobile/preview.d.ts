import type { NavigationContainerRefWithCurrent, ParamListBase } from '@react-navigation/native';

import type { BrowserServices } from './browser-services';

declare global {
  interface Window {
    /** Lets screenshot scenes, and a developer in the console, control the browser preview. */
    preview: {
      services: BrowserServices;
      navigation: NavigationContainerRefWithCurrent<ParamListBase>;
    };
  }
}
