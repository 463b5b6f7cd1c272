declare module 'google-libphonenumber' {
  export const ShortNumberInfo: {
    getInstance(): { isEmergencyNumber(number: string, regionCode: string): boolean };
  };
}
