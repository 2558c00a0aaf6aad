import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Dialogs } from './components/Dialogs';
import { Root } from './navigation/Root';
import { startCrashReports } from './services/crashReports';

startCrashReports();

export const App = () => (
  <SafeAreaProvider>
    <StatusBar barStyle="light-content" />
    <Root />
    <Dialogs />
  </SafeAreaProvider>
);
