import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores a `WidgetReport` as JSON where the widget reads it, and redraws. Empty text clears it. */
  show(reportJson: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeHomeWidget');
