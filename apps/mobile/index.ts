import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { startMonitoring } from './src/platform/monitoring';

startMonitoring();
registerRootComponent(App);
