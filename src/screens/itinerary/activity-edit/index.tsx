import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { Banner } from '@/components/common/Banner';
import { CATEGORY_GLYPHS } from '@/components/common/CategoryIcon';
import { IconButton } from '@/components/common/IconButton';
import { CategoryChips } from '@/components/forms/CategoryChips';
import { FormTextField } from '@/components/forms/FormTextField';
import { TripSubmitButton } from '@/components/forms/TripSubmitButton';
import { FormScreen } from '@/components/layout/FormScreen';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { ActivityCost } from './components/ActivityCost';
import { DayField } from './components/DayField';
import { EndDayFields } from './components/EndDayFields';
import { PlaceField } from './components/PlaceField';
import { TimeFields } from './components/TimeFields';
import { useActivityEditor } from './hooks/useActivityEditor';

export function ActivityEditScreen({ route }: ScreenProps<'ActivityEdit'>) {
  const { t } = useTranslation();
  const tripData = useTrip(route.params.tripId);
  const editor = useActivityEditor(tripData, route.params);
  const { control, setFocus } = editor.form;
  const { field: category } = useController({ control, name: 'category' });
  const canDelete = editor.isDeletable && tripData.access === 'active';

  return (
    <FormScreen
      title={t(editor.isNew ? 'itinerary.form.newTitle' : 'itinerary.form.editTitle')}
      actions={
        canDelete && (
          <IconButton
            icon={TrashIcon}
            color="error"
            label={t('itinerary.activity.delete')}
            onPress={editor.deleteAction.run}
          />
        )
      }
      footer={<TripSubmitButton access={tripData.access} action={editor.submitAction} />}
    >
      {editor.isDeletedElsewhere && (
        <Banner icon={TrashIcon} message={t('itinerary.form.deletedElsewhere')} />
      )}
      {!editor.isNew && (
        <ActivityCost
          tripData={tripData}
          activityId={editor.activityId}
          onAddExpense={editor.saveAndAddExpense}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('itinerary.form.titleLabel')}
        placeholder={t('itinerary.form.titlePlaceholder')}
        icon={CATEGORY_GLYPHS[category.value]}
        autoFocus={editor.isNew}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('place')}
      />
      <CategoryChips value={category.value} onChange={category.onChange} />
      <DayField control={control} tripData={tripData} />
      <TimeFields control={control} />
      <EndDayFields control={control} tripEndDate={tripData.trip.endDate} />
      <PlaceField control={control} onSubmitEditing={() => setFocus('notes')} />
      <FormTextField
        control={control}
        name="notes"
        label={t('itinerary.form.notesLabel')}
        placeholder={t('itinerary.form.notesPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
