import { useTranslation } from 'react-i18next';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { CategoryChips } from '@/components/forms/CategoryChips';
import { FormTextField } from '@/components/forms/FormTextField';
import { TripSubmitButton } from '@/components/forms/TripSubmitButton';
import { FormScreen } from '@/components/layout/FormScreen';
import { MenuSheet } from '@/components/overlays/MenuSheet';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { AmountInput } from './components/AmountInput';
import { ConversionCard } from './components/ConversionCard';
import { DraftPhotoStrip } from './components/DraftPhotoStrip';
import { ExtraOptions } from './components/ExtraOptions';
import { PayerAndDate } from './components/PayerAndDate';
import { SplitCard } from './components/SplitCard';
import { SplitProgress } from './components/SplitProgress';
import { useDraftPhotos } from './hooks/useDraftPhotos';
import { useExpenseForm } from './hooks/useExpenseForm';
import { useExpenseSource } from './hooks/useExpenseSource';
import { useSaveExpense } from './hooks/useSaveExpense';

export function ExpenseEditScreen({ route }: ScreenProps<'ExpenseEdit'>) {
  const { tripId } = route.params;
  const { t } = useTranslation();
  const tripData = useTrip(tripId);
  const source = useExpenseSource(tripData, route.params);
  const form = useExpenseForm(tripData, source);
  const draftPhotos = useDraftPhotos(tripId, source, form.values);
  const saveAction = useSaveExpense(form, source, draftPhotos);
  const { expenseType, category, money } = form.values;
  const isDeletedElsewhere =
    source.original !== undefined &&
    !tripData.records.expenses.some(({ id }) => id === source.expenseId);

  return (
    <FormScreen
      title={t(`expenseEdit.${expenseType}.${source.original ? 'editTitle' : 'newTitle'}`)}
      actions={
        <IconButton icon={CameraIcon} label={t('receipts.add')} onPress={draftPhotos.openMenu} />
      }
      footer={
        <>
          <SplitProgress form={form} />
          <TripSubmitButton
            access={tripData.access}
            action={saveAction}
            isDisabled={!form.evaluation.isAllocated || draftPhotos.isCapturing}
          />
        </>
      }
    >
      {isDeletedElsewhere && (
        <Banner icon={TrashIcon} message={t('expenseEdit.deletedElsewhere')} />
      )}
      <Card className="gap-3">
        <AmountInput form={form} />
        <FormTextField
          control={form.control}
          name="title"
          label={t('expenseEdit.title')}
          isLabelHidden
          placeholder={t('expenseEdit.titlePlaceholder')}
          returnKeyType="done"
        />
        <PayerAndDate form={form} />
        <DraftPhotoStrip {...draftPhotos} />
      </Card>
      {money.currency !== tripData.trip.currency && <ConversionCard form={form} />}
      <CategoryChips value={category} onChange={(value) => form.setValue('category', value)} />
      <SplitCard form={form} />
      <ExtraOptions form={form} />
      <MenuSheet {...draftPhotos.menuProps} />
    </FormScreen>
  );
}
