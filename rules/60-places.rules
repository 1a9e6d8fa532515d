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
