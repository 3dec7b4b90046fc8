import { Builder } from 'flatbuffers';

/** A table's fields by their id in the schema. */
export type Table = Record<number, Field>;

type Field =
  | { int8: number }
  | { int32: number }
  | { string: string }
  | { array: Uint8Array | Int32Array | Float32Array | BigInt64Array }
  | { table: Table }
  | { tables: Table[] };

/** TensorFlow Lite reads tensor data in place, with instructions that need this alignment. */
const ARRAY_ALIGNMENT_BYTES = 16;
const OFFSET_BYTES = 4;

/** Writes the data that `field` refers to and returns its offset, or 0 for an inline field. */
function writeFieldData(builder: Builder, field: Field): number {
  if ('string' in field) return builder.createString(field.string);
  if ('table' in field) return writeTable(builder, field.table);
  // A FlatBuffer is written back to front.
  if ('tables' in field) {
    const offsets = field.tables.map((table) => writeTable(builder, table));
    builder.startVector(OFFSET_BYTES, offsets.length, OFFSET_BYTES);
    offsets.reverse().forEach((offset) => builder.addOffset(offset));
    return builder.endVector();
  }
  if ('array' in field) {
    const { array } = field;
    builder.startVector(array.BYTES_PER_ELEMENT, array.length, ARRAY_ALIGNMENT_BYTES);
    new Uint8Array(array.slice().buffer).reverse().forEach((byte) => builder.writeInt8(byte));
    return builder.endVector();
  }
  return 0;
}

function writeTable(builder: Builder, table: Table): number {
  const entries = Object.entries(table).map(([id, field]) => ({
    id: Number(id),
    field,
    offset: writeFieldData(builder, field),
  }));
  builder.startObject(Math.max(-1, ...entries.map(({ id }) => id)) + 1);
  for (const { id, field, offset } of entries) {
    if ('int8' in field) builder.addFieldInt8(id, field.int8, 0);
    else if ('int32' in field) builder.addFieldInt32(id, field.int32, 0);
    else builder.addFieldOffset(id, offset, 0);
  }
  return builder.endObject();
}

export function encodeFlatBuffer(root: Table, fileIdentifier: string): Uint8Array {
  const builder = new Builder();
  builder.finish(writeTable(builder, root), fileIdentifier);
  return builder.asUint8Array();
}
