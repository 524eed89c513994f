import { buildTrip } from '@test/factories/documents';

import type { Trip } from './schemas/documents';
import type { TripSummary } from './tripData';
import { listSectionTrips, sumOpenBalances } from './tripList';

function buildSummary(trip: Partial<Trip>, overrides: Partial<TripSummary> = {}): TripSummary {
  return {
    trip: buildTrip(trip),
    access: 'active',
    participantCount: 2,
    expenseCount: 1,
    netMinor: 0,
    hasDelegate: false,
    upcomingActivities: [],
    ...overrides,
  };
}

describe('listSectionTrips', () => {
  const summary = buildSummary({ startDate: '2027-03-12', endDate: '2027-03-18' });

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
      buildSummary({ currency: 'INR' }, { netMinor: -100 }),
      buildSummary({ currency: 'INR' }, { netMinor: -250 }),
      buildSummary({ currency: 'JPY' }, { netMinor: -7 }),
    ];

    expect(Object.fromEntries(sumOpenBalances(summaries, 'debt'))).toEqual({ INR: 350, JPY: 7 });
  });

  it('does not offset a debt in one trip against a credit in another', () => {
    const summaries = [buildSummary({}, { netMinor: -100 }), buildSummary({}, { netMinor: 900 })];

    expect(sumOpenBalances(summaries, 'credit').get('INR')).toBe(900);
  });
});
