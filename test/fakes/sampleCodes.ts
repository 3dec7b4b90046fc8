/** One barcode for each outcome of a scan. */
export const SAMPLE_CODES = {
  /** Middlemarch, in the seed catalog. The fake provider has its cover. */
  tier1: '9780451529176',
  /** The Glass Meridian, an invented book. */
  tier2: '9780000000002',
  /** A Winter Almanac, an invented book. */
  tier3: '9780000000019',
  unknown: '9780000000026',
  notIsbn: '4006381333931',
};
