/** How a plan follows a change of the trip's dates. */
import union from 'lodash/union';

import { getDayOffset, isDateInRange, shiftDate, type DateRange } from '../dates';
import type { Activity, Day } from '../schemas/records';
import { getEndDate } from './activityTimes';
import type { Plan } from './itineraryDays';

export interface DateChange {
  previousRange: DateRange;
  nextRange: DateRange;
}

interface RescheduledPlan {
  changedDays: Day[];
  /** Activities whose `dayId` changed and is inside `nextRange`. */
  shiftedActivities: Activity[];
  /** Activities that the change leaves outside `nextRange`, with the shift applied. */
  excludedActivities: Activity[];
}

function listActivitiesInRange({ activities }: Plan, range: DateRange): Activity[] {
  return activities.filter(({ dayId }) => isDateInRange(dayId, range));
}

/**
 * Returns the day offset by which to offer shifting `plan`. It is 0 if the plan is empty, and if
 * the trip was only extended or shortened: a moved trip has both ends moved in one direction.
 */
export function suggestShiftOffset(plan: Plan, { previousRange, nextRange }: DateChange): number {
  const startOffset = getDayOffset(previousRange.startDate, nextRange.startDate);
  const endOffset = getDayOffset(previousRange.endDate, nextRange.endDate);
  const hasContent =
    listActivitiesInRange(plan, previousRange).length > 0 ||
    plan.days.some(({ title }) => title !== null);
  return hasContent && Math.sign(startOffset) === Math.sign(endOffset) ? startOffset : 0;
}

/** Returns the day records that change when every title moves by `dayOffset`. */
function shiftDayTitles(days: readonly Day[], dayOffset: number): Day[] {
  const titles = new Map(days.map(({ id, title }) => [id, title]));
  const shiftedTitles = new Map(days.map(({ id, title }) => [shiftDate(id, dayOffset), title]));
  return union([...titles.keys()], [...shiftedTitles.keys()])
    .map((id) => ({ id, title: shiftedTitles.get(id) ?? null }))
    .filter(({ id, title }) => title !== (titles.get(id) ?? null));
}

/** Shifts `plan` by `dayOffset`, which may be 0. An activity outside `previousRange` is skipped. */
export function reschedulePlan(
  plan: Plan,
  { previousRange, nextRange }: DateChange,
  dayOffset: number,
): RescheduledPlan {
  const activities = listActivitiesInRange(plan, previousRange).map((activity) => ({
    ...activity,
    dayId: shiftDate(activity.dayId, dayOffset),
  }));
  const isIncluded = ({ dayId }: Activity) => isDateInRange(dayId, nextRange);
  return {
    changedDays: shiftDayTitles(plan.days, dayOffset),
    shiftedActivities: dayOffset === 0 ? [] : activities.filter(isIncluded),
    excludedActivities: activities.filter((activity) => !isIncluded(activity)),
  };
}

/** Returns the date in the range that is nearest to `date`. */
export function clampDate(date: string, { startDate, endDate }: DateRange): string {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}

/** Moves an excluded activity to the nearest day. One that continues past that day keeps its end. */
export function moveIntoRange(activity: Activity, range: DateRange): Activity {
  const dayId = clampDate(activity.dayId, range);
  const endDate = getEndDate(activity);
  const isInProgress = activity.dayId < dayId && dayId < endDate;
  const endDayOffset = isInProgress ? getDayOffset(dayId, endDate) : activity.endDayOffset;
  return { ...activity, dayId, endDayOffset };
}
