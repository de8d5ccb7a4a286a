import '@expo/metro-runtime';
import { createApp } from '@vtc/mobile/src/create-app';
import { registerRootComponent } from 'expo';
import { browserPorts } from './src/browser-ports';
import { inOneTabOnly } from './src/one-tab-only';

// Browser tests run a server each, and name it in the page's storage.
const serverUrl = localStorage.getItem('serverUrl') ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '';

inOneTabOnly(() => registerRootComponent(createApp(browserPorts(serverUrl))));
