import { configure } from '@testing-library/react-native';

// A screen's first render also compiles its modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 30_000 });
