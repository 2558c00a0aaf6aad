import { SCREENS } from '../scenes/screens';
import { TABS } from './tabs';

const slug = (name) => name.replace(/\B[A-Z]/g, '-$&').toLowerCase();

const screens = Object.fromEntries(Object.keys(SCREENS).map((name) => [name, slug(name)]));

/** In a browser every screen has an address, such as /app/hours/entry?id=…, so Back and Reload work. Params must therefore be text. */
export const linking = {
  prefixes: [],
  config: {
    path: 'app',
    screens: Object.fromEntries(
      TABS.map(({ name }) => [
        `${name}Tab`,
        { path: slug(name), initialRouteName: name, screens: { [name]: '', ...screens } },
      ]),
    ),
  },
};
