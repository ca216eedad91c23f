import { registerRootComponent } from 'expo';
import App from './App';
import { widgets } from './src/device/widgets';

widgets?.register();
registerRootComponent(App);
