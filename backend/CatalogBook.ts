import type { DescriptorKey } from '@/domain/recommendations/descriptors';
import type { RecommendedBook } from '@/domain/recommendations/recommendationSchemas';

export type DescriptorWeights = Partial<Record<DescriptorKey, number>>;

export interface CatalogBook extends RecommendedBook {
  /** From 0 to 1. */
  popularity: number;
  /** How central each descriptor is to the book: above 0 and at most 1. */
  descriptorWeights: DescriptorWeights;
  /** True for a volume of a series other than the first. Such a book is never recommended. */
  isLaterVolume?: boolean;
}
