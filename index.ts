import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { readConfig } from './src/services/config';

registerRootComponent(createApp({ config: readConfig() }));
