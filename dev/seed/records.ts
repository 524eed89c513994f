/** Builds demo revisions from table rows. Every `dayOffset` counts from today. */
import { millisecondsInMinute } from 'date-fns/constants';

import { getLocalDate, parseLocalDate, shiftDate } from '@/domain/dates';
import type { Profile } from '@/domain/schemas/documents';
import type { Category } from '@/domain/schemas/fields';
import type { Revision } from '@/domain/schemas/revisions';
import { buildActivity, buildExpense, buildRevision } from '@test/factories/records';

type DayRow = [dayOffset: number, title: string];
type ActivityRow = [
  dayOffset: number,
  title: string,
  category: Category,
  place: string,
  startTime?: string,
  endTime?: string,
];
type ExpenseEntry = [
  dayOffset: number,
  title: string,
  category: Category,
  amountMajor: number,
  payer: Profile,
];

export function getDate(dayOffset: number): string {
  return shiftDate(getLocalDate(Date.now()), dayOffset);
}

/** Returns the afternoon of a day, or half an hour ago if that is earlier. */
export function getPastInstant(dayOffset: number): number {
  const afternoon = parseLocalDate(getDate(dayOffset), '16:20').getTime();
  return Math.min(afternoon, Date.now() - 30 * millisecondsInMinute);
}

function getPlanningInstant(dayOffset: number): number {
  return getPastInstant(Math.min(dayOffset, 0) - 10);
}

export function buildDays(author: Profile, rows: DayRow[]): Revision<'days'>[] {
  return rows.map(([dayOffset, title]) =>
    buildRevision(
      { id: getDate(dayOffset), title },
      { authorId: author.id, updatedAt: getPlanningInstant(dayOffset) },
    ),
  );
}

export function buildActivities(author: Profile, rows: ActivityRow[]): Revision<'activities'>[] {
  return rows.map(([dayOffset, title, category, place, startTime = null, endTime = null]) => {
    const fields = { dayId: getDate(dayOffset), title, category, place, startTime, endTime };
    return buildRevision(buildActivity({ ...fields, createdBy: author.id }), {
      updatedAt: getPlanningInstant(dayOffset),
    });
  });
}

/** Splits each expense evenly, and links it to the one of `activities` that has its title. */
export function buildExpenses(
  participants: { id: string }[],
  rows: ExpenseEntry[],
  activities: Revision<'activities'>[] = [],
): Revision<'expenses'>[] {
  return rows.map(([dayOffset, title, category, amountMajor, payer], rowIndex) => {
    const createdAt = getPastInstant(dayOffset) + rowIndex * millisecondsInMinute;
    const expense = buildExpense({
      title,
      category,
      amountMinor: amountMajor * 100,
      payerId: payer.id,
      participantIds: participants.map(({ id }) => id),
      date: getDate(dayOffset),
      activityId: activities.find((activity) => activity.title === title)?.id ?? null,
      createdAt,
    });
    return buildRevision(expense, { updatedAt: createdAt });
  });
}
