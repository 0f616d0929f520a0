import { TextDecoder } from '@kayahr/text-encoding';
import chardet from 'chardet';

import { mapInSlices } from '../scheduling/map-in-slices';
import { assertStatementSize, StatementError, type StatementErrorCode } from './statement-error';

const SIGNATURE_BYTE_COUNT = 16;
/** Without a JIT compiler, both libraries need seconds for a megabyte, so each call gets this much. */
const CHUNK_BYTE_COUNT = 4096;

const BINARY_SIGNATURES: [RegExp, StatementErrorCode][] = [
  [/^%PDF/, 'pdf'],
  [/^(PK\x03\x04|\xd0\xcf\x11\xe0)/, 'spreadsheet'],
  [/^(\xff\xd8\xff|\x89PNG|GIF8|.{4}ftyp|RIFF.{4}WEBP)/s, 'image'],
  [/^(\xff\xfe\0\0|\0\0)/, 'notText'],
];
/** Labels that chardet returns and `TextDecoder` rejects. */
const UNSUPPORTED_ENCODING = /^(UTF-32|ISO-2022-(KR|CN))/;
const OTHER_TEXT_FORMAT = /^\s*(<[?!a-z]|OFXHEADER|!Type:|!Account|\{\\rtf|\{\s*"|\[\s*\{)/i;

function assertNotBinaryFormat(bytes: Uint8Array): void {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  const match = BINARY_SIGNATURES.find(([pattern]) => pattern.test(signature));
  if (match) throw new StatementError(match[1]);
}

function splitIntoChunks(bytes: Uint8Array): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTE_COUNT) }, (_, index) =>
    bytes.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT),
  );
}

/** Returns the bytes around the first one that is not ASCII, since ASCII fits every encoding. */
function getEncodingSample(bytes: Uint8Array): Uint8Array {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - CHUNK_BYTE_COUNT / 2);
  return bytes.subarray(start, start + CHUNK_BYTE_COUNT);
}

/** Decodes a picked file to text with "\n" line endings. Throws StatementError when it is not CSV text. */
export async function decodeStatementText(bytes: Uint8Array): Promise<string> {
  assertStatementSize(bytes.length);
  assertNotBinaryFormat(bytes);

  const encoding = chardet.detect(getEncodingSample(bytes));
  if (encoding === null || UNSUPPORTED_ENCODING.test(encoding)) throw new StatementError('notText');
  const decoder = new TextDecoder(encoding);
  const parts = await mapInSlices(splitIntoChunks(bytes), (chunk) =>
    decoder.decode(chunk, { stream: true }),
  );
  const text = parts.join('').replace(/\r{1,2}\n|\r/g, '\n');

  if (!/[^\s,;"]/.test(text)) throw new StatementError('empty');
  if (text.slice(0, SIGNATURE_BYTE_COUNT).includes('\0')) throw new StatementError('notText');
  if (OTHER_TEXT_FORMAT.test(text)) throw new StatementError('otherFormat');
  return text;
}
