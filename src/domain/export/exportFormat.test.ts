import { MAX_TRIP_NAME_LENGTH } from '../limits';
import { buildFileName } from './exportFormat';

const MAX_FILE_NAME_BYTE_COUNT = 255;

describe('buildFileName', () => {
  it.each([
    ['Spiti Valley', 'Kafila-Spiti-Valley-2027-03-14.csv'],
    ['ਮਨਾਲੀ', 'Kafila-ਮਨਾਲੀ-2027-03-14.csv'],
    ['দার্জিলিং ২০২৭', 'Kafila-দার্জিলিং-২০২৭-2027-03-14.csv'],
    ['../../receipts/a.jpg', 'Kafila-receipts-a-jpg-2027-03-14.csv'],
    ['Goa: "50%" off?\\*<>|#\n\0', 'Kafila-Goa-50-off-2027-03-14.csv'],
    ['Goa\u202Eexe', 'Kafila-Goa-exe-2027-03-14.csv'],
    ['🏖️', 'Kafila-2027-03-14.csv'],
  ])('names the file of %j', (title, expectedName) => {
    expect(buildFileName(title, '2027-03-14', 'csv')).toBe(expectedName);
  });

  it('fits the longest trip name within the file system limit', () => {
    const fileName = buildFileName('ਮ'.repeat(MAX_TRIP_NAME_LENGTH), '2027-03-14', 'json');

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(MAX_FILE_NAME_BYTE_COUNT);
  });
});
