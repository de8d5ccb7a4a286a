import { registerRootComponent } from 'expo';
import { nativePorts } from './src/adapters/native-ports';
import { createApp } from './src/create-app';
import { secureServerUrl } from './src/secure-server-url';

registerRootComponent(createApp(nativePorts(secureServerUrl(process.env.EXPO_PUBLIC_SERVER_URL))));
