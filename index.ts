import { registerRootComponent } from 'expo';
import { createNativeAdapters } from './src/adapters/native/createNativeAdapters';
import { createApp } from './src/App';

registerRootComponent(createApp(createNativeAdapters(process.env.EXPO_PUBLIC_STATS_URL)));
