import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** iOS repeats the request after each category and route change. Android ignores it. */
  requestBufferDuration(seconds: number): void;
  /** Returns `speaker`, `wired`, `bluetooth` or `other`. */
  getOutputRoute(): string;
  readonly onOutputRouteChange: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioOutput');
