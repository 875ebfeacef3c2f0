import type { FileParts } from '../types';

export function joinParts(parts: FileParts): Uint8Array {
  return typeof parts[0] === 'object'
    ? parts[0]
    : new TextEncoder().encode(parts.join(''));
}
