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
      // A plain comparison: with `data.get('women_only', false)` an unfiltered list would pass.
      allow read: if isSignedIn()
        && (resource.data.women_only == false
          || isUser(resource.data.driver_id)
          || getUser().gender == 'female');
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
        && (resource.data.status == 'active' || isUser(resource.data.owner_id));
    }

    match /rentals/{id} {
      allow read: if isUser(resource.data.borrower_id) || isUser(resource.data.owner_id);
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
