import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores the JSON in the App Group and has WidgetKit reload. */
  publish(json: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('WidgetStore');
