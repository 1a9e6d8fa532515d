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
