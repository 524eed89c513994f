import type { DateRange } from '@/domain/dates';
import {
  moveIntoRange,
  reschedulePlan,
  suggestShiftOffset,
  type DateChange,
} from '@/domain/itinerary/reschedule';
import type { Activity } from '@/domain/schemas/records';
import { useAccount } from '@/hooks/useAccount';
import type { RecordChange } from '@/store/types';

import { usePrompt, type Prompt } from './usePrompt';

export type ShiftPrompt = Prompt<{ dayOffset: number }, 'shift' | 'keep'>;
export type ExclusionPrompt = Prompt<
  { activities: Activity[]; nextRange: DateRange },
  'move' | 'delete'
>;

function buildActivityChange(record: Activity): RecordChange {
  return { collection: 'activities', record };
}

/**
 * Asks how the plan follows a change of dates. The plan is read again after each answer, so an
 * edit that arrives while a sheet is open is not overwritten.
 */
export function usePlanChanges(tripId: string) {
  const { actions } = useAccount();
  const shiftPrompt: ShiftPrompt = usePrompt();
  const exclusionPrompt: ExclusionPrompt = usePrompt();

  async function readPlan() {
    return (await actions.readTrip(tripId)).records;
  }

  async function requestDayOffset(dateChange: DateChange): Promise<number | null> {
    const dayOffset = suggestShiftOffset(await readPlan(), dateChange);
    if (dayOffset === 0) return 0;
    const answer = await shiftPrompt.requestAnswer({ dayOffset });
    if (answer === null) return null;
    return answer === 'shift' ? dayOffset : 0;
  }

  async function requestDeletedIds(
    dateChange: DateChange,
    dayOffset: number,
  ): Promise<string[] | null> {
    const activities = reschedulePlan(await readPlan(), dateChange, dayOffset).excludedActivities;
    if (activities.length === 0) return [];
    const answer = await exclusionPrompt.requestAnswer({
      activities,
      nextRange: dateChange.nextRange,
    });
    if (answer === null) return null;
    return answer === 'delete' ? activities.map(({ id }) => id) : [];
  }

  /** Resolves to the records to save, or to null if the user cancels. */
  async function requestPlanChanges(dateChange: DateChange): Promise<RecordChange[] | null> {
    const dayOffset = await requestDayOffset(dateChange);
    if (dayOffset === null) return null;
    const deletedIds = await requestDeletedIds(dateChange, dayOffset);
    if (deletedIds === null) return null;

    const plan = reschedulePlan(await readPlan(), dateChange, dayOffset);
    return [
      ...plan.changedDays.map((record): RecordChange => ({ collection: 'days', record })),
      ...plan.shiftedActivities.map(buildActivityChange),
      ...plan.excludedActivities.map((activity) =>
        deletedIds.includes(activity.id)
          ? { ...buildActivityChange(activity), deleted: true }
          : buildActivityChange(moveIntoRange(activity, dateChange.nextRange)),
      ),
    ];
  }

  return { requestPlanChanges, shiftPrompt, exclusionPrompt };
}
