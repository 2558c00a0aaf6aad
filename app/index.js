import 'react-native-gesture-handler';
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { sendWithoutTimers } from './src/services/device/sendWithoutTimers';
import { runWhenWoken } from './src/services/device/wakeUps';
import { sendWith } from './src/services/http.js';
import { catchUpWhileAway } from './src/whileAway';

sendWith(sendWithoutTimers);
runWhenWoken(catchUpWhileAway);
AppRegistry.registerComponent(name, () => App);
