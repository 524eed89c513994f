import type { Transfer } from '@/domain/balances';
import type { Trip } from '@/domain/schemas/documents';
import type { Settlement } from '@/domain/schemas/records';
import { buildUpiAppLink, SYSTEM_UPI_APP, type UpiApp } from '@/domain/settling/upi';
import type { UpiPayment } from '@/domain/upiLink';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useSheet } from '@/hooks/useSheet';

import { AWAITED_PAYMENT_KEY } from '../../awaitedPayment';
import type { ManualPayment } from '../../components/ManualPaymentSheet';
import { useSaveSettlement } from '../../hooks/useSaveSettlement';

/** A transfer that can be paid by UPI. */
export interface UpiTransfer {
  transfer: Transfer;
  upiPayment: UpiPayment;
}

/** Hands a transfer to a UPI app. `SettlementConfirmPrompt` asks for the result. */
export function useUpiPayment(trip: Trip) {
  const { links, upiApps, createId, getNow } = useServices();
  const { userId, localValues } = useAccount();
  const saveSettlement = useSaveSettlement(trip.id);
  const appSheet = useSheet<{ upiTransfer: UpiTransfer; apps: UpiApp[] }>();
  const manualSheet = useSheet<ManualPayment>();

  async function listInstalledApps(): Promise<UpiApp[]> {
    // iOS rejects the query for a scheme that Info.plist does not declare.
    const results = await Promise.all(
      upiApps.map(({ baseUrl }) => links.canOpenUrl(baseUrl).catch(() => false)),
    );
    return upiApps.filter((_app, index) => results[index]);
  }

  /** Both writes precede the link, because the system may kill this app in the background. */
  async function openApp(app: UpiApp, { transfer, upiPayment }: UpiTransfer) {
    const settlementId = createId();
    const settlement: Settlement = {
      id: settlementId,
      fromId: transfer.fromId,
      toId: transfer.toId,
      amountMinor: transfer.amountMinor,
      currency: trip.currency,
      method: 'upi',
      status: 'pending',
      upiTxnRef: null,
      createdBy: userId,
      createdAt: getNow(),
    };
    await saveSettlement(settlement);
    await localValues.setValue(AWAITED_PAYMENT_KEY, {
      tripId: trip.id,
      settlementId,
      vpa: upiPayment.vpa,
    });
    try {
      await links.openUrl(buildUpiAppLink(app, { ...upiPayment, settlementId }));
    } catch {
      await localValues.removeValue(AWAITED_PAYMENT_KEY);
      await saveSettlement({ ...settlement, status: 'cancelled' });
      manualSheet.open({ transfer, vpa: upiPayment.vpa, reason: 'noApp' });
    }
  }

  const payAction = useAsyncAction(async (upiTransfer: UpiTransfer) => {
    const apps = await listInstalledApps();
    if (apps.length > 1) appSheet.open({ upiTransfer, apps });
    // canOpenUrl can miss an installed app, so the system link is tried even if `apps` is empty.
    else await openApp(apps[0] ?? SYSTEM_UPI_APP, upiTransfer);
  });

  const selectAppAction = useAsyncAction(async (app: UpiApp) => {
    if (!appSheet.value) return;
    appSheet.close();
    await openApp(app, appSheet.value.upiTransfer);
  });

  return {
    appSheet,
    manualSheet,
    payByLink: payAction.run,
    selectApp: selectAppAction.run,
    payManually: ({ transfer, upiPayment }: UpiTransfer) =>
      manualSheet.open({ transfer, vpa: upiPayment.vpa, reason: 'chosen' }),
  };
}
