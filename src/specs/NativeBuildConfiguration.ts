import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Returns VERSINE_API_URL as set at build time. */
  getApiUrl(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BuildConfiguration');
