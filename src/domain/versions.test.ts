import { createNextVersion } from './versions';

const previous = { updatedAt: 5000, updatedBy: 'tablet', versionVector: { tablet: 2, phone: 1 } };

it("advances a reader's edit when the clock is behind the previous version", () => {
  expect(
    createNextVersion(previous, { origin: 'reader', installId: 'phone', now: 10 }).updatedAt,
  ).toBe(5001);
});

it('advances an automatic write by 1 whatever the clock says', () => {
  expect(
    createNextVersion(previous, { origin: 'automatic', installId: 'phone', now: 9000 }).updatedAt,
  ).toBe(5001);
});

it("increments only the writer's entry of versionVector", () => {
  expect(
    createNextVersion(previous, { origin: 'reader', installId: 'phone', now: 9000 }).versionVector,
  ).toEqual({ tablet: 2, phone: 2 });
});
