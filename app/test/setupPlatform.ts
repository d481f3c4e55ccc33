import { cleanup, configure } from '@testing-library/react-native/pure';

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// Screen tests wait for real HTTP responses, which take longer than the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// Runs before the library's own cleanup, which first yields to timers and responses that update state outside act().
afterEach(cleanup);
