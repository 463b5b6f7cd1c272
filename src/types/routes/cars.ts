export type CarParams = {
  ListCar: { carId: string } | undefined;
  MyCars: undefined;
  BorrowCar: undefined;
  CarDetail: { carId: string; startDate?: string; endDate?: string };
};
