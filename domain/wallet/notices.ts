import type { NoticeDefinition } from '../notices/definition';

export const WALLET_NOTICES = {
  topup_succeeded: {
    tone: 'success',
    sendsSms: false,
    en: { title: 'Wallet topped up', body: '{{amount}} was added to your wallet.' },
    fr: {
      title: 'Portefeuille approvisionné',
      body: 'Votre portefeuille a été crédité de {{amount}}.',
    },
    sw: { title: 'Pesa zimeongezwa', body: '{{amount}} zimeongezwa kwenye pochi yako.' },
  },
  topup_failed: {
    tone: 'danger',
    sendsSms: false,
    en: { title: 'Top-up failed', body: 'Your top-up of {{amount}} did not go through.' },
    fr: { title: 'Échec du dépôt', body: 'Votre dépôt de {{amount}} n’a pas abouti.' },
    sw: { title: 'Kuweka pesa kumeshindwa', body: 'Malipo yako ya {{amount}} hayakukamilika.' },
  },
  topup_reversed: {
    tone: 'danger',
    sendsSms: false,
    en: {
      title: 'Top-up reversed',
      body: 'The payment provider took back your top-up of {{amount}}.',
    },
    fr: {
      title: 'Dépôt annulé',
      body: 'Le service de paiement a repris votre dépôt de {{amount}}.',
    },
    sw: {
      title: 'Malipo yamebatilishwa',
      body: 'Mtoa huduma amebatilisha malipo yako ya {{amount}}.',
    },
  },
  airtime_succeeded: {
    tone: 'success',
    sendsSms: false,
    en: { title: 'Airtime sent', body: '{{amount}} of airtime was sent to {{subject}}.' },
    fr: { title: 'Crédit envoyé', body: 'Le {{subject}} a reçu {{amount}} de crédit.' },
    sw: {
      title: 'Muda wa maongezi umetumwa',
      body: 'Muda wa maongezi wa {{amount}} umetumwa kwa {{subject}}.',
    },
  },
  electricity_succeeded: {
    tone: 'success',
    sendsSms: false,
    en: {
      title: 'Your token is ready',
      body: 'Open the receipt to see the token for meter {{subject}}.',
    },
    fr: {
      title: 'Votre code est prêt',
      body: 'Ouvrez le reçu pour voir le code du compteur {{subject}}.',
    },
    sw: { title: 'Tokeni yako iko tayari', body: 'Fungua risiti uone tokeni ya mita {{subject}}.' },
  },
  withdrawal_succeeded: {
    tone: 'success',
    sendsSms: false,
    en: { title: 'Withdrawal sent', body: '{{amount}} was sent to {{subject}}.' },
    fr: { title: 'Retrait envoyé', body: 'Le {{subject}} a reçu {{amount}}.' },
    sw: { title: 'Pesa zimetumwa', body: '{{amount}} zimetumwa kwa {{subject}}.' },
  },
  debit_refunded: {
    tone: 'warning',
    sendsSms: false,
    en: {
      title: 'Money returned',
      body: '{{amount}} did not reach {{subject}}, and is back in your wallet.',
    },
    fr: {
      title: 'Somme remboursée',
      body: 'L’envoi de {{amount}} au {{subject}} a échoué. Votre portefeuille a été remboursé.',
    },
    sw: {
      title: 'Pesa zimerudishwa',
      body: '{{amount}} hazikufika kwa {{subject}}, na zimerudi kwenye pochi yako.',
    },
  },
} satisfies Record<string, NoticeDefinition>;
