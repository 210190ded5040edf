// Gives Hermes the system's secure random source, which `uuid` draws on.
import 'react-native-get-random-values';

export { v4 as randomUuid } from 'uuid';
