import type { WalletRefusalCode } from '@ayari/domain/wallet/contract';
import type { RefusalTexts } from './refusalTexts';

export const walletRefusals: RefusalTexts<WalletRefusalCode> = {
  payout_phone_required: {
    en: 'Verify your phone number before you withdraw.',
    fr: 'Vérifiez votre numéro de téléphone avant de retirer.',
    sw: 'Thibitisha namba yako ya simu kabla ya kutoa pesa.',
  },
  withdrawal_too_small: {
    en: 'The smallest withdrawal is {{amount}}.',
    fr: 'Le retrait minimum est de {{amount}}.',
    sw: 'Kiasi cha chini cha kutoa ni {{amount}}.',
  },
  unknown_product: {
    en: 'This network or company is not offered any more. Choose another.',
    fr: 'Cet opérateur ou ce fournisseur n’est plus proposé. Choisissez-en un autre.',
    sw: 'Mtandao au kampuni hii haipatikani tena. Chagua nyingine.',
  },
  unknown_meter: {
    en: 'This company has no meter with that number. Check the number and the company.',
    fr: 'Ce fournisseur n’a aucun compteur à ce numéro. Vérifiez le numéro et le fournisseur.',
    sw: 'Kampuni hii haina mita yenye namba hiyo. Angalia namba na kampuni.',
  },
  wrong_airtime_number: {
    en: 'This is not a mobile number in this network’s country.',
    fr: 'Ce n’est pas un numéro de portable du pays de cet opérateur.',
    sw: 'Hii si namba ya simu ya nchi ya mtandao huu.',
  },
  recharge_amount_out_of_range: {
    en: 'Enter an amount from {{min_amount}} to {{max_amount}}.',
    fr: 'Saisissez un montant entre {{min_amount}} et {{max_amount}}.',
    sw: 'Weka kiasi kuanzia {{min_amount}} hadi {{max_amount}}.',
  },
  recharge_amount_not_offered: {
    en: 'Choose one of the amounts shown.',
    fr: 'Choisissez l’un des montants proposés.',
    sw: 'Chagua kimoja kati ya viwango vilivyoonyeshwa.',
  },
};
