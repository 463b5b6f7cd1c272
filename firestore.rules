rules_version = '2';

// Whatever is not allowed below is refused. Money, seats, standing and every shared document are
// written only by the functions, which bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(uid) {
      return request.auth.uid == uid;
    }

    // Gender and status come from the user's document, because token claims go stale.
    function getUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isActive() {
      return getUser().status == 'active';
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // People

    match /users/{uid} {
      allow get: if isUser(uid);
    }

    match /signUps/{uid} {
      allow get: if isUser(uid);
    }

    match /profiles/{uid} {
      allow read: if isSignedIn();
    }

    match /ratings/{id} {
      allow read: if isSignedIn() && resource.data.is_hidden == false;
    }

    match /blockLists/{uid} {
      allow get: if isUser(uid);
    }

    match /trustedContacts/{uid} {
      allow get: if isUser(uid);
    }

    match /notices/{id} {
      allow read: if isUser(resource.data.user_id);
      allow update: if isUser(resource.data.user_id)
        && changesOnly(['is_read'])
        && request.resource.data.is_read == true;
    }

    // Rides

    match /rides/{id} {
      function isActiveWoman(user) {
        return user.gender == 'female' && user.status == 'active';
      }

      // A plain comparison: with `data.get('women_only', false)` an unfiltered list would pass.
      allow read: if isSignedIn()
        && (resource.data.women_only == false
          || isUser(resource.data.driver_id)
          || isActiveWoman(getUser()));
    }

    match /rideManifests/{id} {
      allow get: if isUser(resource.data.driver_id);
    }

    match /bookings/{id} {
      allow read: if isUser(resource.data.passenger_id) || isUser(resource.data.driver_id);
    }

    match /tripCards/{id} {
      allow read: if isUser(resource.data.passenger_id);
    }

    match /routePrices/{id} {
      allow get: if isSignedIn();
    }

    match /routeAlerts/{id} {
      allow read: if isUser(resource.data.user_id);
    }

    // Cars

    match /cars/{id} {
      allow read: if isSignedIn()
        && (resource.data.is_listed == true || isUser(resource.data.owner_id));
    }

    match /carRecords/{id} {
      allow get: if isUser(resource.data.owner_id);
    }

    match /rentalPlates/{id} {
      allow get: if isUser(resource.data.borrower_id) || isUser(resource.data.owner_id);
    }

    match /rentals/{id} {
      allow read: if isUser(resource.data.borrower_id) || isUser(resource.data.owner_id);
    }

    // Chat

    match /memberships/{id} {
      allow read: if isUser(resource.data.user_id);
    }

    match /conversations/{conversationId} {
      function getConversation() {
        return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
      }

      function isMember() {
        return request.auth.uid in getConversation().member_ids;
      }

      function hasBlocked(uid, otherId) {
        let blockList = /databases/$(database)/documents/blockLists/$(uid);
        return exists(blockList) && otherId in get(blockList).data.blocked_ids;
      }

      // A direct conversation closes on a block, and when one of its two accounts is deleted.
      function acceptsMessages(conversation) {
        let ids = conversation.member_ids;
        return conversation.kind == 'group'
          || (ids.size() == 2 && !hasBlocked(ids[0], ids[1]) && !hasBlocked(ids[1], ids[0]));
      }

      function isOwnPhoto(url) {
        return url.matches('/photo/[0-9a-f]{32}')
          && isUser(get(/databases/$(database)/documents/photos/$(url.split('/')[2])).data.owner_id);
      }

      function isValidMessage(message) {
        return message.keys().hasOnly(['sender_id', 'sender_name', 'text', 'photo_url', 'event', 'created_at'])
          && isUser(message.sender_id)
          && message.sender_name == getUser().display_name
          && message.created_at == request.time
          && message.event == null
          && message.text is string
          && message.text.size() <= 2000
          && (message.photo_url == null ? message.text.trim() != '' : isOwnPhoto(message.photo_url));
      }

      allow get: if request.auth.uid in resource.data.member_ids;

      match /messages/{messageId} {
        allow read: if isMember();
        // The id must be one that a report can name.
        allow create: if messageId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}')
          && isMember()
          && isActive()
          && isValidMessage(request.resource.data)
          && acceptsMessages(getConversation());
      }

      // The server creates a marker when its member joins, and deletes it when they leave.
      match /readMarkers/{uid} {
        allow read: if isMember();
        allow update: if isUser(uid)
          && changesOnly(['read_at'])
          && request.resource.data.read_at >= resource.data.read_at;
      }
    }

    // Wallet

    match /balances/{id} {
      allow read: if isUser(resource.data.user_id);
    }

    match /walletTx/{id} {
      allow read: if isUser(resource.data.user_id);
    }

    match /topUps/{id} {
      allow read: if isUser(resource.data.user_id);
    }

    match /recharges/{id} {
      allow read: if isUser(resource.data.user_id);
    }

    match /withdrawals/{id} {
      allow read: if isUser(resource.data.user_id);
    }
  }
}
