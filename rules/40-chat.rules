// ---- Chat. Only functions write call messages and readAt.

match /couples/{coupleId}/messages/{messageId} {
  function isTextMessage(message) {
    return hasFields(['coupleId', 'senderId', 'kind', 'body', 'imagePath', 'sentAt', 'readAt'])
      && message.kind == 'text'
      && isText(message.body, 2000)
      && message.imagePath == null;
  }

  function isImageMessage(message) {
    return hasFields(['coupleId', 'senderId', 'kind', 'body', 'imagePath', 'imageAspectRatio', 'sentAt', 'readAt'])
      && message.kind == 'image'
      && message.body == null
      && isRecordPhoto(message.imagePath, coupleId, 'messages', messageId)
      && isNumberBetween(message.imageAspectRatio, 0.0001, 10000);
  }

  allow read: if canRead(coupleId);
  allow create: if canWrite(coupleId)
    && request.resource.data.coupleId == coupleId
    && request.resource.data.senderId == request.auth.uid
    && request.resource.data.sentAt == request.time
    && request.resource.data.readAt == null
    && (isTextMessage(request.resource.data) || isImageMessage(request.resource.data));
  allow delete: if canWrite(coupleId)
    && isOwnOrAbsent('senderId')
    && (resource == null || resource.data.kind in ['text', 'image']);
}

match /couples/{coupleId}/presence/{userId} {
  allow read: if canRead(coupleId);
  allow create, update: if canWrite(coupleId)
    && userId == request.auth.uid
    && hasFields(['typedAt'])
    && request.resource.data.typedAt == request.time;
}
