import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { createServices } from '@/services/createServices';
import { createPreviewAdapters } from './createPreviewAdapters';

registerRootComponent(createApp(createServices(createPreviewAdapters())));
