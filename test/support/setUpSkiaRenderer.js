// The React Native preset resolves Container.native.js, which needs the RNSkiaModule TurboModule.
jest.mock('@shopify/react-native-skia/lib/module/sksg/Container.native.js', () =>
  jest.requireActual('@shopify/react-native-skia/lib/module/sksg/Container.js'),
);
