import { Refusal } from '@ayari/domain/errors';
import { getPhoneCountry } from '@ayari/domain/phones/formatPhone';
import { parsePhone } from '@ayari/domain/phones/parsePhone';
import type { CountryCode } from '@ayari/domain/places/countries';
import type { Recharge } from '@ayari/domain/wallet/documents';
import { findAmountRefusal, parseMeterNumber } from '@ayari/domain/wallet/recharges';
import type { Handler } from '../core/handler';
import { requirePort, type Server } from '../core/server';
import { debitWallet } from '../ledger';
import { queryProvider } from './callProvider';
import { buildOperation, startOperation } from './operations';
import { fetchProduct } from './products';

type Recipient = Pick<Recharge, 'target' | 'customer_name'>;

function resolvePhone(text: string, country: CountryCode): Recipient {
  const phone = parsePhone(text, country);
  if (!phone.ok || getPhoneCountry(phone.value) !== country)
    throw new Refusal('wrong_airtime_number');
  return { target: phone.value, customer_name: null };
}

async function resolveMeter(server: Server, productCode: string, text: string) {
  const provider = requirePort(server, 'rechargeProvider');
  const target = parseMeterNumber(text);
  const meter = target && (await queryProvider(() => provider.findMeter(productCode, target)));
  if (!target || !meter) throw new Refusal('unknown_meter');
  return { target, customer_name: meter.customerName };
}

export const lookUpMeter: Handler<'lookUpMeter'> = async (server, _actor, input) => {
  const product = await fetchProduct(server, input.country, 'electricity', input.provider_code);
  const { customer_name } = await resolveMeter(server, product.code, input.target);
  return { customer_name };
};

export const recharge: Handler<'recharge'> = {
  async prepare(server, _actor, input) {
    const { kind, country, amount, currency } = input;
    const provider = requirePort(server, 'rechargeProvider');
    const product = await fetchProduct(server, country, kind, input.provider_code);
    if (currency !== product.currency) throw new Refusal('unknown_product');
    const amountRefusal = findAmountRefusal(product, amount);
    if (amountRefusal) throw amountRefusal;
    const { target, customer_name } =
      kind === 'airtime'
        ? resolvePhone(input.target, country)
        : await resolveMeter(server, product.code, input.target);
    const subject = { kind, target, provider_name: product.name };

    return async (tx, actor) => {
      const row = await debitWallet(tx, {
        user_id: actor.id,
        type: 'recharge',
        amount,
        currency,
        ref_id: tx.createId('recharges'),
        subject,
      });
      const operation: Recharge = {
        ...buildOperation(tx, row, provider),
        ...subject,
        country,
        provider_code: product.code,
        customer_name,
        token: null,
      };
      return startOperation(tx, operation, (order) =>
        provider.startRecharge({ ...order, kind, productCode: product.code, target }),
      );
    };
  },
};
