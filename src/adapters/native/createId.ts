// uuid reads the global `crypto`, which Hermes has only through this polyfill.
import 'react-native-get-random-values';
import { v4 } from 'uuid';

export function createId(): string {
  return v4();
}
