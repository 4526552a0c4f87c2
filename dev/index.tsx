// The browser preview's entry point: the phone's <App>, with stand-ins for its services.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/app/app';

import { showPhoneFrame } from './browser/phone-shell';
import { startPreview } from './browser/start-preview';

const MAX_PHONE_WIDTH = 600;

if (window.innerWidth > MAX_PHONE_WIDTH) {
  showPhoneFrame();
} else {
  void startPreview((services) => registerRootComponent(() => <App services={services} />));
}
