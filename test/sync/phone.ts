import type { Expense } from '@/domain/schemas/records';
import type { TripData, TripSummary } from '@/domain/tripData';
import { createStores } from '@/store/createStores';
import type { DataServices } from '@/store/dataServices';
import type { Account, AccountState, SessionState, Stores } from '@/store/types';

/** The real stores of one phone, on any `DataServices`. */
export class Phone<Services extends DataServices = DataServices> {
  private constructor(
    readonly services: Services,
    public stores: Stores,
  ) {}

  static async launch<Services extends DataServices>(services: Services) {
    return new Phone(services, await createStores(services));
  }

  get session(): SessionState {
    return this.stores.session.getState();
  }

  get account(): Account {
    if (!this.session.account) throw new Error('session.account is null');
    return this.session.account;
  }

  get actions(): Account['actions'] {
    return this.account.actions;
  }

  get state(): AccountState {
    return this.account.store.getState();
  }

  getTrip(tripId: string): TripData {
    const trip = this.state.trips[tripId];
    if (!trip) throw new Error(`tripId ${tripId} is not loaded`);
    return trip;
  }

  getSummary(tripId: string): TripSummary | undefined {
    return this.state.tripSummaries[tripId];
  }

  /** Returns the sorted titles, or none if the trip is not loaded. */
  getExpenseTitles(tripId: string): string[] {
    const expenses = this.state.trips[tripId]?.records.expenses ?? [];
    return expenses.map((expense) => expense.title).sort();
  }

  saveExpenses(tripId: string, ...expenses: Expense[]): Promise<void> {
    const changes = expenses.map((record) => ({ collection: 'expenses' as const, record }));
    return this.actions.saveRecords(tripId, changes);
  }

  deleteExpense(tripId: string, record: Expense): Promise<void> {
    return this.actions.saveRecords(tripId, [{ collection: 'expenses', record, deleted: true }]);
  }

  async restartApp(): Promise<void> {
    this.stores.dispose();
    this.stores = await createStores(this.services);
  }
}
