import { addScaledVector, computeDotProduct, normalizeVector, quantizeVector } from './vectors';

it('computes the dot product for a length that is not a multiple of 4', () => {
  expect(computeDotProduct(Float32Array.of(1, 2, 3, 4, 5), Int8Array.of(1, 1, 1, 1, -2))).toBe(0);
});

it('adds a scaled vector in place', () => {
  const target = Float32Array.of(1, 1, 1, 1, 1);
  addScaledVector(target, Float32Array.of(1, 2, 3, 4, 5), 2);
  expect([...target]).toEqual([3, 5, 7, 9, 11]);
});

it('normalizes a vector to unit length', () => {
  expect(normalizeVector(Float32Array.of(3, 4))).toEqual(Float32Array.of(0.6, 0.8));
});

it('leaves a zero vector unchanged when normalizing', () => {
  expect([...normalizeVector(new Float32Array(2))]).toEqual([0, 0]);
});

it('quantizes the largest magnitude to 127', () => {
  expect(quantizeVector(Float32Array.of(-254, 21, 0))).toEqual({
    values: Int8Array.of(-127, 11, 0),
    scale: 2,
  });
});
