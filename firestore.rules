rules_version = '2';

// Everything that no rule allows is denied. Functions use the Admin SDK, which bypasses the rules.
service cloud.firestore {
  match /databases/{database}/documents {

    // Access

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function getOwnProfile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isMemberOf(householdId) {
      return request.auth != null && householdId is string
        && getOwnProfile().householdId == householdId;
    }

    function isOwnerOf(householdId) {
      return isMemberOf(householdId)
        && get(/databases/$(database)/documents/households/$(householdId)/members/$(request.auth.uid))
          .data.role == 'owner';
    }

    function isOwnWrite(uid, id) {
      return isUser(uid) && request.resource.data.ownerId == uid && request.resource.data.id == id
        && request.resource.data.revision is int;
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // Values. Reading a missing field fails, so a rule that reads a field also requires it.

    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(['id', 'ownerId', 'revision']));
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function isInteger(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isCount(value) {
      return value is int && value >= 0;
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function isAmount(value) {
      return isInteger(value, 1, 10000000000);
    }

    function isCurrency(value) {
      return value.matches('[A-Z]{3}');
    }

    function isMonth(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])');
    }

    // Tomorrow in the earliest time zone, UTC+14, begins at most 38 hours from now in UTC.
    function isEntryDate(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10]))
          <= request.time + duration.value(38, 'h');
    }

    function getStandardForms() {
      return ['hatchling', 'a1', 'a2', 'a3', 'a4', 'b1', 'b2', 'b3', 'b4', 'c1', 'c2', 'c3', 'c4'];
    }

    // Documents

    function isTombstone(data) {
      return data.get('isDeleted', false) == true && data.months is list
        && hasOnlyFields(data, ['isDeleted', 'months']);
    }

    function hasValidPayment(data) {
      return isAmount(data.amountMinor)
        && isCurrency(data.currency)
        && isCurrency(data.rateCurrency)
        && data.rateToDefault.matches('[0-9]{1,12}([.][0-9]{1,20})?')
        && data.rateToDefault.matches('.*[1-9].*')
        && isId(data.categoryId)
        && isText(data.note, 0, 200)
        && isCount(data.createdAt);
    }

    // A row that a former member left in the household's history can keep its householdId.
    function hasValidSharing(data) {
      return data.isPrivate is bool
        && (data.householdId == null
          || (!data.isPrivate
            && ((resource != null && resource.data.get('householdId', null) == data.householdId)
              || isMemberOf(data.householdId))));
    }

    // The app validates the contents of lists: per-item rules exceed the limit on expressions.
    function isEntry(data) {
      return hasOnlyFields(data, [
          'amountMinor', 'currency', 'rateToDefault', 'rateCurrency', 'isRefund', 'categoryId',
          'date', 'note', 'paymentMethod', 'items', 'receiptKey', 'isPrivate', 'householdId',
          'categoryLabels', 'mode', 'recurringId', 'importBatchId', 'createdAt', 'months'
        ])
        && hasValidPayment(data)
        && data.isRefund is bool
        && isEntryDate(data.date)
        && data.paymentMethod in [null, 'cash', 'card', 'transfer', 'other']
        && isList(data.items, 100)
        && (data.receiptKey == null || isText(data.receiptKey, 1, 200))
        && isList(data.categoryLabels, 101)
        && data.mode in ['simple', 'calculator', 'chat', 'detailed', 'voice', 'receipt', 'import', 'recurring']
        && (data.recurringId == null || isId(data.recurringId))
        && (data.importBatchId == null || isId(data.importBatchId))
        && data.months[data.months.size() - 1] == data.date[0:7]
        && hasValidSharing(data);
    }

    function isReply(data) {
      return hasOnlyFields(data, ['text', 'tone', 'createdAt', 'months'])
        && isText(data.text, 1, 300)
        && data.tone in ['praise', 'concern', 'neutral']
        && isCount(data.createdAt)
        && data.months.size() == 1 && isMonth(data.months[0]);
    }

    function isCategory(data) {
      return hasOnlyFields(data, ['name', 'icon', 'color', 'isEssential', 'sortOrder', 'isArchived'])
        && isText(data.name, 1, 40)
        && isText(data.icon, 1, 40)
        && data.color.matches('#[0-9A-Fa-f]{6}')
        && data.isEssential is bool
        && isCount(data.sortOrder)
        && data.isArchived is bool;
    }

    function isBudget(data) {
      return hasOnlyFields(data, [
          'month', 'householdId', 'currency', 'overallLimitMinor', 'categoryLimits',
          'categoryLabels', 'source'
        ])
        && isMonth(data.month)
        && isCurrency(data.currency)
        && (data.overallLimitMinor == null || isAmount(data.overallLimitMinor))
        && data.categoryLimits is map
        && data.categoryLabels is list
        && data.source in ['manual', 'ai', 'model']
        && (data.householdId == null
          ? data.id == data.month
          : data.id == data.householdId + '_' + data.month && isOwnerOf(data.householdId));
    }

    function isRecurringRule(data) {
      return hasOnlyFields(data, [
          'amountMinor', 'currency', 'rateToDefault', 'rateCurrency', 'categoryId', 'note',
          'isPrivate', 'householdId', 'createdAt', 'dayOfMonth', 'startMonth', 'endMonth',
          'lastGeneratedMonth'
        ])
        && hasValidPayment(data)
        && isInteger(data.dayOfMonth, 1, 31)
        && isMonth(data.startMonth)
        && (data.endMonth == null || (isMonth(data.endMonth) && data.endMonth >= data.startMonth))
        && (data.lastGeneratedMonth == null || isMonth(data.lastGeneratedMonth))
        && hasValidSharing(data);
    }

    function isImportBatch(data) {
      return hasOnlyFields(data, ['source', 'fileName', 'rowCount', 'firstDate', 'lastDate', 'createdAt'])
        && data.source in ['csv', 'photo']
        && isText(data.fileName, 0, 255)
        && isInteger(data.rowCount, 1, 2000)
        && isEntryDate(data.firstDate)
        && isEntryDate(data.lastDate)
        && isCount(data.createdAt);
    }

    // Premium, household membership and fusion forms are written by functions alone.
    function isProfileUpdate(data) {
      return getChangedFields().hasOnly([
          'defaultCurrency', 'ageBand', 'householdType', 'reminderTime', 'isAiEnabled',
          'isLockEnabled', 'isSharedByDefault', 'activePetId', 'loggedDays', 'food', 'collectedForms',
          'latestReply', 'lastUsedRates', 'conversionRates', 'revision'
        ])
        && isCurrency(data.defaultCurrency)
        && data.ageBand in [null, 'under25', '25to34', '35to44', '45to54', '55to64', '65plus']
        && data.householdType in [null, 'single', 'couple', 'coupleWithChildren', 'singleParent', 'other']
        && (data.reminderTime == null || data.reminderTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]'))
        && data.isAiEnabled is bool
        && data.isLockEnabled is bool
        && data.isSharedByDefault is bool
        && isId(data.activePetId)
        && data.loggedDays is list
        && isCount(data.food)
        && data.collectedForms.diff(resource.data.collectedForms).affectedKeys().hasOnly(getStandardForms())
        && (data.latestReply == null || isReply(data.latestReply))
        && data.lastUsedRates is map
        && data.conversionRates is map
        && data.revision is int;
    }

    // Colours, the share code and fusion forms are written by functions alone.
    function isPetUpdate(data) {
      return getChangedFields().hasOnly([
          'name', 'personality', 'formId', 'stage', 'revealedStage', 'xp', 'revision'
        ])
        && isText(data.name, 1, 20)
        && data.personality in ['kind', 'strict', 'intuitive', 'logical', 'cheerful']
        && isInteger(data.stage, 0, 4)
        && isInteger(data.revealedStage, 0, 4)
        && isCount(data.xp)
        && (data.formId == resource.data.formId
          || getStandardForms().hasAll([data.formId, resource.data.formId]));
    }

    // No rule compares revision or XP with its previous value: under contention that would deny
    // a valid transaction instead of retrying it.
    match /users/{uid} {
      allow get: if isUser(uid);
      allow update: if isUser(uid) && isProfileUpdate(request.resource.data);

      match /pets/{id} {
        allow read: if isUser(uid);
        allow update: if isOwnWrite(uid, id) && isPetUpdate(request.resource.data);
      }

      match /categories/{id} {
        allow read: if isUser(uid);
        allow create, update: if isOwnWrite(uid, id) && isCategory(request.resource.data);
      }

      match /entries/{id} {
        allow read: if isUser(uid);
        allow create, update: if isOwnWrite(uid, id)
          && (isTombstone(request.resource.data) || isEntry(request.resource.data));
      }

      match /replies/{id} {
        allow read: if isUser(uid);
        allow create, update: if isOwnWrite(uid, id)
          && (isTombstone(request.resource.data) || isReply(request.resource.data));
      }

      match /budgets/{id} {
        allow read: if isUser(uid);
        allow create, update: if isOwnWrite(uid, id) && isBudget(request.resource.data);
      }

      match /recurringRules/{id} {
        allow read: if isUser(uid);
        allow create, update: if isOwnWrite(uid, id)
          && (isTombstone(request.resource.data) || isRecurringRule(request.resource.data));
      }

      match /importBatches/{id} {
        allow read: if isUser(uid);
        allow create, update: if isOwnWrite(uid, id)
          && (isTombstone(request.resource.data) || isImportBatch(request.resource.data));
      }

      match /appliedMutations/{id} {
        allow get: if isUser(uid);
        allow create: if isUser(uid)
          && request.resource.data == {'ownerId': uid, 'appliedAt': request.time};
      }
    }

    match /{path=**}/entries/{id} {
      allow read: if resource.data.isPrivate == false && isMemberOf(resource.data.householdId);
    }

    match /{path=**}/budgets/{id} {
      allow read: if isMemberOf(resource.data.householdId);
    }

    match /households/{householdId} {
      allow get: if isMemberOf(householdId);

      match /members/{uid} {
        allow read: if isMemberOf(householdId);
        allow update: if isUser(uid)
          && getChangedFields().hasOnly(['sharedRevision', 'pet'])
          && request.resource.data.sharedRevision is int
          && (!('pet' in getChangedFields()) || isMemberPet(request.resource.data.pet));
      }
    }

    function isMemberPet(pet) {
      return pet.keys().hasOnly(['name', 'formId', 'palette'])
        && isText(pet.name, 1, 20)
        && pet.formId in getOwnProfile().collectedForms;
    }
  }
}
