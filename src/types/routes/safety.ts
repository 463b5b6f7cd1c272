export type SafetyParams = {
  Report: { userId: string; conversationId?: string; messageId?: string };
  BlockedPeople: undefined;
  TrustedContacts: undefined;
  SafetyTips: undefined;
  Terms: undefined;
  Privacy: undefined;
  Help: undefined;
  Credits: undefined;
};
