export const SELLER_HUB_URL = 'https://www.ebay.com/sh/ovw';
