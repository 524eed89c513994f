rules_version = '2';

// The field checks mirror src/domain/schemas/ and src/domain/limits.ts. A path with no rule here,
// such as signInCodes and rateLimits, is accessible to the server only.
service cloud.firestore {
  match /databases/{database}/documents {

    // Access

    // Only verifyCode issues custom tokens, so another provider proves no contact.
    function isSignedIn() {
      return request.auth != null && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // The only document that these rules read, so a batch for one trip makes one access call.
    function getTrip(tripId) {
      return get(/databases/$(database)/documents/trips/$(tripId)).data;
    }

    function isActiveMember(tripId) {
      return isSignedIn() && request.auth.uid in getTrip(tripId).memberIds;
    }

    function isWritable(tripId) {
      return getTrip(tripId).status != 'deleted';
    }

    // Writes

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isUnchanged(field) {
      return request.resource.data[field] == resource.data[field];
    }

    // Repeats a write whose acknowledgement was lost.
    function isRetry() {
      return changesOnly(['syncedAt']);
    }

    function hasValidTimestamps(data) {
      return data.syncedAt == request.time
        && isIntBetween(data.updatedAt, 0, (request.time + duration.value(365, 'd')).toMillis());
    }

    function isCurrentUpdate(data) {
      return hasValidTimestamps(data) && data.updatedAt >= resource.data.updatedAt;
    }

    // Fields. Reading a missing field is an error, which denies the write.

    function isIntBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // A pattern counts code points, as zod does. size() counts an emoji twice.
    function isText(value, maxLength) {
      return value.matches('(?s).{1,' + string(maxLength) + '}');
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isInstant(value) {
      return isIntBetween(value, 0, 9007199254740991);
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function parseDate(value) {
      return timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10]));
    }

    function isOptionalTime(value) {
      return value == null || value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isAmount(value) {
      return isIntBetween(value, 1, 5000000000000);
    }

    function isExpenseAmount(value, currency) {
      return currency in ['IDR', 'VND', 'JPY']
        ? isIntBetween(value, 1, 10000000)
        : isIntBetween(value, 100, 1000000000);
    }

    function isCurrency(value) {
      return value.matches('INR|NPR|BTN|LKR|BDT|MVR|THB|AED|SGD|MYR|IDR|VND|JPY|USD|EUR|GBP|CAD|AUD');
    }

    function isCategory(value) {
      return value in ['food', 'transport', 'stay', 'sight', 'other'];
    }

    function isOptionalVpa(value) {
      return value == null
        || (isText(value, 100) && value.matches('[a-z0-9._-]{2,}@[a-z][a-z0-9.]+'));
    }

    // Rules cannot loop. Every reader checks the entries and their sums.
    function isParticipantList(value, minSize) {
      return value is list && value.size() >= minSize && value.size() <= 100;
    }

    match /users/{userId} {
      function isValidProfileUpdate(data) {
        return changesOnly(['displayName', 'upiVpa', 'locale', 'theme', 'updatedAt', 'syncedAt'])
          && (isUnchanged('displayName') || isText(data.displayName, 60))
          && isOptionalVpa(data.upiVpa)
          && data.locale in ['en', 'hi', 'bn', 'pa']
          && data.theme in ['system', 'light', 'dark'];
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && isCurrentUpdate(request.resource.data)
        && isValidProfileUpdate(request.resource.data);
    }

    match /trips/{tripId} {
      function isValidTripUpdate(data) {
        return changesOnly([
            'name', 'startDate', 'endDate', 'currency', 'coverId', 'budgetMinor', 'status',
            'version', 'updatedAt', 'syncedAt'
          ])
          && isText(data.name, 60)
          && isDate(data.startDate)
          && isDate(data.endDate)
          && data.startDate <= data.endDate
          && parseDate(data.endDate) < parseDate(data.startDate) + duration.value(60, 'd')
          && isCurrency(data.currency)
          && (isUnchanged('currency') || data.memberIds.size() == 1)
          && data.coverId in ['mountains', 'beach', 'desert', 'city', 'backwaters', 'forest']
          && (data.budgetMinor == null || isAmount(data.budgetMinor))
          && data.status in ['active', 'archived', 'deleted'];
      }

      allow read: if isSignedIn() && request.auth.uid in resource.data.memberIds;
      allow update: if isUser(resource.data.ownerId)
        && isCurrentUpdate(request.resource.data)
        && request.resource.data.version == resource.data.version + 1
        && (resource.data.status == 'deleted'
          ? changesOnly(['version', 'syncedAt'])
          : isValidTripUpdate(request.resource.data));
    }

    match /trips/{tripId}/members/{userId} {
      function isValidMemberUpdate(data) {
        return changesOnly([
            'displayName', 'upiVpa', 'delegateId', 'claimedGuestId', 'updatedAt', 'syncedAt'
          ])
          && (isUnchanged('displayName') || isText(data.displayName, 60))
          && isOptionalVpa(data.upiVpa)
          && isOptionalId(data.delegateId)
          && isOptionalId(data.claimedGuestId);
      }

      allow get: if isUser(userId);
      allow read: if isActiveMember(tripId);
      allow update: if isUser(userId)
        && isActiveMember(tripId)
        && (isWritable(tripId) || isRetry())
        && isCurrentUpdate(request.resource.data)
        && isValidMemberUpdate(request.resource.data);
    }

    match /trips/{tripId}/guests/{guestId} {
      function hasValidGuestFields(data) {
        return isOptionalVpa(data.upiVpa)
          && isOptionalId(data.delegateId)
          && isOptionalId(data.linkedUserId)
          && isParticipantList(data.declinedUserIds, 0)
          && data.deleted is bool;
      }

      // No uid starts with 'guest-', so a guest cannot take a member's participant id.
      function isValidNewGuest(data) {
        return data.keys().hasOnly([
            'id', 'ownerId', 'displayName', 'upiVpa', 'delegateId', 'linkedUserId', 'deleted',
            'declinedUserIds', 'joinedAt', 'updatedAt', 'syncedAt'
          ])
          && isId(guestId)
          && guestId.matches('guest-.+')
          && data.id == guestId
          && isText(data.displayName, 60)
          && isInstant(data.joinedAt)
          && hasValidGuestFields(data);
      }

      function isValidGuestUpdate(data) {
        return changesOnly([
            'displayName', 'upiVpa', 'delegateId', 'linkedUserId', 'declinedUserIds', 'deleted',
            'updatedAt', 'syncedAt'
          ])
          && (isUnchanged('displayName') || isText(data.displayName, 60))
          && hasValidGuestFields(data);
      }

      allow read: if isActiveMember(tripId);
      allow create: if isUser(request.resource.data.ownerId)
        && isActiveMember(tripId)
        && isWritable(tripId)
        && hasValidTimestamps(request.resource.data)
        && isValidNewGuest(request.resource.data);
      allow update: if isUser(resource.data.ownerId)
        && isActiveMember(tripId)
        && (isWritable(tripId) || isRetry())
        && isCurrentUpdate(request.resource.data)
        && isValidGuestUpdate(request.resource.data);
    }

    // Revisions are immutable: an edit or a delete is a new document, owned by its author.
    match /trips/{tripId}/{collectionName}/{revisionId} {
      function isRevisionCollection() {
        return collectionName in ['days', 'activities', 'expenses', 'settlements', 'receiptCounts'];
      }

      function hasOnlyRecordFields(data, fields) {
        return data.keys().removeAll(fields).hasOnly([
          'id', 'baseRevisionId', 'authorId', 'updatedAt', 'deleted', 'schemaVersion', 'syncedAt'
        ]);
      }

      function isValidDay(data) {
        return hasOnlyRecordFields(data, ['title'])
          && isDate(data.id)
          && isOptionalText(data.title, 80);
      }

      function isValidActivity(data) {
        return hasOnlyRecordFields(data, [
            'title', 'dayId', 'startTime', 'endTime', 'endDayOffset', 'place', 'notes', 'category',
            'createdBy'
          ])
          && isText(data.title, 80)
          && isDate(data.dayId)
          && isOptionalTime(data.startTime)
          && isOptionalTime(data.endTime)
          && isIntBetween(data.endDayOffset, 0, 60)
          && (data.endTime == null
            || (data.startTime != null && (data.endDayOffset > 0 || data.endTime > data.startTime)))
          && isOptionalText(data.place, 200)
          && isOptionalText(data.notes, 500)
          && isCategory(data.category)
          && isId(data.createdBy);
      }

      function isValidOriginalAmount(amount) {
        return amount.keys().hasOnly(['currency', 'amountMinor', 'exchangeRate', 'rateBaseCurrency'])
          && isCurrency(amount.currency)
          && isAmount(amount.amountMinor)
          && (amount.exchangeRate == null || amount.exchangeRate.matches('[0-9]{1,9}([.][0-9]{1,8})?'))
          && isCurrency(amount.rateBaseCurrency);
      }

      function isValidExpense(data) {
        return hasOnlyRecordFields(data, [
            'title', 'expenseType', 'amountMinor', 'currency', 'originalAmount', 'payerId',
            'coPayers', 'date', 'category', 'splitMode', 'shares', 'weights', 'notes', 'activityId',
            'createdBy', 'createdAt'
          ])
          && isText(data.title, 80)
          && data.expenseType in ['purchase', 'refund']
          && data.currency == getTrip(tripId).currency
          && isExpenseAmount(data.amountMinor, data.currency)
          && (data.originalAmount == null || isValidOriginalAmount(data.originalAmount))
          && isId(data.payerId)
          && isParticipantList(data.coPayers, 0)
          && isDate(data.date)
          && isCategory(data.category)
          && data.splitMode in ['even', 'custom', 'shares', 'percent']
          && isParticipantList(data.shares, 1)
          && (data.weights == null || isParticipantList(data.weights, 0))
          && isOptionalText(data.notes, 500)
          && isOptionalId(data.activityId)
          && isId(data.createdBy)
          && isInstant(data.createdAt);
      }

      function isValidSettlement(data) {
        return hasOnlyRecordFields(data, [
            'fromId', 'toId', 'amountMinor', 'currency', 'method', 'status', 'upiTxnRef',
            'createdBy', 'createdAt'
          ])
          && isId(data.fromId)
          && isId(data.toId)
          && data.fromId != data.toId
          && isAmount(data.amountMinor)
          && data.currency == getTrip(tripId).currency
          && data.method in ['upi', 'cash', 'other']
          && data.status in ['pending', 'confirmed', 'cancelled']
          && isOptionalText(data.upiTxnRef, 35)
          && isId(data.createdBy)
          && isInstant(data.createdAt);
      }

      function isValidReceiptCount(data) {
        return hasOnlyRecordFields(data, ['expenseId', 'deviceId', 'count'])
          && isId(data.expenseId)
          && isId(data.deviceId)
          && isIntBetween(data.count, 0, 5);
      }

      function isValidRevision(data) {
        return isId(revisionId)
          && isId(data.id)
          && isOptionalId(data.baseRevisionId)
          && data.deleted is bool
          && data.schemaVersion == 1
          && ((collectionName == 'expenses' && isValidExpense(data))
            || (collectionName == 'activities' && isValidActivity(data))
            || (collectionName == 'settlements' && isValidSettlement(data))
            || (collectionName == 'days' && isValidDay(data))
            || (collectionName == 'receiptCounts' && isValidReceiptCount(data)));
      }

      allow read: if isRevisionCollection() && isActiveMember(tripId);
      allow create: if isRevisionCollection()
        && isUser(request.resource.data.authorId)
        && isActiveMember(tripId)
        && isWritable(tripId)
        && hasValidTimestamps(request.resource.data)
        && isValidRevision(request.resource.data);
      allow update: if isRevisionCollection()
        && isUser(resource.data.authorId)
        && isActiveMember(tripId)
        && hasValidTimestamps(request.resource.data)
        && isRetry();
    }
  }
}
