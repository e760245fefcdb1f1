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

    // The same ids that the functions accept, or no editor could act on the document.
    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,128}') && !value.matches('__.*');
    }

    // A deleted post's id would bring its replies, likes, settled reports and chats along.
    function isUnusedId(collection, id) {
      return isId(id) && !exists(pathTo('usedIds', collection + '_' + id));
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

    // ---- Moderation ----

    function hasBlocked(userId, blockedId) {
      return exists(pathTo('blocks', userId + '_' + blockedId));
    }

    match /blocks/{id} {
      function isNewBlock(block) {
        return hasExactly(block, [
            'userId', 'blockedId', 'blockedName', 'blockedAvatarUrl', 'createdAt'
          ])
          && isUser(block.userId) && isId(block.blockedId) && !isUser(block.blockedId)
          && id == block.userId + '_' + block.blockedId
          && exists(pathTo('users', block.blockedId))
          && isText(block.blockedName, 2, 50)
          && (block.blockedAvatarUrl == null || isPhoto(block.blockedAvatarUrl))
          && block.createdAt == request.time;
      }

      allow read: if isUser(resource.data.userId);
      allow create: if mayWrite() && isNewBlock(incoming())
        && account().get('blockedIds', []).size() < 500;
      allow delete: if mayWrite() && isUser(resource.data.userId);
    }

    match /reports/{id} {
      function isAnothersPost(type, postId) {
        let collections = { 'topic': 'topics', 'reply': 'replies', 'listing': 'listings' };
        let post = get(pathTo(collections[type], postId)).data;
        return !isUser(type == 'listing' ? post.sellerId : post.authorId);
      }

      function isNewReport(report) {
        return hasExactly(report, [
            'targetType', 'targetId', 'reporterId', 'reason', 'resolved', 'createdAt'
          ])
          && isUser(report.reporterId) && isId(report.targetId)
          && id == [report.reporterId, report.targetType, report.targetId].join('_')
          && report.reason in ['scam', 'harmful', 'abuse', 'spam', 'other']
          && report.resolved == false && report.createdAt == request.time
          && isAnothersPost(report.targetType, report.targetId);
      }

      // No update or delete, or the same people could hide a restored post again.
      allow get: if isUser(resource.data.reporterId);
      allow create: if mayWrite() && isNewReport(incoming());
    }

    match /reportedPosts/{id} {
      allow read: if hasRole('editor');
    }

    match /auditLog/{id} {
      allow read: if hasRole('editor');
    }

    // ---- Forum ----

    function mayReadPost() {
      return hasAccount() && (resource.data.status == 'visible'
        || isUser(resource.data.authorId) || hasRole('editor'));
    }

    function mayDeletePost() {
      return mayWrite() && isUser(resource.data.authorId);
    }

    function isNewPost(post, ownKeys) {
      return hasExactly(post, ownKeys.concat([
          'authorId', 'authorName', 'authorAvatarUrl', 'authorIsExpert', 'body', 'photoUrls',
          'likeCount', 'status', 'hiddenReason', 'createdAt'
        ]))
        && hasOwnByline(post) && isPhotoList(post.photoUrls, 4)
        && post.likeCount == 0 && post.status == 'visible' && post.hiddenReason == null
        && post.createdAt == request.time;
    }

    function isOpenTopic(id) {
      return isId(id) && get(pathTo('topics', id)).data.status == 'visible';
    }

    match /topics/{id} {
      function isNewTopic(topic) {
        return isNewPost(topic, ['crop', 'title', 'replyCount', 'lastActivityAt'])
          && isCrop(topic.crop) && isText(topic.title, 5, 150) && isText(topic.body, 10, 5000)
          && topic.replyCount == 0 && topic.lastActivityAt == request.time;
      }

      allow read: if mayReadPost();
      allow create: if mayWrite() && isUnusedId('topics', id) && isNewTopic(incoming());
      allow delete: if mayDeletePost();
    }

    match /replies/{id} {
      function isNewReply(reply) {
        return isNewPost(reply, ['topicId']) && isOpenTopic(reply.topicId)
          && isText(reply.body, reply.photoUrls.size() > 0 ? 0 : 1, 2000);
      }

      allow read: if mayReadPost();
      allow create: if mayWrite() && isUnusedId('replies', id) && isNewReply(incoming());
      allow delete: if mayDeletePost();
    }

    match /likes/{id} {
      function isOpenReply(reply, topicId) {
        return reply.status == 'visible' && reply.topicId == topicId;
      }

      function isNewLike(like) {
        return hasExactly(like, ['userId', 'collection', 'postId', 'topicId', 'createdAt'])
          && isUser(like.userId) && like.createdAt == request.time && isId(like.postId)
          && id == [like.userId, like.collection, like.postId].join('_')
          && isOpenTopic(like.topicId)
          && (like.collection == 'topics'
            ? like.postId == like.topicId
            : like.collection == 'replies'
              && isOpenReply(get(pathTo('replies', like.postId)).data, like.topicId));
      }

      allow read: if hasAccount() && isUser(resource.data.userId);
      allow create: if mayWrite() && isNewLike(incoming());
      allow delete: if mayWrite() && isUser(resource.data.userId);
    }

    // ---- Prices ----

    match /priceBoards/{id} {
      allow read: if true;
    }

    match /priceHistories/{id} {
      allow get: if true;
    }

    // ---- News and techniques ----

    function isOwnArticle(data) {
      return isUser(data.authorId) && hasRole('editor');
    }

    // A headline and its body share an id, so neither may join another editor's.
    function isFreeOrOwn(collection, id) {
      return !exists(pathTo(collection, id)) || isUser(get(pathTo(collection, id)).data.authorId);
    }

    match /articles/{id} {
      function isFiled(data) {
        return (data.kind == 'news' && data.crop == null && data.cropOrder == null)
          || (data.kind == 'technique' && isWhole(data.cropOrder, 0, cropIds().size() - 1)
            && cropIds()[data.cropOrder] == data.crop);
      }

      // The first publishing sets the date, and nothing moves it.
      function isDated(data, before) {
        return before == null && data.status == 'published'
          ? data.publishedAt == request.time
          : data.publishedAt == before;
      }

      function isHeadline(data, publishedBefore) {
        return hasExactly(data, [
            'kind', 'crop', 'cropOrder', 'title', 'coverUrl', 'status', 'publishedAt',
            'updatedAt', 'authorId'
          ])
          && isOwnArticle(data) && isFiled(data) && isText(data.title, 5, 150)
          && (data.coverUrl == null || isPhoto(data.coverUrl))
          && data.status in ['draft', 'published']
          && isDated(data, publishedBefore) && data.updatedAt == request.time;
      }

      allow read: if resource.data.status == 'published' || isOwnArticle(resource.data);
      allow create: if mayWrite() && isHeadline(incoming(), null)
        && isFreeOrOwn('articleBodies', id);
      allow update: if mayWrite() && isOwnArticle(resource.data)
        && isHeadline(incoming(), resource.data.publishedAt);
      allow delete: if mayWrite() && isOwnArticle(resource.data);
    }

    match /articleBodies/{id} {
      function isBody(data) {
        return hasExactly(data, ['bodyMarkdown', 'photoUrls', 'authorId'])
          && isOwnArticle(data) && isText(data.bodyMarkdown, 0, 30000)
          && isPhotoList(data.photoUrls, 6);
      }

      allow get: if get(pathTo('articles', id)).data.status == 'published'
        || isOwnArticle(resource.data);
      allow create: if mayWrite() && isBody(incoming()) && isFreeOrOwn('articles', id);
      allow update: if mayWrite() && isOwnArticle(resource.data) && isBody(incoming());
    }

    match /bookmarks/{id} {
      function isBookmark(data) {
        return hasExactly(data, ['userId', 'articleId', 'createdAt'])
          && isUser(data.userId) && isId(data.articleId)
          && id == data.userId + '_' + data.articleId && data.createdAt == request.time
          && get(pathTo('articles', data.articleId)).data.status == 'published';
      }

      allow read: if isUser(resource.data.userId);
      allow create, update: if mayWrite() && isBookmark(incoming());
      allow delete: if mayWrite() && isUser(resource.data.userId);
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

    // ---- NPK ----

    match /mixes/{id} {
      function isPortion(portion) {
        return portion.size() == 5 && isText(portion.name, 1, 40)
          && isNumber(portion.n, 0, 100) && isNumber(portion.p, 0, 100)
          && isNumber(portion.k, 0, 100) && isNumber(portion.kg, 0, 100000);
      }

      function isPortionList(inputs) {
        let count = inputs.size();
        return inputs is list && count <= 6 && isPortion(inputs[0])
          && (count < 2 || isPortion(inputs[1])) && (count < 3 || isPortion(inputs[2]))
          && (count < 4 || isPortion(inputs[3])) && (count < 5 || isPortion(inputs[4]))
          && (count < 6 || isPortion(inputs[5]));
      }

      function isNewMix(mix) {
        return hasExactly(mix, ['userId', 'targetN', 'targetP', 'targetK', 'totalKg',
            'inputs', 'fillerKg', 'createdAt'])
          && isUser(mix.userId) && mix.createdAt == request.time
          && isNumber(mix.targetN, 0, 60) && isNumber(mix.targetP, 0, 60)
          && isNumber(mix.targetK, 0, 60)
          && mix.targetN + mix.targetP + mix.targetK < 100.000001
          && isNumber(mix.totalKg, 1, 100000) && isNumber(mix.fillerKg, 0, mix.totalKg)
          && isPortionList(mix.inputs);
      }

      allow read: if isUser(resource.data.userId);
      allow create: if mayWrite() && isNewMix(incoming());
      allow delete: if mayWrite() && isUser(resource.data.userId);
    }

    // ---- Trace ----

    // Anyone else reads a batch by its code, through a function that leaves the uid out.
    match /batches/{id} {
      allow read: if isUser(resource.data.producerId);
    }

    // ---- Market and chat ----

    match /listings/{id} {
      function contentKeys() {
        return [
          'market', 'title', 'description', 'price', 'unit', 'quantity', 'province', 'photoUrls'
        ];
      }

      function hasValidContent(listing) {
        return listing.market in ['supplies', 'wholesale', 'produce', 'producers']
          && isText(listing.title, 5, 120) && isText(listing.description, 0, 3000)
          && (listing.price == null || isWhole(listing.price, 100, 10000000000))
          && listing.unit in [
            'kg', 'tonne', 'sack', 'litre', 'bottle', 'plant', 'fruit', 'piece', 'cong', 'hectare'
          ]
          && isNumber(listing.quantity, 0.01, 100000000)
          && isProvince(listing.province) && isPhotoList(listing.photoUrls, 6);
      }

      function isNewListing(listing) {
        return hasExactly(listing, contentKeys().concat([
            'sellerId', 'sellerName', 'sellerAvatarUrl', 'status', 'hidden', 'hiddenReason',
            'createdAt', 'renewedAt'
          ]))
          && isUser(listing.sellerId) && listing.sellerName == account().displayName
          && listing.sellerAvatarUrl == account().avatarUrl
          && listing.status == 'active' && listing.hidden == false && listing.hiddenReason == null
          && listing.createdAt == request.time && listing.renewedAt == request.time;
      }

      allow get: if hasAccount()
        && (!resource.data.hidden || isUser(resource.data.sellerId) || hasRole('editor'));
      allow create: if mayWrite() && isUnusedId('listings', id) && isNewListing(incoming())
        && hasValidContent(incoming());
      allow update: if mayWrite() && isUser(resource.data.sellerId)
        && changesOnly(contentKeys().concat(['status'])) && hasValidContent(incoming())
        && incoming().status in [resource.data.status, 'sold'];
      allow delete: if mayWrite() && isUser(resource.data.sellerId);
    }

    match /threads/{threadId} {
      // Until the first message, only the buyer knows of it.
      function isPartyTo(thread) {
        return hasAccount() && (request.auth.uid in thread.memberIds || isUser(thread.buyerId));
      }

      allow read: if isPartyTo(resource.data);
      allow list: if hasAccount() && request.auth.uid in resource.data.unreadIds;

      match /messages/{id} {
        function parentThread() {
          return get(pathTo('threads', threadId)).data;
        }

        function isNewMessage(message, thread) {
          return hasExactly(message, ['listingId', 'fromId', 'toId', 'text', 'sentAt'])
            && isPartyTo(thread) && isUser(message.fromId) && isId(message.toId)
            && message.toId == (isUser(thread.buyerId) ? thread.sellerId : thread.buyerId)
            && message.listingId == thread.listingId
            && isText(message.text, 1, 1000) && message.sentAt == request.time
            && !hasBlocked(message.toId, message.fromId)
            && !hasBlocked(message.fromId, message.toId);
        }

        allow read: if isPartyTo(parentThread());
        allow create: if mayWrite() && isId(id) && isNewMessage(incoming(), parentThread());
      }
    }
  }
}
