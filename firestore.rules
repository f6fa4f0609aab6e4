rules_version = '2';

// The field checks mirror src/domain/records and src/domain/limits.ts. Reading a
// missing field is an error, so every field that is checked is also required.
// A path without a match, such as photos or purchases, is denied to every client.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{ownerId} {
      allow get: if isOwner(ownerId);
      allow create, update: if isNewer() && isRecordWrite(ownerId, 'profile') && isProfile(request.resource.data);

      // A record is deleted by setting `deleted`, so that other phones pull the deletion.
      match /{collection}/{id} {
        allow read: if isOwner(ownerId)
          && collection in ['bills', 'expenses', 'people', 'repayments', 'budgets', 'categories'];
        // A conditional rather than `&&`: the emulator evaluates large batches faster with it.
        allow create, update: if isNewer()
          ? isRecordWrite(ownerId, id) && isRecordOf(collection, request.resource.data)
          : false;
      }
    }

    match /feedback/{id} {
      allow create: if canWrite(request.resource.data.userId) && isFeedback(id, request.resource.data);
    }

    match /entitlements/{ownerId} {
      allow get: if isOwner(ownerId);
    }

    match /scanUsage/{ownerId} {
      allow get: if isOwner(ownerId);
    }

    match /deletionMarkers/{ownerId} {
      allow get: if isOwner(ownerId);
    }

    // Access

    function isOwner(ownerId) {
      return request.auth != null && request.auth.uid == ownerId;
    }

    // An ID token outlives its account. One from before the deletion must not write the data back.
    function canWrite(ownerId) {
      let marker = /databases/$(database)/documents/deletionMarkers/$(ownerId);
      return isOwner(ownerId)
        && (!exists(marker) || request.auth.token.auth_time * 1000 > get(marker).data.deletedAt);
    }

    function isRecordWrite(ownerId, id) {
      let data = request.resource.data;
      return canWrite(ownerId)
        && data.ownerId == ownerId
        && data.id == id
        && isId(id)
        && data.deleted is bool
        && data.syncedAt == request.time
        && isNonNegativeInteger(data.updatedAt);
    }

    function isNewer() {
      return resource == null || request.resource.data.updatedAt > resource.data.updatedAt;
    }

    // Documents

    function isRecordOf(collection, data) {
      return (collection == 'bills' && isBill(data))
        || (collection == 'expenses' && isExpense(data))
        || (collection == 'people' && isPerson(data))
        || (collection == 'repayments' && isRepayment(data))
        || (collection == 'budgets' && isBudget(data))
        || (collection == 'categories' && isCategory(data));
    }

    function hasOnlyRecordKeys(data, keys) {
      return data.keys().hasOnly(keys.concat(['id', 'ownerId', 'updatedAt', 'deleted', 'syncedAt']));
    }

    function isProfile(data) {
      return hasOnlyRecordKeys(data, [
          'authId', 'createdAt', 'displayName', 'defaultCurrency', 'language', 'budgetAlerts', 'monthlySummary'
        ])
        && data.authId == data.ownerId
        && isNonNegativeInteger(data.createdAt)
        && isText(data.displayName, 0, 40)
        && isCurrency(data.defaultCurrency)
        && data.language in ['th', 'en']
        && data.budgetAlerts is bool
        && data.monthlySummary is bool;
    }

    // Rules cannot loop: they bound each list, and the app validates its elements on pull.
    function isBill(data) {
      return hasOnlyRecordKeys(data, [
          'status', 'createdAt', 'merchant', 'date', 'currency', 'items', 'subtotal', 'discount',
          'discountRate', 'serviceCharge', 'serviceChargeRate', 'tax', 'includedTax', 'taxRate',
          'roundingAdjustment', 'total', 'printedTotal', 'personIds', 'payerPersonId', 'splitMode',
          'shares', 'categoryId', 'source', 'photoKey', 'photoRotation'
        ])
        && data.status == 'saved'
        && isNonNegativeInteger(data.createdAt)
        && isText(data.merchant, 0, 80)
        && isDate(data.date)
        && isCurrency(data.currency)
        && isList(data.items, 200)
        && isAmount(data.subtotal)
        && isAmount(data.discount)
        && isRate(data.discountRate)
        && isAmount(data.serviceCharge)
        && isRate(data.serviceChargeRate)
        && isAmount(data.tax)
        && isAmount(data.includedTax)
        && isRate(data.taxRate)
        && isAmount(math.abs(data.roundingAdjustment))
        && isAmount(data.total)
        && (data.printedTotal == null || isAmount(data.printedTotal))
        && isList(data.personIds, 50)
        && isId(data.payerPersonId)
        && data.splitMode in ['item', 'equal']
        && isList(data.shares, 50)
        && isId(data.categoryId)
        && data.source in ['scan', 'manual']
        && (data.photoKey == null || isId(data.photoKey))
        && data.photoRotation in [0, 90, 180, 270];
    }

    function isExpense(data) {
      return hasOnlyRecordKeys(data, ['createdAt', 'billId', 'amount', 'currency', 'categoryId', 'date', 'note'])
        && isNonNegativeInteger(data.createdAt)
        && (data.billId == null || isId(data.billId))
        && isAmount(data.amount)
        && isCurrency(data.currency)
        && isId(data.categoryId)
        && isDate(data.date)
        && isText(data.note, 0, 200);
    }

    function isPerson(data) {
      return hasOnlyRecordKeys(data, ['name', 'colorIndex', 'archived'])
        && isText(data.name, 1, 40)
        && isNonNegativeInteger(data.colorIndex)
        && data.archived is bool;
    }

    function isRepayment(data) {
      return hasOnlyRecordKeys(data, ['createdAt', 'personId', 'currency', 'amount', 'direction', 'date', 'note'])
        && isNonNegativeInteger(data.createdAt)
        && isId(data.personId)
        && isCurrency(data.currency)
        && isAmount(data.amount)
        && data.amount > 0
        && data.direction in ['toMe', 'fromMe']
        && isDate(data.date)
        && isText(data.note, 0, 200);
    }

    function isBudget(data) {
      return hasOnlyRecordKeys(data, ['categoryId', 'currency', 'month', 'limit'])
        && (data.categoryId == null || isId(data.categoryId))
        && isCurrency(data.currency)
        && data.month.matches('[0-9]{4}-(0[1-9]|1[0-2])')
        && isAmount(data.limit)
        && data.limit > 0;
    }

    function isCategory(data) {
      return hasOnlyRecordKeys(data, ['nameTh', 'nameEn', 'icon', 'colorIndex', 'builtIn'])
        && isText(data.nameTh, 1, 40)
        && isText(data.nameEn, 1, 40)
        && isId(data.icon)
        && isNonNegativeInteger(data.colorIndex)
        && data.builtIn == false;
    }

    function isFeedback(id, data) {
      return data.keys().hasOnly(['id', 'userId', 'text', 'photoKey', 'createdAt'])
        && data.id == id
        && isId(id)
        && isText(data.text, 1, 2000)
        && (data.photoKey == null || isId(data.photoKey))
        && data.createdAt == request.time;
    }

    // Values. `matches` tests the whole string, and is an error for any other type.

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]*') && value.size() <= 128;
    }

    function isCurrency(value) {
      return value.matches('[A-Z]{3}');
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    // The maximum is JavaScript's Number.MAX_SAFE_INTEGER.
    function isNonNegativeInteger(value) {
      return value is int && value >= 0 && value <= 9007199254740991;
    }

    function isAmount(value) {
      return value is int && value >= 0 && value <= 1000000000000;
    }

    function isRate(value) {
      return value == null || (value is int && value >= 0 && value <= 10000);
    }
  }
}
