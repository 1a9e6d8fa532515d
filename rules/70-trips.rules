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
