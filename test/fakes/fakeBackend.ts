import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';

import type { Backend, Observer, RevisionDocument } from '@/api/backend';
import type { Unsubscribe } from '@/device/types';
import { ActionError, type ActionFailure } from '@/domain/actionError';

import type { FakeNetwork } from './fakeNetwork';
import type { FakeServer } from './fakeServer';
import { DocumentAccess } from './server/documentAccess';

/** One phone's connection to a `FakeServer`. It responds in microtasks and uses no timers. */
export class FakeBackend implements Backend {
  /** The name of every write and callable that was sent. */
  readonly requestLog: string[] = [];
  /** While false, requests fail although the phone reports a network. */
  isReachable = true;
  /** This many of the next writes and callables take effect but reject with `unreachable`. */
  lostAcknowledgementCount = 0;
  /** The next write or callable rejects with this failure and has no effect. */
  nextFailure: ActionFailure | null = null;
  /** The persisted sign-in. */
  token: string | null = null;

  private areListenersPaused = false;
  private readonly deliverySchedulers = new Set<() => void>();

  constructor(
    private readonly server: FakeServer,
    private readonly network: FakeNetwork,
  ) {
    server.subscribe(() => this.scheduleDeliveries());
    network.subscribe(() => this.scheduleDeliveries());
  }

  get listenerCount(): number {
    return this.deliverySchedulers.size;
  }

  setListenersPaused(areListenersPaused: boolean): void {
    this.areListenersPaused = areListenersPaused;
    this.scheduleDeliveries();
  }

  signIn: Backend['signIn'] = (token) =>
    this.sendRequest(() => {
      this.token = token;
    });

  signOut: Backend['signOut'] = () => {
    this.token = null;
    return Promise.resolve();
  };

  subscribeToUserId: Backend['subscribeToUserId'] = (listener) =>
    this.addListener(() => listener(this.getUserId()));

  checkSession: Backend['checkSession'] = () => this.sendRequest(() => this.getUserId() !== null);

  callFunction: Backend['callFunction'] = (name, request) =>
    this.sendWrite(name, () => this.server.callFunction(this.getUserId(), name, request));

  fetchProfile: Backend['fetchProfile'] = (userId) =>
    this.sendRequest((access) => access.readProfile(userId));

  fetchTrip: Backend['fetchTrip'] = (tripId) =>
    this.sendRequest((access) => access.readTripEntry(tripId).trip);

  fetchMember: Backend['fetchMember'] = (tripId, userId) =>
    this.sendRequest((access) => access.readOwnMember(tripId, userId));

  fetchGuest: Backend['fetchGuest'] = (tripId, guestId) =>
    this.sendRequest((access) => access.readTripEntry(tripId).guests.get(guestId) ?? null);

  updateProfile: Backend['updateProfile'] = (...args) =>
    this.sendWrite('updateProfile', (access) => access.updateProfile(...args));

  updateTrip: Backend['updateTrip'] = (...args) =>
    this.sendWrite('updateTrip', (access) => access.updateTrip(...args));

  updateMember: Backend['updateMember'] = (...args) =>
    this.sendWrite('updateMember', (access) => access.updateMember(...args));

  createGuest: Backend['createGuest'] = (...args) =>
    this.sendWrite('createGuest', (access) => access.createGuest(...args));

  updateGuest: Backend['updateGuest'] = (...args) =>
    this.sendWrite('updateGuest', (access) => access.updateGuest(...args));

  writeRevisions: Backend['writeRevisions'] = (...args) =>
    this.sendWrite('writeRevisions', (access) => access.writeRevisions(...args));

  listenToProfile: Backend['listenToProfile'] = (userId, { onNext, onError }) =>
    this.listenToQuery((access) => access.readProfile(userId), {
      onNext: (profile) => profile && onNext(profile),
      onError,
    });

  listenToTrips: Backend['listenToTrips'] = (userId, observer) =>
    this.listenToQuery((access) => access.listTrips(userId), observer);

  listenToMembers: Backend['listenToMembers'] = (tripId, observer) =>
    this.listenToQuery((access) => [...access.readTripEntry(tripId).members.values()], observer);

  listenToGuests: Backend['listenToGuests'] = (tripId, observer) =>
    this.listenToQuery((access) => [...access.readTripEntry(tripId).guests.values()], observer);

  listenToRevisions: Backend['listenToRevisions'] = (query, { onNext, onError }) => {
    let deliveredDocuments: RevisionDocument[] = [];
    return this.listenToQuery((access) => access.listRevisions(query), {
      onNext: (documents) => {
        onNext(difference(documents, deliveredDocuments));
        deliveredDocuments = documents;
      },
      onError,
    });
  };

  reconnect: Backend['reconnect'] = () => Promise.resolve();

  private getUserId(): string | null {
    const { profiles, userIdsByToken } = this.server.database;
    const userId = userIdsByToken.get(this.token ?? '');
    return userId && profiles.has(userId) ? userId : null;
  }

  private createAccess(): DocumentAccess {
    return new DocumentAccess(this.server.database, this.getUserId());
  }

  private async sendRequest<T>(handleRequest: (access: DocumentAccess) => T): Promise<T> {
    await Promise.resolve();
    if (!this.network.isOnline || !this.isReachable) {
      throw new ActionError({ reason: 'unreachable' });
    }
    return handleRequest(this.createAccess());
  }

  private sendWrite<T>(name: string, handleWrite: (access: DocumentAccess) => T): Promise<T> {
    this.requestLog.push(name);
    return this.sendRequest((access) => {
      const failure = this.nextFailure;
      this.nextFailure = null;
      if (failure) throw new ActionError(failure);

      const response = this.server.commitChange(() => handleWrite(access));
      if (this.lostAcknowledgementCount === 0) return response;
      this.lostAcknowledgementCount -= 1;
      throw new ActionError({ reason: 'unreachable' });
    });
  }

  private listenToQuery<T>(readResult: (access: DocumentAccess) => T, observer: Observer<T>) {
    let deliveredResult: T | undefined;
    const unsubscribe = this.addListener(() => {
      try {
        const result = readResult(this.createAccess());
        if (!isEqual(result, deliveredResult)) observer.onNext(result);
        deliveredResult = result;
      } catch (error) {
        unsubscribe();
        observer.onError(error);
      }
    });
    return unsubscribe;
  }

  /** Calls `deliver` now and after each server change, whenever the phone is online. */
  private addListener(deliver: () => void): Unsubscribe {
    const scheduleDelivery = () =>
      void Promise.resolve().then(() => {
        const isConnected = this.network.isOnline && !this.areListenersPaused;
        if (isConnected && this.deliverySchedulers.has(scheduleDelivery)) deliver();
      });
    this.deliverySchedulers.add(scheduleDelivery);
    scheduleDelivery();
    return () => this.deliverySchedulers.delete(scheduleDelivery);
  }

  private scheduleDeliveries(): void {
    for (const scheduleDelivery of this.deliverySchedulers) scheduleDelivery();
  }
}
