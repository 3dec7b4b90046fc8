import { EMBEDDING_LENGTH, MODEL_INPUT_LENGTH, MODEL_OUTPUTS } from '@/domain/embedding/modelShape';
import { quantizeVector } from '@/domain/embedding/vectors';

import { encodeFlatBuffer, type Table } from './flatBuffer';

// Field ids and enum values of tensorflow/lite/schema/schema.fbs.
const SCHEMA_VERSION = 3;
const MODEL = { version: 0, operatorCodes: 1, subgraphs: 2, description: 3, buffers: 4 };
const OPERATOR_CODE = { deprecatedBuiltinCode: 0, version: 2, builtinCode: 3 };
const SUBGRAPH = { tensors: 0, inputs: 1, outputs: 2, operators: 3, name: 4 };
const TENSOR = { shape: 0, type: 1, buffer: 2, name: 3, quantization: 4 };
const QUANTIZATION = { scale: 2, zeroPoint: 3 };
const OPERATOR = { codeIndex: 0, inputs: 1, outputs: 2, optionsType: 3, options: 4 };
const BUFFER = { data: 0 };
const TENSOR_TYPES = { float32: 0, int32: 2, int8: 9 };
const GATHER_INT8 = { code: 36, version: 2, optionsType: 23 };
const GATHER_FLOAT32 = { code: 36, version: 1, optionsType: 23 };
const DEQUANTIZE = { code: 6, version: 2, optionsType: 0 };
const MUL = { code: 18, version: 1, optionsType: 21 };
const SUM = { code: 74, version: 1, optionsType: 27 };

/** The graph looks up the vector of each token and adds them. */
const OPERATORS = [
  { ...GATHER_INT8, inputs: ['table', 'tokenIds'], output: 'quantizedRows' },
  { ...DEQUANTIZE, inputs: ['quantizedRows'], output: 'rows' },
  { ...GATHER_FLOAT32, inputs: ['scales', 'tokenIds'], output: 'rowScales' },
  { ...MUL, inputs: ['rows', 'rowScales'], output: 'tokenVectors' },
  { ...SUM, inputs: ['tokenVectors', 'tokenAxis'], output: 'sum' },
];

/** Each row has its own scale, which MUL applies, so DEQUANTIZE only converts the type. */
const IDENTITY_QUANTIZATION: Table = {
  [QUANTIZATION.scale]: { array: Float32Array.of(1) },
  [QUANTIZATION.zeroPoint]: { array: new BigInt64Array(1) },
};

interface TensorDefinition {
  name: string;
  type: keyof typeof TENSOR_TYPES;
  shape: number[];
  data?: Int8Array | Int32Array | Float32Array;
}

function defineTensors(tokenVectors: Float32Array[]): TensorDefinition[] {
  const tokenCount = tokenVectors.length;
  const table = new Int8Array(tokenCount * EMBEDDING_LENGTH);
  const scales = new Float32Array(tokenCount);
  tokenVectors.map(quantizeVector).forEach(({ values, scale }, tokenId) => {
    table.set(values, tokenId * EMBEDDING_LENGTH);
    scales[tokenId] = scale;
  });
  const rowsShape = [1, MODEL_INPUT_LENGTH, EMBEDDING_LENGTH];
  return [
    { name: 'tokenIds', type: 'int32', shape: [1, MODEL_INPUT_LENGTH] },
    { name: 'table', type: 'int8', shape: [tokenCount, EMBEDDING_LENGTH], data: table },
    { name: 'scales', type: 'float32', shape: [tokenCount, 1], data: scales },
    { name: 'tokenAxis', type: 'int32', shape: [1], data: Int32Array.of(1) },
    { name: 'quantizedRows', type: 'int8', shape: rowsShape },
    { name: 'rows', type: 'float32', shape: rowsShape },
    { name: 'rowScales', type: 'float32', shape: [1, MODEL_INPUT_LENGTH, 1] },
    { name: 'tokenVectors', type: 'float32', shape: rowsShape },
    { name: 'sum', type: 'float32', shape: [1, EMBEDDING_LENGTH] },
  ];
}

function createSubgraph(tensors: TensorDefinition[]): Table {
  const findIndexes = (names: readonly string[]): Int32Array =>
    Int32Array.from(names, (name) => tensors.findIndex((tensor) => tensor.name === name));

  const tensorTables = tensors.map(({ name, type, shape }, index): Table => ({
    [TENSOR.name]: { string: name },
    [TENSOR.type]: { int8: TENSOR_TYPES[type] },
    [TENSOR.shape]: { array: Int32Array.from(shape) },
    [TENSOR.buffer]: { int32: index + 1 },
    ...(type === 'int8' && { [TENSOR.quantization]: { table: IDENTITY_QUANTIZATION } }),
  }));
  const operatorTables = OPERATORS.map(({ inputs, output, optionsType }, index): Table => ({
    [OPERATOR.codeIndex]: { int32: index },
    [OPERATOR.inputs]: { array: findIndexes(inputs) },
    [OPERATOR.outputs]: { array: findIndexes([output]) },
    [OPERATOR.optionsType]: { int8: optionsType },
    ...(optionsType !== 0 && { [OPERATOR.options]: { table: {} } }),
  }));
  return {
    [SUBGRAPH.name]: { string: 'main' },
    [SUBGRAPH.tensors]: { tables: tensorTables },
    [SUBGRAPH.operators]: { tables: operatorTables },
    [SUBGRAPH.inputs]: { array: findIndexes(['tokenIds']) },
    [SUBGRAPH.outputs]: { array: findIndexes(MODEL_OUTPUTS) },
  };
}

/** Encodes a TensorFlow Lite model that sums the int8-quantized `tokenVectors` of its input. */
export function encodeTfliteFile(tokenVectors: Float32Array[]): Uint8Array {
  const tensors = defineTensors(tokenVectors);
  const operatorCodes = OPERATORS.map(({ code, version }): Table => ({
    [OPERATOR_CODE.deprecatedBuiltinCode]: { int8: code },
    [OPERATOR_CODE.builtinCode]: { int32: code },
    [OPERATOR_CODE.version]: { int32: version },
  }));
  const buffers = tensors.map(({ data }): Table =>
    data ? { [BUFFER.data]: { array: new Uint8Array(data.buffer) } } : {},
  );
  const model: Table = {
    [MODEL.version]: { int32: SCHEMA_VERSION },
    [MODEL.description]: { string: 'Endleaf text embedding' },
    [MODEL.operatorCodes]: { tables: operatorCodes },
    [MODEL.subgraphs]: { tables: [createSubgraph(tensors)] },
    // The schema reserves buffer 0 as an empty buffer.
    [MODEL.buffers]: { tables: [{}, ...buffers] },
  };
  return encodeFlatBuffer(model, 'TFL3');
}
