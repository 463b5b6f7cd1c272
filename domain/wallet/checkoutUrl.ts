const HTTPS_URL = /^https:\/\/[a-z\d.-]+(:\d+)?([/?#]\S*)?$/i;
const LOOPBACK_URL = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/\S*)?$/;

/** True if payment details entered at `url` cannot cross a network unencrypted. */
export function isSecureCheckoutUrl(url: string): boolean {
  return HTTPS_URL.test(url) || LOOPBACK_URL.test(url);
}
