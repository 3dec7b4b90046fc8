import { calibrateCosine, MIN_THEMATIC_SIMILARITY } from './calibration';
import calibration from '../../../../assets/model/calibration.json';

it('maps thresholdCosine to MIN_THEMATIC_SIMILARITY', () => {
  expect(calibrateCosine(calibration.thresholdCosine)).toBeCloseTo(MIN_THEMATIC_SIMILARITY);
});

it('maps a cosine of 1 to 1', () => {
  expect(calibrateCosine(1)).toBe(1);
});
