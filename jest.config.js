import android from 'jest-expo/android/jest-preset.js';

// d3 ships only as ES modules, so it is compiled like the app's own code.
const D3 = 'd3-[a-z]+|internmap';

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/phone/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: android.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${D3}|`),
  ),
  moduleNameMapper: {
    // The source that Metro uses. In the CommonJS build, Babel cannot recognise the worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

export default {
  // The first render compiles React Native when the cache is cold.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/test/logic/*.test.js'],
      transform: { '\\.m?js$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!(${D3})/)`],
    },
    phone('ios'),
    phone('android'),
  ],
};
