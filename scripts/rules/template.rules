rules_version = '2';

// Paths without a match below are closed to clients: deletedUsers, conditionsJobs, conditionsQueues,
// forecastCycles, providerHosts, rateLimits, serviceReminders, reminderRuns and users/{uid} itself.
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

    // Versions are ordered by (updatedAt, writeId). An equal version is a repeated write.
    function isNotStale(next, stored) {
      return next.updatedAt > stored.updatedAt
        || (next.updatedAt == stored.updatedAt && next.writeId >= stored.writeId);
    }

    function canWriteRecord(uid, data) {
      return isOwner(uid)
        && data.userId == uid
        && data.syncedAt == request.time
        && hasValidMetadata(data)
        && (resource == null || isNotStale(data, resource.data));
    }

    function isTombstone(data) {
      return data.deleted && hasOnlyFields(data, []);
    }

    // Never listed: the document ids reveal where people fish.
    match /conditionsCache/{id} {
      allow get: if isSignedIn();
    }

    // A client writes this document and reads it back to learn the server's time.
    match /users/{uid}/sync/clock {
      allow get: if isOwner(uid);
      allow create, update: if isOwner(uid)
        && request.resource.data.keys().hasOnly(['syncedAt'])
        && request.resource.data.syncedAt == request.time;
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
