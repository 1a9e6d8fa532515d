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
