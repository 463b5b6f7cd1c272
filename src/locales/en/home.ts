export const home = {
  greeting: 'Hello, {{name}}',
  request: 'Request to answer',
  nextRental: 'Your next rental',
  trip: {
    driving: 'Your next drive',
    riding: 'Your next trip',
    requested: 'Waiting for the driver',
    current: 'Your trip now',
    latest: 'Your latest trip',
    awaitingCompletion: 'Arrived? Complete it',
  },
  tiles: {
    FindRide: {
      title: 'Find a ride',
      description: 'A seat to any town',
    },
    OfferRide: {
      title: 'Offer a ride',
      description: 'Fill your empty seats',
    },
    BorrowCar: {
      title: 'Borrow a car',
      description: 'No paperwork',
    },
    ListCar: {
      title: 'List my car',
      description: 'Earn while it’s idle',
    },
  },
  myTrips: 'My trips',
  myCars: 'My cars',
  rentalRequests: 'Rental requests',
  loadFailed: 'We couldn’t check your trips and requests.',
} as const;
