rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Anything without a rule below is denied, including invite codes, tokens and rate limits.

    // ---- Identity

    function getUser(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    function getCouplePath(coupleId) {
      return /databases/$(database)/documents/couples/$(coupleId);
    }

    function getRecordPath(coupleId, collection, id) {
      return /databases/$(database)/documents/couples/$(coupleId)/$(collection)/$(id);
    }

    // A deleted or revoked user's ID token stays valid for up to an hour, so this checks the profile.
    function isSignedIn() {
      return request.auth != null
        && request.auth.token.get('auth_time', 0) >= getUser(request.auth.uid).minimumAuthTime;
    }

    function isReadableCouple(couple) {
      return isSignedIn()
        && request.auth.uid in couple.memberIds
        && (couple.status == 'active' || request.time < couple.purgeAt);
    }

    function canRead(coupleId) {
      return isReadableCouple(get(getCouplePath(coupleId)).data);
    }

    function canWrite(coupleId) {
      let couple = get(getCouplePath(coupleId)).data;
      return isSignedIn() && request.auth.uid in couple.memberIds && couple.status == 'active';
    }

    // A delete that is replayed after a lost acknowledgement finds no document, and succeeds.
    function isOwnOrAbsent(authorField) {
      return resource == null || resource.data[authorField] == request.auth.uid;
    }

    // ---- Fields

    function hasFields(fields) {
      return request.resource.data.keys().hasAll(fields) && request.resource.data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // Limits count code points and size() counts UTF-16 units, of which a code point has at most two.
    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= 2 * maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isNumberBetween(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isIntegerBetween(value, minimum, maximum) {
      return value is int && isNumberBetween(value, minimum, maximum);
    }

    // Raises an error, which denies the request, unless the value is a real YYYY-MM-DD date.
    function parseDate(value) {
      let parts = value.split('-');
      return timestamp.date(int(parts[0]), int(parts[1]), int(parts[2]));
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}') && parseDate(value) is timestamp;
    }

    // Allows any date that is today somewhere: the earliest time zone is UTC+14.
    function isPastDate(value) {
      return isDate(value) && parseDate(value) <= request.time + duration.value(14, 'h');
    }

    // ---- Photos. A media ID is {owner}_{collection}_{record}_{unique}, then _thumbnail or nothing.

    function isOwnPhotoPath(value, parentPath, collection, id) {
      let parts = value.split('_');
      return parts.size() == 4
        && parts[0] == parentPath + '/media/' + request.auth.uid
        && parts[1] == collection
        && parts[2] == id
        && parts[3].matches('[0-9a-f-]{36}');
    }

    function isRecordPhoto(value, coupleId, collection, id) {
      return value is string && isOwnPhotoPath(value, 'couples/' + coupleId, collection, id);
    }

    // Bytes are accepted only while `record` names them, so a deleted record leaves none behind.
    function isNewMediaOf(record, parentPath, mediaId) {
      let photoPath = parentPath + '/media/' + mediaId.replace('_thumbnail$', '');
      let recordPhotoPath = record.get('photoPath', record.get('imagePath', record.get('avatarPath', record.get('path', null))));
      return hasFields(['bytes', 'createdAt'])
        && request.resource.data.bytes is bytes
        && request.resource.data.bytes.size() <= 900000
        && request.resource.data.createdAt == request.time
        && mediaId.split('_')[0] == request.auth.uid
        && recordPhotoPath == photoPath;
    }

    match /couples/{coupleId}/media/{mediaId} {
      allow get: if canRead(coupleId);
      allow create: if canWrite(coupleId) && isNewMediaOf(
        get(getRecordPath(coupleId, mediaId.split('_')[1], mediaId.split('_')[2])).data,
        'couples/' + coupleId,
        mediaId
      );
    }

    // ---- Accounts

    match /users/{userId} {
      function isValidProfile(user) {
        return isText(user.displayName, 30)
          && (user.avatarPath == null || isOwnPhotoPath(user.avatarPath, 'users/' + userId, 'users', userId))
          && user.timeZone is string && user.timeZone.matches('[A-Za-z0-9_+/:-]{1,64}')
          && user.notifyCheers is bool && user.notifyMessages is bool
          && user.notifyCalls is bool && user.notifyMilestones is bool
          && user.mealAnalysisConsent in [null, true, false]
          && user.get('needsReview', false) in [false, resource.data.get('needsReview', false)];
      }

      // A new account has no document yet, and has to be able to see that.
      allow get: if request.auth.uid == userId && (resource == null || isSignedIn());
      allow update: if request.auth.uid == userId && isSignedIn()
        && changesOnly([
          'displayName', 'avatarPath', 'timeZone', 'mealAnalysisConsent', 'needsReview',
          'notifyCheers', 'notifyMessages', 'notifyCalls', 'notifyMilestones'
        ])
        && isValidProfile(request.resource.data);

      match /media/{mediaId} {
        function isCurrentPartner() {
          let coupleId = getUser(request.auth.uid).coupleId;
          return coupleId != null && coupleId == getUser(userId).coupleId;
        }

        allow get: if isSignedIn() && (request.auth.uid == userId || isCurrentPartner());
        allow create: if request.auth.uid == userId && isSignedIn()
          && isNewMediaOf(getUser(userId), 'users/' + userId, mediaId);
      }
    }

    match /couples/{coupleId} {
      allow get: if isReadableCouple(resource.data);
    }

    // ---- Workouts

    match /couples/{coupleId}/workouts/{workoutId} {
      function isValidWorkout(workout) {
        return workout.type in ['run', 'walk', 'gym', 'cycling', 'swim', 'yoga', 'other']
          && isIntegerBetween(workout.durationMin, 1, 600)
          && (workout.distanceKm == null || isNumberBetween(workout.distanceKm, 0, 300))
          && isOptionalText(workout.note, 500)
          && (workout.photoPath == null || isRecordPhoto(workout.photoPath, coupleId, 'workouts', workoutId))
          && isPastDate(workout.performedOn)
          && workout.updatedAt == request.time;
      }

      allow read: if canRead(coupleId);
      allow create: if canWrite(coupleId)
        && hasFields([
          'coupleId', 'userId', 'type', 'durationMin', 'distanceKm', 'note', 'photoPath',
          'performedOn', 'createdAt', 'updatedAt'
        ])
        && request.resource.data.coupleId == coupleId
        && request.resource.data.userId == request.auth.uid
        && request.resource.data.createdAt == request.time
        && isValidWorkout(request.resource.data);
      allow update: if canWrite(coupleId)
        && resource.data.userId == request.auth.uid
        && changesOnly(['type', 'durationMin', 'distanceKm', 'note', 'photoPath', 'performedOn', 'updatedAt'])
        && isValidWorkout(request.resource.data);
      allow delete: if canWrite(coupleId) && isOwnOrAbsent('userId');
    }

    match /couples/{coupleId}/cheers/{cheerId} {
      function isValidCheer(cheer) {
        return cheer.fromUserId == request.auth.uid
          && get(getRecordPath(coupleId, 'workouts', cheer.workoutId)).data.userId != request.auth.uid
          && cheer.createdAt == request.time
          && ((cheer.emoji in ['👏', '💪', '🔥', '❤️', '🎉'] && cheer.text == null)
            || (cheer.emoji == null && isText(cheer.text, 100)));
      }

      allow read: if canRead(coupleId);
      allow create: if canWrite(coupleId)
        && hasFields(['workoutId', 'fromUserId', 'emoji', 'text', 'createdAt'])
        && isValidCheer(request.resource.data);
      allow delete: if canWrite(coupleId) && isOwnOrAbsent('fromUserId');
    }

    match /couples/{coupleId}/streak/{summaryId} {
      allow read: if canRead(coupleId);
    }

    // ---- Meals

    match /couples/{coupleId}/meals/{mealId} {
      function isDishOrAbsent(dishes, index) {
        return index >= dishes.size() || isText(dishes[index], 60);
      }

      // Rules have no loops, so each of the eight possible elements is checked by index.
      function isDishList(dishes) {
        return dishes is list && dishes.size() >= 1 && dishes.size() <= 8
          && isDishOrAbsent(dishes, 0) && isDishOrAbsent(dishes, 1)
          && isDishOrAbsent(dishes, 2) && isDishOrAbsent(dishes, 3)
          && isDishOrAbsent(dishes, 4) && isDishOrAbsent(dishes, 5)
          && isDishOrAbsent(dishes, 6) && isDishOrAbsent(dishes, 7);
      }

      function isValidCorrection(correction) {
        return correction.keys().hasOnly(['dishes', 'kcal', 'proteinG', 'carbsG', 'fatG'])
          && isDishList(correction.dishes)
          && isIntegerBetween(correction.kcal, 0, 10000)
          && isIntegerBetween(correction.proteinG, 0, 1000)
          && isIntegerBetween(correction.carbsG, 0, 1000)
          && isIntegerBetween(correction.fatG, 0, 1000);
      }

      // eatenAt comes from the phone's clock, which may run ahead of the server's.
      function isValidMeal(meal) {
        return meal.mealType in ['breakfast', 'lunch', 'dinner', 'snack']
          && isOptionalText(meal.note, 500)
          && meal.eatenAt is timestamp && meal.eatenAt <= request.time + duration.value(1, 'd')
          && isPastDate(meal.eatenOn)
          && isIntegerBetween(meal.utcOffsetMin, -720, 840)
          && (meal.correction == null || isValidCorrection(meal.correction))
          && meal.updatedAt == request.time;
      }

      function hasInitialAnalysisFields(meal) {
        return meal.analysisStatus == 'pending'
          && meal.analysis == null
          && meal.attemptCount == 0
          && meal.analysisDeadlineAt == null
          && meal.skipReason == null;
      }

      allow read: if canRead(coupleId);
      allow create: if canWrite(coupleId)
        && hasFields([
          'coupleId', 'userId', 'mealType', 'photoPath', 'note', 'eatenAt', 'eatenOn', 'utcOffsetMin',
          'analysisStatus', 'analysis', 'attemptCount', 'analysisDeadlineAt', 'skipReason',
          'correction', 'createdAt', 'updatedAt'
        ])
        && request.resource.data.coupleId == coupleId
        && request.resource.data.userId == request.auth.uid
        && request.resource.data.createdAt == request.time
        && isRecordPhoto(request.resource.data.photoPath, coupleId, 'meals', mealId)
        && hasInitialAnalysisFields(request.resource.data)
        && isValidMeal(request.resource.data);
      allow update: if canWrite(coupleId)
        && resource.data.userId == request.auth.uid
        && changesOnly(['mealType', 'note', 'eatenAt', 'eatenOn', 'utcOffsetMin', 'correction', 'updatedAt'])
        && isValidMeal(request.resource.data);
      allow delete: if canWrite(coupleId) && isOwnOrAbsent('userId');
    }

    // ---- Chat. Only functions write call messages and readAt.

    match /couples/{coupleId}/messages/{messageId} {
      function isTextMessage(message) {
        return hasFields(['coupleId', 'senderId', 'kind', 'body', 'imagePath', 'sentAt', 'readAt'])
          && message.kind == 'text'
          && isText(message.body, 2000)
          && message.imagePath == null;
      }

      function isImageMessage(message) {
        return hasFields(['coupleId', 'senderId', 'kind', 'body', 'imagePath', 'imageAspectRatio', 'sentAt', 'readAt'])
          && message.kind == 'image'
          && message.body == null
          && isRecordPhoto(message.imagePath, coupleId, 'messages', messageId)
          && isNumberBetween(message.imageAspectRatio, 0.0001, 10000);
      }

      allow read: if canRead(coupleId);
      allow create: if canWrite(coupleId)
        && request.resource.data.coupleId == coupleId
        && request.resource.data.senderId == request.auth.uid
        && request.resource.data.sentAt == request.time
        && request.resource.data.readAt == null
        && (isTextMessage(request.resource.data) || isImageMessage(request.resource.data));
      allow delete: if canWrite(coupleId)
        && isOwnOrAbsent('senderId')
        && (resource == null || resource.data.kind in ['text', 'image']);
    }

    match /couples/{coupleId}/presence/{userId} {
      allow read: if canRead(coupleId);
      allow create, update: if canWrite(coupleId)
        && userId == request.auth.uid
        && hasFields(['typedAt'])
        && request.resource.data.typedAt == request.time;
    }

    // ---- Calls. Functions write the call; each member writes one signal document while it is active.

    match /couples/{coupleId}/calls/{callId} {
      allow read: if canRead(coupleId);

      match /signals/{userId} {
        function isValidNegotiation(negotiation) {
          return negotiation.keys().hasOnly(['revision', 'sdp', 'candidates'])
            && isIntegerBetween(negotiation.revision, 1, 10000)
            && isText(negotiation.sdp, 32000)
            && negotiation.candidates is list
            && negotiation.candidates.size() <= 100;
        }

        function isValidSignal(signal) {
          return signal.isMuted is bool
            && signal.isCameraOn is bool
            && (signal.negotiation == null || isValidNegotiation(signal.negotiation));
        }

        allow read: if canRead(coupleId);
        allow create, update: if canWrite(coupleId)
          && userId == request.auth.uid
          && get(getRecordPath(coupleId, 'calls', callId)).data.state == 'active'
          && hasFields(['negotiation', 'isMuted', 'isCameraOn'])
          && isValidSignal(request.resource.data);
      }
    }

    // ---- Places. The server writes grade, gradedOn and latestVisits, and deletes a place.

    match /couples/{coupleId}/places/{placeId} {
      function isValidPlace(place) {
        return isText(place.name, 100)
          && isOptionalText(place.address, 200)
          && isNumberBetween(place.lat, -90, 90)
          && isNumberBetween(place.lng, -180, 180);
      }

      function isNewPlace(place) {
        return place.coupleId == coupleId
          && place.createdBy == request.auth.uid
          && place.createdAt == request.time
          && isOptionalText(place.providerPlaceId, 100)
          && place.grade == 'none'
          && place.gradedOn == null
          && place.latestVisits == {};
      }

      allow read: if canRead(coupleId);
      allow create: if canWrite(coupleId)
        && hasFields([
          'coupleId', 'providerPlaceId', 'name', 'address', 'lat', 'lng', 'grade', 'gradedOn',
          'latestVisits', 'createdBy', 'createdAt'
        ])
        && isNewPlace(request.resource.data)
        && isValidPlace(request.resource.data);
      allow update: if canWrite(coupleId)
        && changesOnly(['name', 'address', 'lat', 'lng'])
        && isValidPlace(request.resource.data);
    }

    match /couples/{coupleId}/placeVerifications/{verificationId} {
      function isValidVerification(verification) {
        return isIntegerBetween(verification.score, 1, 5)
          && isRecordPhoto(verification.photoPath, coupleId, 'placeVerifications', verificationId)
          && isOptionalText(verification.comment, 500)
          && isPastDate(verification.visitedOn);
      }

      function isExistingPlace(placeId) {
        return placeId.matches('[A-Za-z0-9_-]{1,128}') && exists(getRecordPath(coupleId, 'places', placeId));
      }

      allow read: if canRead(coupleId);
      allow create: if canWrite(coupleId)
        && hasFields(['placeId', 'userId', 'score', 'photoPath', 'comment', 'visitedOn', 'createdAt'])
        && request.resource.data.userId == request.auth.uid
        && request.resource.data.createdAt == request.time
        && isExistingPlace(request.resource.data.placeId)
        && isValidVerification(request.resource.data);
      allow update: if canWrite(coupleId)
        && resource.data.userId == request.auth.uid
        && changesOnly(['score', 'photoPath', 'comment', 'visitedOn'])
        && isValidVerification(request.resource.data);
      allow delete: if canWrite(coupleId) && isOwnOrAbsent('userId');
    }

    // ---- Trips. Functions delete a trip and create its photos.

    match /couples/{coupleId}/trips/{tripId} {
      // An update is judged on the merged document, so two date edits cannot cross.
      function isValidTrip(trip) {
        return isText(trip.title, 60)
          && isOptionalText(trip.description, 500)
          && isDate(trip.startDate)
          && isDate(trip.endDate)
          && trip.startDate <= trip.endDate;
      }

      function isCoverFromAlbum(trip) {
        let photo = get(getRecordPath(coupleId, 'tripPhotos', trip.coverPhotoId)).data;
        return photo.tripId == tripId && photo.path == trip.coverPath;
      }

      allow read: if canRead(coupleId);
      allow create: if canWrite(coupleId)
        && hasFields([
          'coupleId', 'title', 'startDate', 'endDate', 'description', 'coverPhotoId', 'coverPath',
          'photoCount', 'monthDays', 'createdBy', 'createdAt'
        ])
        && request.resource.data.coupleId == coupleId
        && request.resource.data.coverPhotoId == null
        && request.resource.data.coverPath == null
        && request.resource.data.photoCount == 0
        && request.resource.data.monthDays == []
        && request.resource.data.createdBy == request.auth.uid
        && request.resource.data.createdAt == request.time
        && isValidTrip(request.resource.data);
      allow update: if canWrite(coupleId) && (
        (changesOnly(['title', 'startDate', 'endDate', 'description']) && isValidTrip(request.resource.data))
        || (changesOnly(['coverPhotoId', 'coverPath']) && isCoverFromAlbum(request.resource.data))
      );
    }

    match /couples/{coupleId}/tripPhotos/{photoId} {
      allow read: if canRead(coupleId);
      allow update: if canWrite(coupleId)
        && resource.data.uploaderId == request.auth.uid
        && changesOnly(['caption'])
        && isOptionalText(request.resource.data.caption, 200);
      allow delete: if canWrite(coupleId) && isOwnOrAbsent('uploaderId');
    }
  }
}
