import { configure } from '@testing-library/react-native';

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// Screen tests wait for real HTTP responses, which take longer than the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
