declare module '*.ttf' {
  const source: import('@shopify/react-native-skia').DataSourceParam;
  export default source;
}
