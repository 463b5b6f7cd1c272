export type PaymentGateway = object;
export type RechargeProvider = object;
