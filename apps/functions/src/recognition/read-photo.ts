import type { DateOrder } from '@tallypaw/domain/calendar/date-cell';
import { getSuggestionText } from '@tallypaw/domain/receipt/item-categories';
import { parseReceipt, type ReceiptOptions } from '@tallypaw/domain/receipt/parse-receipt';
import type { Receipt } from '@tallypaw/domain/receipt/receipt';
import type { PhotoFailure } from '@tallypaw/domain/recognition/recognition-contracts';
import { parseStatementPage } from '@tallypaw/domain/recognition/statement-page';
import type { StatementPage } from '@tallypaw/domain/statement/photo-table';
import { findBuiltInCategory } from '@tallypaw/domain/suggestion/built-in-category';

import { decodePhoto } from './engine/bitmap';
import { groupRows, type PositionedLine } from './engine/group-rows';
import { assessQuality } from './engine/photo-quality';
import { recognizePage, type RecognizedPage } from './engine/recognize-page';
import { redactPage, type RedactedImage } from './engine/redact-page';

type PhotoResult<Content> = ({ status: 'read' } & Content) | PhotoFailure;

async function recognizePhoto(
  bytes: Uint8Array,
): Promise<PhotoResult<{ page: RecognizedPage; rows: PositionedLine[][] }>> {
  const photo = await decodePhoto(bytes);
  if (!photo) return { status: 'corrupt' };
  const page = await recognizePage(photo);
  const quality = await assessQuality(page);
  if (quality !== 'legible') return { status: quality === 'blurred' ? 'blurred' : 'unrecognized' };
  return { status: 'read', page, rows: groupRows(page.lines) };
}

/** A failure carries no image: text that was not read cannot be redacted. */
export async function readReceiptPhoto(
  bytes: Uint8Array,
  options: ReceiptOptions,
): Promise<PhotoResult<{ receipt: Receipt; image: RedactedImage }>> {
  const result = await recognizePhoto(bytes);
  if (result.status !== 'read') return result;
  const receipt = parseReceipt(result.rows, options);
  if (!receipt) return { status: 'unrecognized' };

  const items = receipt.items.map((item) => ({
    ...item,
    categoryKey: findBuiltInCategory(getSuggestionText(item.label, receipt)),
  }));
  const image = await redactPage(result.page, result.rows);
  return { status: 'read', receipt: { ...receipt, items }, image };
}

export async function readStatementPhoto(
  bytes: Uint8Array,
  dateOrder: DateOrder,
): Promise<PhotoResult<StatementPage>> {
  const result = await recognizePhoto(bytes);
  if (result.status !== 'read') return result;
  const page = parseStatementPage(result.rows, dateOrder);
  return page ? { status: 'read', ...page } : { status: 'unrecognized' };
}
