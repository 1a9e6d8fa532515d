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
