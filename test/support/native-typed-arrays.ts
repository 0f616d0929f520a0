import { runInThisContext } from 'node:vm';

// onnxruntime creates tensors in Node's own realm and checks them with instanceof, which fails
// against the separate Float32Array of Jest's sandbox.
globalThis.Float32Array = runInThisContext('Float32Array');
