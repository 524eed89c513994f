import { buildTrip } from '@test/factories/documents';
import { buildTripSummary } from '@test/factories/tripSummary';

import { listSectionTrips, sumOpenBalances } from './tripList';

describe('listSectionTrips', () => {
  const summary = buildTripSummary({
    trip: buildTrip({ startDate: '2027-03-12', endDate: '2027-03-18' }),
  });

  it.each([
    ['2027-03-11', 'upcoming'],
    ['2027-03-12', 'current'],
    ['2027-03-18', 'current'],
    ['2027-03-19', 'past'],
  ] as const)('on %s lists a trip of 12–18 March as %s', (today, section) => {
    expect(listSectionTrips([summary], section, today)).toEqual([summary]);
  });

  it('lists a read-only copy as archived', () => {
    expect(
      listSectionTrips([{ ...summary, access: 'left' }], 'archived', '2027-03-12'),
    ).toHaveLength(1);
  });
});

describe('sumOpenBalances', () => {
  it('keeps one total per currency', () => {
    const summaries = [
      buildTripSummary({ trip: buildTrip({ currency: 'INR' }), netMinor: -100 }),
      buildTripSummary({ trip: buildTrip({ currency: 'INR' }), netMinor: -250 }),
      buildTripSummary({ trip: buildTrip({ currency: 'JPY' }), netMinor: -7 }),
    ];

    expect(Object.fromEntries(sumOpenBalances(summaries, 'debt'))).toEqual({ INR: 350, JPY: 7 });
  });

  it('does not offset a debt in one trip against a credit in another', () => {
    const summaries = [buildTripSummary({ netMinor: -100 }), buildTripSummary({ netMinor: 900 })];

    expect(sumOpenBalances(summaries, 'credit').get('INR')).toBe(900);
  });
});
