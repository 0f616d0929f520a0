import '@expo/metro-runtime';

import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { LogBox, Platform } from 'react-native';

import { App } from '@/App';
import type { AppServices } from '@/lib/services/app-services';

import { createBrowserServices } from './browser-services';
import { PetSheet } from './PetSheet';
import { createPhoneServices } from './phone-services';

const navigationRef = createNavigationContainerRef<ParamListBase>();

// react-native-svg's web build passes this attribute for every rotated group.
LogBox.ignoreLogs([/Invalid DOM property.*transform-origin/]);

function createServices(): AppServices {
  if (Platform.OS !== 'web') return createPhoneServices();
  window.preview = { services: createBrowserServices(), navigation: navigationRef };
  return window.preview.services;
}

const services = createServices();
const isPetSheet = Platform.OS === 'web' && window.location.hash === '#pet-sheet';

registerRootComponent(
  isPetSheet ? PetSheet : () => createElement(App, { services, navigationRef }),
);
