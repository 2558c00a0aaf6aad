import '@fontsource/figtree/500.css';
import '@fontsource/figtree/700.css';
import '@fontsource/figtree/800.css';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';

// A face is otherwise fetched when its first letter is drawn, such as the Ł of Łukasz, and every screen is laid out again.
document.fonts.forEach((face) => face.load().catch(() => {}));

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
