import type { ConditionStage } from '@ayari/domain/rentals/documents';

export type RentalParams = {
  RentalRequests: { tab: 'lending' | 'borrowing' } | undefined;
  Rental: { rentalId: string };
  RecordCondition: { rentalId: string; stage: ConditionStage };
};
