declare module 'react-native-background-timer' {
  const BackgroundTimer: {
    setTimeout(callback: () => void, delayMs: number): number;
    clearTimeout(timeoutId: number): void;
  };
  export default BackgroundTimer;
}
