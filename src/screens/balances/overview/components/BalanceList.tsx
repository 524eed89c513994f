import { useState } from 'react';

import { VirtualList } from '@/components/layout/VirtualList';
import type { TripData } from '@/domain/tripData';
import { useBottomInsets } from '@/hooks/useBottomInsets';
import { useSheet } from '@/hooks/useSheet';

import { ManualPaymentSheet } from '../../components/ManualPaymentSheet';
import { PaymentCard } from '../../components/PaymentCard';
import { useOverviewRows, type OverviewRow } from '../hooks/useOverviewRows';
import { useUpiPayment, type UpiTransfer } from '../hooks/useUpiPayment';
import { AllSettled } from './AllSettled';
import { BalanceGroupRow } from './BalanceGroupRow';
import { PaymentLinks } from './PaymentLinks';
import { RequestSheet } from './RequestSheet';
import { TransferCard } from './TransferCard';
import { TransferSectionHeading } from './TransferSectionHeading';
import { UpiAppSheet } from './UpiAppSheet';

/** About one screen. A family's row alone is taller than FlashList's default distance. */
const DRAW_DISTANCE = 800;

export function BalanceList({ tripData }: { tripData: TripData }) {
  const { edgeInset } = useBottomInsets();
  const rows = useOverviewRows(tripData);
  const requestSheet = useSheet<UpiTransfer>();
  const { appSheet, manualSheet, payByLink, payManually, selectApp } = useUpiPayment(tripData.trip);
  const isSettled = tripData.balances.transfers.length === 0;
  const [wasSettledAtMount] = useState(isSettled);

  function renderRow({ item: row }: { item: OverviewRow }) {
    switch (row.type) {
      case 'duplicate':
        return <PaymentCard tripData={tripData} settlement={row.settlement} isDuplicate />;
      case 'balance':
        return <BalanceGroupRow tripData={tripData} {...row.item} />;
      case 'sectionLabel':
        return <TransferSectionHeading tripData={tripData} />;
      case 'transfer':
        return (
          <TransferCard
            tripData={tripData}
            transfer={row.transfer}
            onPayByLink={payByLink}
            onPayManually={payManually}
            onRequest={requestSheet.open}
          />
        );
    }
  }

  return (
    <>
      <VirtualList
        // A new key resets the scroll offset, which brings `AllSettled` into view.
        key={String(isSettled)}
        animationTrigger={tripData.balances}
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={isSettled ? <AllSettled isAnimated={!wasSettledAtMount} /> : null}
        ListFooterComponent={
          <PaymentLinks tripData={tripData} className={isSettled ? 'mt-3' : undefined} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 16, paddingBottom: edgeInset }}
      />
      {requestSheet.value && (
        <RequestSheet tripData={tripData} {...requestSheet.value} {...requestSheet.controls} />
      )}
      {appSheet.value && (
        <UpiAppSheet apps={appSheet.value.apps} onSelect={selectApp} {...appSheet.controls} />
      )}
      {manualSheet.value && (
        <ManualPaymentSheet tripData={tripData} {...manualSheet.value} {...manualSheet.controls} />
      )}
    </>
  );
}
