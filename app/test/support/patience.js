import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// A screen's first render also compiles its modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// React Query keeps a reply for five minutes after its screen closes, and Jest would wait for that timer.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});
