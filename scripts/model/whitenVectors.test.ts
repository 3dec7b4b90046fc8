import { computeMatrixPower } from './whitenVectors';

it('computes the square root of a matrix', () => {
  const root = computeMatrixPower([Float32Array.of(5, 4), Float32Array.of(4, 5)], 0.5);
  expect(root.flatMap((row) => [...row])).toEqual(
    [2, 1, 1, 2].map((value) => expect.closeTo(value)),
  );
});
