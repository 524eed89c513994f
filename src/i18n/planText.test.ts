import { buildItineraryDays } from '@/domain/itinerary/itineraryDays';
import { buildTripDetails } from '@test/factories/documents';
import { buildActivity } from '@test/factories/records';

import { createI18n } from './createI18n';
import { createDateFormatter } from './dateFormatter';
import { formatPlanText } from './planText';

const EXPECTED_TEXT = `Spiti Valley · 14–16 Mar

Day 1 · Kaza
Sunday 14 March
• 09:30–11:30 · Key Monastery
  Key village
  Carry cash
  No shoes
• 20:30 · Bus
  Until 15 Mar, 08:00
• Anytime · Postcards

Day 2
Monday 15 March
• 08:00 · Bus
  Ends · began 14 Mar

Day 3
Tuesday 16 March
Nothing planned yet`;

describe('formatPlanText', () => {
  it('lists each day with its activities in timeline order', () => {
    const { t } = createI18n('en');
    const trip = buildTripDetails({ startDate: '2027-03-14', endDate: '2027-03-16' });
    const days = buildItineraryDays(trip, {
      days: [{ id: '2027-03-14', title: 'Kaza' }],
      activities: [
        buildActivity({ title: 'Postcards' }),
        buildActivity({ title: 'Bus', startTime: '20:30', endTime: '08:00', endDayOffset: 1 }),
        buildActivity({
          startTime: '09:30',
          endTime: '11:30',
          place: 'Key village',
          notes: 'Carry cash\nNo shoes',
        }),
      ],
    });

    expect(formatPlanText(t, createDateFormatter(t, '2027-03-14'), trip, days)).toBe(EXPECTED_TEXT);
  });
});
