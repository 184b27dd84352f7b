import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

const UUID_BYTES = 16;

/** Hermes has no global crypto, so uuid is given its bytes. */
export function newId(): string {
  return v4({ random: getRandomBytes(UUID_BYTES) });
}
