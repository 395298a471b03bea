import 'expo-router/entry';
import './device/chunks';
// Routes load only when a screen is shown, which is too late to define the background tasks.
import './screens/shell/background';
