import { GRID, PATCHES, SIDE, type TensorIndex, TOKENS, WIDTH } from "./checkpoint.ts";
import { GraphBuilder } from "./graph-builder.ts";

const HEADS = 12;
const LAYERS = 12;

/** The layers that both towers share. Values are matrices with one row for each token. */
class Transformer extends GraphBuilder {
  reshape(x: string, ...shape: number[]): string {
    return this.op("Reshape", [x, this.ints(...shape)]);
  }

  add(a: string, b: string): string {
    return this.op("Add", [a, b]);
  }

  affine(x: string, weight: string, bias: string): string {
    return this.op("Gemm", [x, weight, bias], { transB: 1 });
  }

  linear(x: string, at: string): string {
    return this.affine(x, this.weight(`${at}.weight`), this.weight(`${at}.bias`));
  }

  norm(x: string, at: string): string {
    const inputs = [x, this.weight(`${at}.weight`), this.weight(`${at}.bias`)];
    return this.op("LayerNormalization", inputs, { epsilon: 1e-6 });
  }

  unit(x: string): string {
    return this.op("LpNormalization", [x], { axis: -1 });
  }

  feedForward(x: string, normAt: string, at: string): string {
    const hidden = this.op("FastGelu", [this.linear(this.norm(x, normAt), `${at}.fc1`)]);
    return this.add(x, this.linear(hidden, `${at}.fc2`));
  }

  attend(query: string, key: string, value: string, queries: number, keys: number): string {
    const inputs = [
      this.reshape(query, -1, queries, WIDTH),
      this.reshape(key, -1, keys, WIDTH),
      this.reshape(value, -1, keys, WIDTH),
    ];
    return this.reshape(this.op("MultiHeadAttention", inputs, { num_heads: HEADS }), -1, WIDTH);
  }

  encoder(embedded: string, tower: string, length: number): string {
    const positions = this.weight(`${tower}.embeddings.position_embedding.weight`);
    let x = this.reshape(this.add(embedded, positions), -1, WIDTH);
    for (let layer = 0; layer < LAYERS; layer++) {
      const at = `${tower}.encoder.layers.${layer}`;
      const normed = this.norm(x, `${at}.layer_norm1`);
      const project = (part: string) => this.linear(normed, `${at}.self_attn.${part}_proj`);
      const attended = this.attend(project("q"), project("k"), project("v"), length, length);
      x = this.add(x, this.linear(attended, `${at}.self_attn.out_proj`));
      x = this.feedForward(x, `${at}.layer_norm2`, `${at}.mlp`);
    }
    return x;
  }
}

/**
 * From `pixels` (RGB planes in -1..1) to a unit `embedding`, and to `patches`: what the embedding
 * would be if the pooling head attended to one patch alone, for each patch in reading order.
 */
export function imageTower(index: TensorIndex): Uint8Array {
  const net = new Transformer(index);
  const stem = "vision_model.embeddings.patch_embedding";
  const head = "vision_model.head";
  const stride = SIDE / GRID;
  const grid = net.op(
    "Conv",
    ["pixels", net.weight(`${stem}.weight`), net.weight(`${stem}.bias`)],
    { strides: [stride, stride] }
  );
  const embedded = net.op("Transpose", [net.reshape(grid, WIDTH, PATCHES)], { perm: [1, 0] });
  const encoded = net.encoder(embedded, "vision_model", PATCHES);
  const tokens = net.norm(encoded, "vision_model.post_layernorm");
  const project = (x: string, third: number) => {
    const slice = (kind: string) =>
      net.op("Slice", [
        net.weight(`${head}.attention.in_proj_${kind}`),
        net.ints(third * WIDTH),
        net.ints((third + 1) * WIDTH),
      ]);
    return net.affine(x, slice("weight"), slice("bias"));
  };
  const finish = (x: string) =>
    net.unit(
      net.feedForward(
        net.linear(x, `${head}.attention.out_proj`),
        `${head}.layernorm`,
        `${head}.mlp`
      )
    );
  const probe = project(net.reshape(net.weight(`${head}.probe`), 1, WIDTH), 0);
  const values = project(tokens, 2);
  return net.encode(
    { name: "pixels", type: "float", shape: [1, 3, SIDE, SIDE] },
    {
      embedding: finish(net.attend(probe, project(tokens, 1), values, 1, PATCHES)),
      patches: finish(values),
    }
  );
}

/** From `ids` to a unit `embedding` each. The model has no mask, and pools the last token. */
export function textTower(index: TensorIndex): Uint8Array {
  const net = new Transformer(index);
  const vocabulary = net.weight("text_model.embeddings.token_embedding.weight");
  const encoded = net.encoder(net.op("Gather", [vocabulary, "ids"]), "text_model", TOKENS);
  const texts = net.reshape(encoded, -1, TOKENS, WIDTH);
  const last = net.reshape(net.op("Gather", [texts, net.ints(TOKENS - 1)], { axis: 1 }), -1, WIDTH);
  const pooled = net.linear(net.norm(last, "text_model.final_layer_norm"), "text_model.head");
  return net.encode(
    { name: "ids", type: "int64", shape: ["batch", TOKENS] },
    { embedding: net.unit(pooled) }
  );
}
