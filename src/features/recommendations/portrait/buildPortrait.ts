import {
  countLabelledBooks,
  listLabelUsage,
  type LabelUsage,
} from '@/database/recommendationRepository';
import type { DescriptorKey } from '@/domain/recommendations/descriptors';
import {
  MAX_DESCRIPTOR_COUNT,
  type WeightedDescriptor,
} from '@/domain/recommendations/recommendationSchemas';
import type { CrashReporter } from '@/services/CrashReporter';
import type { EmbeddingModel } from '@/services/EmbeddingModel';
import type { SqlReader } from '@/services/SqlDatabase';

import { findExactDescriptor } from './aliasLookup';
import { isNonTopicLabel } from './labelWords';
import { mapLabel } from './mapLabel';

export const MIN_LABELLED_BOOK_COUNT = 3;

const TOP_LABEL_COUNT = 4;

/** Only the most used labels are mapped, which bounds the work for a library with thousands. */
const MAX_LABEL_COUNT = 200;

export interface PortraitLabel {
  name: string;
  bookCount: number;
}

export interface Portrait {
  labelledBookCount: number;
  /** The most used tags and themes, without non-topic shelves. They stay on the device. */
  topLabels: PortraitLabel[];
  /** The whole content of a recommendation request, heaviest first. */
  descriptors: WeightedDescriptor[];
}

interface PortraitServices {
  embeddingModel: EmbeddingModel;
  crashReporter: CrashReporter;
}

interface MappedLabel extends LabelUsage {
  key: DescriptorKey | null;
}

/** A label on several books, all by one author, usually names that author or a series. */
function isAuthorOrSeriesLabel({ bookRowIds, hasSingleAuthor }: LabelUsage): boolean {
  return hasSingleAuthor && bookRowIds.length > 1;
}

async function mapLabels(
  model: EmbeddingModel | null,
  labels: readonly LabelUsage[],
): Promise<MappedLabel[]> {
  const mappedLabels: MappedLabel[] = [];
  for (const label of labels) {
    const key = isAuthorOrSeriesLabel(label)
      ? findExactDescriptor(label.name)
      : await mapLabel(model, label.name);
    mappedLabels.push({ ...label, key });
  }
  return mappedLabels;
}

/** Weights are book counts relative to the largest, rounded so as not to reveal the counts. */
function weighDescriptors(labels: readonly MappedLabel[]): WeightedDescriptor[] {
  const booksByKey = new Map<DescriptorKey, Set<number>>();
  for (const { key, bookRowIds } of labels) {
    if (key === null) continue;
    const books = booksByKey.get(key) ?? new Set();
    for (const rowId of bookRowIds) books.add(rowId);
    booksByKey.set(key, books);
  }
  const counts = [...booksByKey].map(([key, books]) => ({ key, bookCount: books.size }));
  const maxBookCount = Math.max(...counts.map(({ bookCount }) => bookCount));
  return counts
    .sort((left, right) => right.bookCount - left.bookCount)
    .slice(0, MAX_DESCRIPTOR_COUNT)
    .map(({ key, bookCount }) => ({
      key,
      weight: Math.ceil((100 * bookCount) / maxBookCount) / 100,
    }));
}

/** Builds the reading portrait on the device. When the model cannot run, aliases still map. */
export async function buildPortrait(
  reader: SqlReader,
  { embeddingModel, crashReporter }: PortraitServices,
): Promise<Portrait> {
  const labelledBookCount = await countLabelledBooks(reader);
  const labels = await listLabelUsage(reader, MAX_LABEL_COUNT);
  const model = embeddingModel.isSupported ? embeddingModel : null;
  const mappedLabels = await mapLabels(model, labels).catch((error: unknown) => {
    crashReporter.reportError(error);
    return mapLabels(null, labels);
  });

  return {
    labelledBookCount,
    topLabels: mappedLabels
      .filter(({ key, name }) => key !== null || !isNonTopicLabel(name))
      .slice(0, TOP_LABEL_COUNT)
      .map(({ name, bookRowIds }) => ({ name, bookCount: bookRowIds.length })),
    descriptors: weighDescriptors(mappedLabels),
  };
}

/** True when `portrait` has enough books and descriptors for a recommendation request. */
export function isPortraitReady({ labelledBookCount, descriptors }: Portrait): boolean {
  return labelledBookCount >= MIN_LABELLED_BOOK_COUNT && descriptors.length > 0;
}
