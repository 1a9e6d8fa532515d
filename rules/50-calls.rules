// ---- Calls

match /couples/{coupleId}/calls/{id} {
  allow read: if canRead(coupleId);
}
