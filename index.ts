import { registerRootComponent } from 'expo';
import App from './App';
import { handleOutsideAction, refreshInBackground } from './src/data/outsideActions';
import { reminders } from './src/device/reminders';
import { widgets } from './src/device/widgets';

// Android also runs this file with no screen, for the widget or a reminder's button.
const backgroundHandlers = { onAction: handleOutsideAction, onRefresh: refreshInBackground };
widgets?.register(backgroundHandlers);
reminders.register?.(backgroundHandlers);

registerRootComponent(App);
