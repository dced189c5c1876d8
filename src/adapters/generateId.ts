// Defines crypto.getRandomValues, which uuid calls and Hermes lacks.
import 'react-native-get-random-values';
import {v7} from 'uuid';

/** Version 7 ids increase with time, so bulk inserts append to the id index. */
export function generateId(): string {
  return v7();
}
