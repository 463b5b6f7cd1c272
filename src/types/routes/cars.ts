export type CarParams = {
  ListCar: { carId: string } | undefined;
  MyCars: undefined;
  BlockDays: { carId: string };
  BorrowCar: undefined;
  CarDetail: { carId: string; startDate?: string; endDate?: string };
};
