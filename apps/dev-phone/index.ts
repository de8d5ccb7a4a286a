import 'expo-dev-client';
import { nativePorts } from '@vtc/mobile/src/adapters/native-ports';
import { createApp } from '@vtc/mobile/src/create-app';
import { devServerClock } from '@vtc/mobile/test/stand-ins/dev-server-clock';
import { standInPurchases } from '@vtc/mobile/test/stand-ins/stand-in-purchases';
import { registerRootComponent } from 'expo';
import { devPhonePush } from './dev-phone-push';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

registerRootComponent(
  createApp({
    ...nativePorts(serverUrl),
    ...devServerClock(),
    purchases: standInPurchases(serverUrl),
    push: devPhonePush(serverUrl),
  }),
);
