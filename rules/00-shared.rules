// Anything without a rule below is denied, including invite codes, tokens and rate limits.

// ---- Identity

function getUser(userId) {
  return get(/databases/$(database)/documents/users/$(userId)).data;
}

function getCouplePath(coupleId) {
  return /databases/$(database)/documents/couples/$(coupleId);
}

function getRecordPath(coupleId, collection, id) {
  return /databases/$(database)/documents/couples/$(coupleId)/$(collection)/$(id);
}

// A deleted or revoked user's ID token stays valid for up to an hour, so this checks the profile.
function isSignedIn() {
  return request.auth != null
    && request.auth.token.get('auth_time', 0) >= getUser(request.auth.uid).minimumAuthTime;
}

function isReadableCouple(couple) {
  return isSignedIn()
    && request.auth.uid in couple.memberIds
    && (couple.status == 'active' || request.time < couple.purgeAt);
}

function canRead(coupleId) {
  return isReadableCouple(get(getCouplePath(coupleId)).data);
}

function canWrite(coupleId) {
  let couple = get(getCouplePath(coupleId)).data;
  return isSignedIn() && request.auth.uid in couple.memberIds && couple.status == 'active';
}

// A delete that is replayed after a lost acknowledgement finds no document, and succeeds.
function isOwnOrAbsent(authorField) {
  return resource == null || resource.data[authorField] == request.auth.uid;
}

// ---- Fields

function hasFields(fields) {
  return request.resource.data.keys().hasAll(fields) && request.resource.data.keys().hasOnly(fields);
}

function changesOnly(fields) {
  return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
}

// Limits count code points and size() counts UTF-16 units, of which a code point has at most two.
function isText(value, maxLength) {
  return value is string && value.size() > 0 && value.size() <= 2 * maxLength;
}

function isOptionalText(value, maxLength) {
  return value == null || isText(value, maxLength);
}

function isNumberBetween(value, minimum, maximum) {
  return value is number && value >= minimum && value <= maximum;
}

function isIntegerBetween(value, minimum, maximum) {
  return value is int && isNumberBetween(value, minimum, maximum);
}

// Raises an error, which denies the request, unless the value is a real YYYY-MM-DD date.
function parseDate(value) {
  let parts = value.split('-');
  return timestamp.date(int(parts[0]), int(parts[1]), int(parts[2]));
}

function isDate(value) {
  return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}') && parseDate(value) is timestamp;
}

// Allows any date that is today somewhere: the earliest time zone is UTC+14.
function isPastDate(value) {
  return isDate(value) && parseDate(value) <= request.time + duration.value(14, 'h');
}

// ---- Photos. A media ID is {owner}_{collection}_{record}_{unique}, then _thumbnail or nothing.

function isOwnPhotoPath(value, parentPath, collection, id) {
  let parts = value.split('_');
  return parts.size() == 4
    && parts[0] == parentPath + '/media/' + request.auth.uid
    && parts[1] == collection
    && parts[2] == id
    && parts[3].matches('[0-9a-f-]{36}');
}

function isRecordPhoto(value, coupleId, collection, id) {
  return value is string && isOwnPhotoPath(value, 'couples/' + coupleId, collection, id);
}

// Bytes are accepted only while `record` names them, so a deleted record leaves none behind.
function isNewMediaOf(record, parentPath, mediaId) {
  let photoPath = parentPath + '/media/' + mediaId.replace('_thumbnail$', '');
  let recordPhotoPath = record.get('photoPath', record.get('imagePath', record.get('avatarPath', record.get('path', null))));
  return hasFields(['bytes', 'createdAt'])
    && request.resource.data.bytes is bytes
    && request.resource.data.bytes.size() <= 900000
    && request.resource.data.createdAt == request.time
    && mediaId.split('_')[0] == request.auth.uid
    && recordPhotoPath == photoPath;
}

match /couples/{coupleId}/media/{mediaId} {
  allow get: if canRead(coupleId);
  allow create: if canWrite(coupleId) && isNewMediaOf(
    get(getRecordPath(coupleId, mediaId.split('_')[1], mediaId.split('_')[2])).data,
    'couples/' + coupleId,
    mediaId
  );
}
