// ---- Chat

match /couples/{coupleId}/messages/{id} {
  allow read: if canRead(coupleId);
}
