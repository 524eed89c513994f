import type { Page } from '@playwright/test';

import { createI18n } from '@/i18n/createI18n';

import { getButton } from './actions';

const RECEIPT_LINES = [
  '  HIMALAYAN CAFE, KAZA',
  '',
  'Masala chai x4    120.00',
  'Veg momos x2      260.00',
  'Thukpa            120.00',
  '',
  'TOTAL             500.00',
];

/** Draws a 2400 × 3200 photo of a receipt. */
async function drawReceiptPhoto(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate((lines) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 3200 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = 'tan';
    context.fillRect(0, 0, 2400, 3200);
    context.fillStyle = 'ivory';
    context.fillRect(250, 250, 1900, 2700);
    context.fillStyle = 'black';
    context.font = '110px monospace';
    lines.forEach((line, index) => context.fillText(line, 400, 700 + index * 280));
    return canvas.toDataURL('image/jpeg');
  }, RECEIPT_LINES);
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',')), 'base64');
}

export async function attachFromGallery(
  page: Page,
  photoCount = 1,
  t = createI18n('en').t,
): Promise<void> {
  const file = {
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawReceiptPhoto(page),
  };
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, t('receipts.add')).click();
  await getButton(page, t('receipts.gallery')).click();
  await (await chooserPromise).setFiles(Array.from({ length: photoCount }, () => file));
}
