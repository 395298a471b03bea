import './screens/shell/head-start';
import 'expo-router/entry';
import './i18n/activate';
// Routes load only when a screen is shown, which is too late to define the background tasks.
import './screens/shell/background';
