import type { Endpoint } from '../../functions/src/core/feature';
import { handleWebhook } from '../../functions/src/wallet/webhooks';
import { findOrder, updateOrder } from './providerOrders';
import { createWebhookRequest } from './providerWebhooks';
import type { StandInStore } from './store';

function renderPage(content: string): string {
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
<title>Local checkout</title><style>body{font:18px system-ui;margin:24px}button{font:inherit;padding:12px 24px}</style>
<h1>Local checkout</h1>${content}</html>`;
}

/** The gateway stand-in's checkout page, where the payer pays or declines an order. */
export function createCheckoutEndpoint(store: StandInStore): Endpoint {
  return async (server, request, response) => {
    const { reference } = request.query;
    const order =
      typeof reference === 'string' ? findOrder(store, 'paymentGateway', reference) : undefined;
    if (order?.behavior !== 'checkout' && order?.behavior !== 'stay_pending') {
      response.status(404).send(renderPage('<p>No open payment has this reference.</p>'));
      return;
    }
    if (request.method !== 'POST') {
      response.send(
        renderPage(`<p>${order.amount} ${order.currency}. No real money moves.</p><form method="post">
<button name="behavior" value="succeed">Pay</button> <button name="behavior" value="fail">Decline</button></form>`),
      );
      return;
    }
    const isPaid = new URLSearchParams(request.rawBody.toString()).get('behavior') === 'succeed';
    updateOrder(store, 'paymentGateway', order.reference, {
      behavior: isPaid ? 'succeed' : 'fail',
    });
    await handleWebhook(server, 'paymentGateway', createWebhookRequest(order.reference));
    response.send(renderPage('<p>Close this page to return to Ayari.</p>'));
  };
}
