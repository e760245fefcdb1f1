rules_version = '2';

// Whatever no rule below allows is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    // ---- Who is asking ----

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    function pathTo(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    // A token outlives a role, a ban and the account itself, so the record is asked too.
    function account() {
      return get(pathTo('users', request.auth.uid)).data;
    }

    function hasAccount() {
      return isSignedIn() && exists(pathTo('users', request.auth.uid));
    }

    function isUnrestricted(user) {
      return !user.banned && (user.pausedUntil == null || user.pausedUntil <= request.time);
    }

    function mayWrite() {
      return hasAccount() && account().termsAcceptedAt != null && isUnrestricted(account());
    }

    function hasRole(role) {
      return hasAccount()
        && role in request.auth.token.get('roles', [])
        && role in account().roles;
    }

    function hasOwnByline(data) {
      return isUser(data.authorId)
        && data.authorName == account().displayName
        && data.authorAvatarUrl == account().avatarUrl
        && data.authorIsExpert == ('expert' in account().roles);
    }

    // ---- What is written ----

    function incoming() {
      return request.resource.data;
    }

    function hasExactly(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, min, max) {
      return value is string && value == value.trim()
        && value.size() >= min && value.size() <= max;
    }

    function isNumber(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isWhole(value, min, max) {
      return value is int && isNumber(value, min, max);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function cropIds() {
      return [
        'rice', 'coffee', 'durian', 'pepper', 'mango', 'citrus', 'coconut', 'dragonFruit',
        'jackfruit', 'banana', 'maize', 'cassava', 'cashew', 'rubber', 'tea', 'chili',
        'tomato', 'bean', 'vegetables', 'other'
      ];
    }

    function isCrop(value) {
      return value in cropIds();
    }

    function isProvince(value) {
      return value in [
        '01', '04', '08', '11', '12', '14', '15', '19', '20', '22', '24', '25',
        '31', '33', '37', '38', '40', '42', '44', '46', '48', '51', '52', '56',
        '66', '68', '75', '79', '80', '82', '86', '91', '92', '96'
      ];
    }

    function isRegion(value) {
      return value in ['north', 'central', 'highlands', 'southEast', 'mekong'];
    }

    // The photo host is a setting, so whoever shows or removes a photo checks its address.
    function isPhoto(value) {
      return value is string && value.size() > 0 && value.size() <= 500;
    }

    // Rules have no loops, so a list holds six at most.
    function isPhotoList(urls, max) {
      let count = urls.size();
      return urls is list && count <= max && count <= 6
        && (count < 1 || isPhoto(urls[0])) && (count < 2 || isPhoto(urls[1]))
        && (count < 3 || isPhoto(urls[2])) && (count < 4 || isPhoto(urls[3]))
        && (count < 5 || isPhoto(urls[4])) && (count < 6 || isPhoto(urls[5]));
    }

    // ---- Accounts ----

    match /users/{uid} {
      function isProfile(user) {
        return isText(user.displayName, 2, 50)
          && (user.avatarUrl == null || isPhoto(user.avatarUrl))
          && isProvince(user.province)
          && (user.formerProvince == null || user.formerProvince.matches('[a-z-]{3,20}'))
          && isRegion(user.regionCode)
          && user.crops is list && user.crops.size() >= 1 && user.crops.size() <= 10
          && user.crops.hasOnly(cropIds()) && user.crops.toSet().size() == user.crops.size();
      }

      // The first save accepts the terms, and a retry of it accepts them again.
      function keepsTermsAccepted(user) {
        return user.termsAcceptedAt != null
          && user.termsAcceptedAt in [request.time, resource.data.termsAcceptedAt];
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid) && isUnrestricted(resource.data)
        && changesOnly([
          'displayName', 'avatarUrl', 'province', 'formerProvince', 'regionCode', 'crops',
          'termsAcceptedAt'
        ])
        && isProfile(incoming()) && keepsTermsAccepted(incoming());
    }

    match /referrals/{id} {
      allow read: if isUser(resource.data.referrerId);
    }

    match /notices/{id} {
      allow read: if isUser(resource.data.userId);
    }

    // ---- Diagnoses, questions and follow-ups ----

    match /diagnoses/{id} {
      allow read: if isUser(resource.data.userId)
        && (resource.data.discardAt == null || resource.data.discardAt > request.time);
      allow delete: if mayWrite() && isUser(resource.data.userId);
    }

    function mayReadQuestion(question) {
      return (hasAccount() && isUser(question.askerId))
        || (hasRole('expert') && !account().banned && question.crop in account().crops);
    }

    match /questions/{id} {
      function hasOwnAsker(question) {
        return isUser(question.askerId)
          && question.askerName == account().displayName
          && question.askerAvatarUrl == account().avatarUrl
          && question.place == {
            'province': account().province, 'formerProvince': account().formerProvince
          };
      }

      function isNew(question) {
        return question.state == 'open' && question.isFinal == false
          && question.createdAt == request.time && question.openFrom == request.time
          && [
            question.expertId, question.expertName, question.expertAvatarUrl, question.claimedAt,
            question.answer, question.answeredAt, question.revisedAt,
            question.closedAt, question.closedBy
          ].hasOnly([null]);
      }

      // The server wrote this hand-off, so neither the result nor its photo can be forged.
      function isHandedOff(question) {
        let diagnosis = get(pathTo('diagnoses', question.diagnosisId)).data;
        return isUser(diagnosis.userId) && diagnosis.handOff == {
          'questionId': id, 'photoUrl': question.photoUrls[0], 'summary': question.diagnosis
        };
      }

      allow read: if mayReadQuestion(resource.data);
      allow create: if mayWrite() && isId(id)
        && hasExactly(incoming(), [
          'askerId', 'askerName', 'askerAvatarUrl', 'place', 'crop', 'text', 'photoUrls',
          'diagnosisId', 'diagnosis', 'createdAt', 'state', 'expertId', 'expertName',
          'expertAvatarUrl', 'claimedAt', 'openFrom', 'answer', 'answeredAt', 'revisedAt',
          'isFinal', 'closedAt', 'closedBy'
        ])
        && hasOwnAsker(incoming()) && isNew(incoming())
        && isCrop(incoming().crop) && isText(incoming().text, 10, 2000)
        && isPhotoList(incoming().photoUrls, 4)
        && (incoming().diagnosisId == null
          ? incoming().diagnosis == null
          : isId(incoming().diagnosisId) && isHandedOff(incoming()));
    }

    match /followUps/{id} {
      function questionOf(followUp) {
        return get(pathTo('questions', followUp.questionId)).data;
      }

      // The 14 days and the 48 hours hold here too, whether or not a job has run.
      function takesPart(question) {
        let since = question.answeredAt == null ? question.createdAt : question.answeredAt;
        return question.state != 'closed' && request.time < since + duration.value(14, 'd')
          && mayReadQuestion(question)
          && (isUser(question.askerId) || (isUser(question.expertId)
            && (question.state == 'answered'
              || request.time < question.claimedAt + duration.value(48, 'h'))));
      }

      allow read: if mayReadQuestion(questionOf(resource.data));
      allow create: if mayWrite()
        && hasExactly(incoming(), [
          'authorId', 'authorName', 'authorAvatarUrl', 'authorIsExpert',
          'questionId', 'text', 'photoUrls', 'createdAt'
        ])
        && hasOwnByline(incoming()) && incoming().createdAt == request.time
        && isPhotoList(incoming().photoUrls, 4)
        && isText(incoming().text, incoming().photoUrls.size() > 0 ? 0 : 1, 2000)
        && isId(incoming().questionId) && takesPart(questionOf(incoming()));
    }
  }
}
