export type RentalParams = {
  RentalRequests: { tab: 'lending' | 'borrowing' } | undefined;
  Rental: { rentalId: string };
};
