import { computeEigenpairs } from './whitenVectors';

it('computes the eigenvalues of a matrix in descending order', () => {
  expect(computeEigenpairs([Float32Array.of(5, 4), Float32Array.of(4, 5)])).toMatchObject([
    { eigenvalue: expect.closeTo(9) },
    { eigenvalue: expect.closeTo(1) },
  ]);
});
