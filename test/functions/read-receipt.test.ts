import '../support/native-typed-arrays';

import {
  MAX_PHOTO_BASE64_LENGTH,
  readReceiptContract,
} from '@tallypaw/domain/recognition/recognition-contracts';
import sharp from 'sharp';

import {
  FONT_SIZE,
  getBaseline,
  RECEIPT_LAYOUT,
  renderPage,
} from '../../dev/sample-photos/render-page';
import {
  RECEIPT_LINES,
  renderSampleReceipt,
  TEST_CARD_NUMBER,
} from '../../dev/sample-photos/sample-receipt';
import { seedAccount } from '../support/emulators';
import { createTestBackend, getRefusalReason } from '../support/test-backend';

const OPTIONS = { dateOrder: 'MDY', defaultCurrency: 'USD', today: '2027-01-10' } as const;
const ROTATIONS = [0, 90, 180, 270];
const CARD_NUMBERS = [TEST_CARD_NUMBER, TEST_CARD_NUMBER.replaceAll(' ', '')];
/** DejaVu Sans Mono advances 0.6 em a character. */
const CHARACTER_WIDTH = FONT_SIZE * 0.602;
const MAX_BLACK_LEVEL = 40;

async function readReceipt(image, { backend = createTestBackend(), profile = {} } = {}) {
  const user = await seedAccount({ profile });
  return backend.call(user, readReceiptContract, {
    ...OPTIONS,
    imageBase64: image.toString('base64'),
  });
}

/** Returns the lightest pixel in `region` of the redacted image. Paper or a glyph's gap is light. */
async function getLightestLevel({ redactedImageBase64 }, region) {
  const image = sharp(Buffer.from(redactedImageBase64, 'base64'));
  const pixels = await image.extract(region).greyscale().raw().toBuffer();
  return pixels.reduce((lightest, level) => Math.max(lightest, level));
}

function getTextRegion(lineIndex, text) {
  const height = Math.round(FONT_SIZE * 0.7);
  const width = Math.round((text.length - 0.2) * CHARACTER_WIDTH);
  return {
    left: RECEIPT_LAYOUT.columns[0].x + 2,
    top: getBaseline(lineIndex) - height,
    width,
    height,
  };
}

describe('readReceipt', () => {
  describe.each(ROTATIONS)('at %i degrees', (rotation) => {
    describe.each(CARD_NUMBERS)('with card number %s', (cardNumber) => {
      let result;

      beforeAll(async () => {
        const photo = sharp(await renderSampleReceipt(cardNumber)).rotate(rotation);
        result = await readReceipt(await photo.toBuffer());
      });

      it('returns the merchant, date, items, tax and total', () => {
        expect(result.receipt).toMatchObject({
          merchant: 'Corner Market',
          date: '2026-12-21',
          items: [
            { label: 'Sourdough loaf', amount: '5.20', categoryKey: 'groceries' },
            { label: 'Oat milk', amount: '3.10', categoryKey: 'groceries' },
            { label: 'Bandages', amount: '3.40', categoryKey: 'health' },
          ],
          tax: '0.80',
          total: '12.50',
        });
      });

      it('blacks out every pixel of the number', async () => {
        const region = getTextRegion(RECEIPT_LINES.length, cardNumber);
        expect(await getLightestLevel(result, region)).toBeLessThan(MAX_BLACK_LEVEL);
      });

      it('reports the hidden number', () => {
        expect(result.hasCardNumber).toBe(true);
      });
    });
  });

  it.each([90, 180, 270])(
    'blacks out a card that lies at %i degrees to the receipt',
    async (rotation) => {
      const { left, top, width, height } = getTextRegion(0, TEST_CARD_NUMBER);
      const page = await renderPage([[TEST_CARD_NUMBER]], RECEIPT_LAYOUT);
      const strip = await sharp(page)
        .extract({ left: left - 10, top: top - 10, width: width + 20, height: height + 20 })
        .toBuffer();
      const card = await sharp(strip).rotate(rotation).toBuffer({ resolveWithObject: true });
      const paper = await sharp(await renderSampleReceipt(''))
        .extend({ bottom: 400, background: '#fbfaf5' })
        .toBuffer();
      const photo = await sharp(paper)
        .composite([{ input: card.data, left: 100, top: 680 }])
        .toBuffer();

      const region = {
        left: 110,
        top: 690,
        width: card.info.width - 20,
        height: card.info.height - 20,
      };
      expect(await getLightestLevel(await readReceipt(photo), region)).toBeLessThan(
        MAX_BLACK_LEVEL,
      );
    },
  );

  it('leaves the rest of the receipt visible', async () => {
    const result = await readReceipt(await renderSampleReceipt());
    expect(await getLightestLevel(result, getTextRegion(2, '12/21/2026 14:32'))).toBeGreaterThan(
      200,
    );
  });

  it('removes the metadata', async () => {
    const photo = sharp(await renderSampleReceipt()).withExif({ IFD0: { Artist: 'Sam' } });
    const { redactedImageBase64 } = await readReceipt(await photo.toBuffer());
    expect(
      (await sharp(Buffer.from(redactedImageBase64, 'base64')).metadata()).exif,
    ).toBeUndefined();
  });

  it.each([4, 12])('refuses a photo blurred by %i pixels, without an image', async (sigma) => {
    const photo = await sharp(await renderSampleReceipt())
      .blur(sigma)
      .toBuffer();
    expect(await readReceipt(photo)).toEqual({ status: 'blurred' });
  });

  it('refuses text that is no receipt', async () => {
    const photo = await renderPage(
      [['Dear Sam,'], ['see you on the 14th'], ['at gate 22']],
      RECEIPT_LAYOUT,
    );
    expect(await readReceipt(photo)).toEqual({ status: 'unrecognized' });
  });

  it('refuses a photo without text', async () => {
    expect(await readReceipt(await renderPage([[], []], RECEIPT_LAYOUT))).toEqual({
      status: 'unrecognized',
    });
  });

  it('refuses a truncated file', async () => {
    const photo = await renderSampleReceipt();
    expect(await readReceipt(photo.subarray(0, photo.length / 2))).toEqual({ status: 'corrupt' });
  });

  it('refuses an image format that is not a photo', async () => {
    expect(await readReceipt(Buffer.from('<svg width="9" height="9"/>'))).toEqual({
      status: 'corrupt',
    });
  });

  it('refuses an oversized file', async () => {
    expect(await getRefusalReason(readReceipt(Buffer.alloc(MAX_PHOTO_BASE64_LENGTH)))).toBe(
      'invalid-request',
    );
  });

  describe('with a label that no rule can place', () => {
    async function readUnknownLabel(isAiEnabled) {
      const complete = jest.fn().mockResolvedValue({ categories: ['fun'] });
      const photo = await renderPage(
        [
          ['ZORBLAT', '9.00'],
          ['ASPIRIN', '3.00'],
          ['TOTAL', '12.00'],
        ],
        RECEIPT_LAYOUT,
      );
      const backend = createTestBackend({ aiService: { complete } });
      return { complete, result: await readReceipt(photo, { backend, profile: { isAiEnabled } }) };
    }

    it('takes the category from the AI service', async () => {
      const { result } = await readUnknownLabel(true);
      expect(result.receipt.items.map((item) => item.categoryKey)).toEqual(['fun', 'health']);
    });

    it('sends only that label', async () => {
      const { complete } = await readUnknownLabel(true);
      expect(complete.mock.calls[0][0].input).toEqual({ merchant: null, labels: ['Zorblat'] });
    });

    it('sends nothing without consent', async () => {
      const { complete } = await readUnknownLabel(false);
      expect(complete).not.toHaveBeenCalled();
    });
  });
});
