const WIDTH = 768;
const INNER = 32;
const POSITIONS = 258;

function safetensors(tensors: Record<string, [shape: number[], values?: number[]]>): Buffer {
  const parts: Buffer[] = [];
  let offset = 0;
  const header = Object.entries(tensors).map(([name, [shape, values = []]]) => {
    const floats = new Float32Array(shape.reduce((a, b) => a * b));
    floats.set(values);
    parts.push(Buffer.from(floats.buffer));
    return [name, { dtype: 'F32', shape, data_offsets: [offset, (offset += floats.byteLength)] }] as const;
  });
  const json = Buffer.from(JSON.stringify(Object.fromEntries(header)));
  return Buffer.concat([Buffer.from(BigUint64Array.of(BigInt(json.length)).buffer), json, ...parts]);
}

/**
 * The files of an XLM-RoBERTa model as a hub has them, which llama.cpp really runs once they are converted.
 * Its one layer is all zeros, so a text's vector is the mean of those of its known words.
 */
export function tinyEncoderFiles(vectors: Record<string, number[]>): Record<string, string | Buffer> {
  const special = ['<s>', '<pad>', '</s>', '<unk>'];
  const pieces = [...special, ...Object.keys(vectors).map((word) => `▁${word}`)];
  const filled = (length: number, value: number) => Array.from({ length }, () => value);
  const dense = (name: string, rows: number, columns: number) => ({
    [`encoder.layer.0.${name}.weight`]: [[rows, columns]] as [number[]],
    [`encoder.layer.0.${name}.bias`]: [[rows]] as [number[]],
  });
  const norm = (name: string) => ({
    [`${name}.LayerNorm.weight`]: [[WIDTH], filled(WIDTH, 1)] as [number[], number[]],
    [`${name}.LayerNorm.bias`]: [[WIDTH]] as [number[]],
  });
  return {
    'config.json': JSON.stringify({
      hidden_size: WIDTH,
      intermediate_size: INNER,
      num_attention_heads: 12,
      num_hidden_layers: 1,
      max_position_embeddings: POSITIONS,
      layer_norm_eps: 1e-5,
    }),
    'tokenizer.json': JSON.stringify({
      model: { type: 'Unigram', vocab: pieces.map((piece) => [piece, -1]) },
      normalizer: { type: 'Precompiled', precompiled_charsmap: Buffer.alloc(8).toString('base64') },
    }),
    'model.safetensors': safetensors({
      'embeddings.word_embeddings.weight': [
        [pieces.length, WIDTH],
        [...filled(special.length * WIDTH, 0), ...Object.values(vectors).flat()],
      ],
      'embeddings.token_type_embeddings.weight': [[1, WIDTH]],
      'embeddings.position_embeddings.weight': [[POSITIONS, WIDTH]],
      ...norm('embeddings'),
      ...dense('attention.self.query', WIDTH, WIDTH),
      ...dense('attention.self.key', WIDTH, WIDTH),
      ...dense('attention.self.value', WIDTH, WIDTH),
      ...dense('attention.output.dense', WIDTH, WIDTH),
      ...norm('encoder.layer.0.attention.output'),
      ...dense('intermediate.dense', INNER, WIDTH),
      ...dense('output.dense', WIDTH, INNER),
      ...norm('encoder.layer.0.output'),
    }),
  };
}
