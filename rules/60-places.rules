// ---- Places

match /couples/{coupleId}/places/{id} {
  allow read: if canRead(coupleId);
}

match /couples/{coupleId}/placeVerifications/{id} {
  allow read: if canRead(coupleId);
}
