rules_version = '2';

// Paths without a match below are closed to clients: deletedUsers, conditionsJobs,
// ingestWatermarks, providerHosts, rateLimits, serviceReminders, reminderRuns and users/{uid} itself.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token stays valid for up to an hour after its account is deleted.
    function isSignedIn() {
      return request.auth != null
        && !exists(/databases/$(database)/documents/deletedUsers/$(request.auth.uid));
    }

    function isOwner(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    function isNumber(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isInteger(value, min, max) {
      return value is number && value >= min && value <= max && value == int(value);
    }

    // The schemas count code points, whereas size() counts an emoji twice.
    function isText(value, minLength, maxLength) {
      return value is string
        && value.size() >= minLength
        && (value.size() <= maxLength || value.replace('(?s).', '_').size() <= maxLength);
    }

    // A client that did not have the stored version must merge it first. An unchanged document is
    // a repeated write.
    function isBasedOn(next, stored) {
      return next.get('baseWriteId', '') == stored.writeId
        || next.diff(stored).affectedKeys().hasOnly(['syncedAt']);
    }

    function canWriteRecord(uid, data) {
      return isOwner(uid)
        && data.userId == uid
        && data.syncedAt == request.time
        && hasValidMetadata(data)
        && (resource == null || isBasedOn(data, resource.data));
    }

    function isTombstone(data) {
      return data.deleted && hasOnlyFields(data, []);
    }

    // Never listed: the document ids reveal where people fish.
    match /conditionsCache/{id} {
      allow get: if isSignedIn();
    }

    // Each batch of records also counts its writes here. Batches therefore commit in the order of
    // their syncedAt, and a pull can resume exactly where it stopped.
    match /users/{uid}/sync/marker {
      allow get: if isOwner(uid);
      allow create, update: if isOwner(uid)
        && hasOnlyWriteCounts(request.resource.data)
        && request.resource.data.syncedAt == request.time
        && (resource == null || request.time > resource.data.syncedAt);
    }

    match /users/{uid}/photoFiles/{id} {
      function isPhotoFile(data) {
        return data.keys().hasOnly(['userId', 'ownerType', 'ownerId', 'jpeg'])
          && data.userId == uid
          && hasValidPhotoOwner(data)
          && data.jpeg is bytes
          && data.jpeg.size() <= {{maxPhotoSizeBytes}};
      }

      // Only the function reservePhotoUpload, which enforces the quota, writes that document.
      function isReserved() {
        return id in get(/databases/$(database)/documents/users/$(uid)/quotas/photos).data.reservedHandles;
      }

      allow get, delete: if isOwner(uid);
      allow create: if isOwner(uid) && isPhotoFile(request.resource.data) && isReserved();
      allow update: if isOwner(uid) && isPhotoFile(request.resource.data);
    }

    // Everything below is derived from the schemas. Clients write tombstones and never delete.

{{schemaRules}}
  }
}
