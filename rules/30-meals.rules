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
