// ---- Trips

match /couples/{coupleId}/trips/{id} {
  allow read: if canRead(coupleId);
}

match /couples/{coupleId}/tripPhotos/{id} {
  allow read: if canRead(coupleId);
}
