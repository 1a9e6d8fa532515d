// ---- Meals

match /couples/{coupleId}/meals/{id} {
  allow read: if canRead(coupleId);
}
