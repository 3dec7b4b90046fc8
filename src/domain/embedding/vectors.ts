const INT8_MAX = 127;

type Vector = Float32Array | Int8Array;

/** `values` times `scale` approximates the original vector. */
export interface QuantizedVector {
  values: Int8Array;
  scale: number;
}

/** For vectors of unit length, this is their cosine similarity. */
export function computeDotProduct(first: Vector, second: Vector): number {
  let sum = 0;
  // Four values an iteration halves the time of this loop, which dominates search and training.
  for (let index = 0, { length } = first; index < length; index += 4) {
    sum +=
      (first[index] ?? 0) * (second[index] ?? 0) +
      (first[index + 1] ?? 0) * (second[index + 1] ?? 0) +
      (first[index + 2] ?? 0) * (second[index + 2] ?? 0) +
      (first[index + 3] ?? 0) * (second[index + 3] ?? 0);
  }
  return sum;
}

export function computeNorm(vector: Vector): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

/** Adds `factor` times `addend` to `target`, in place. */
export function addScaledVector(target: Float32Array, addend: Float32Array, factor = 1): void {
  for (let index = 0, { length } = target; index < length; index += 4) {
    target[index] = (target[index] ?? 0) + factor * (addend[index] ?? 0);
    target[index + 1] = (target[index + 1] ?? 0) + factor * (addend[index + 1] ?? 0);
    target[index + 2] = (target[index + 2] ?? 0) + factor * (addend[index + 2] ?? 0);
    target[index + 3] = (target[index + 3] ?? 0) + factor * (addend[index + 3] ?? 0);
  }
}

/** Multiplies `vector` by `factor` in place, and returns it. */
export function scaleVector(vector: Float32Array, factor: number): Float32Array {
  for (let index = 0; index < vector.length; index++) {
    vector[index] = (vector[index] ?? 0) * factor;
  }
  return vector;
}

/** Scales `vector` to unit length in place, and returns it. A zero vector stays zero. */
export function normalizeVector(vector: Float32Array): Float32Array {
  const norm = computeNorm(vector);
  return norm === 0 ? vector : scaleVector(vector, 1 / norm);
}

export function quantizeVector(vector: Float32Array): QuantizedVector {
  let maxMagnitude = 0;
  for (let index = 0; index < vector.length; index++) {
    maxMagnitude = Math.max(maxMagnitude, Math.abs(vector[index] ?? 0));
  }
  const scale = maxMagnitude / INT8_MAX;
  const values = new Int8Array(vector.length);
  if (scale === 0) return { values, scale };
  for (let index = 0; index < vector.length; index++) {
    values[index] = Math.round((vector[index] ?? 0) / scale);
  }
  return { values, scale };
}
