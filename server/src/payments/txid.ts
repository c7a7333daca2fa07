/** An order has one charge, whose txid is the order's id without its hyphens. */
export const txidOf = (orderId: string) => orderId.replaceAll("-", "");

const OUR_TXID = /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/;

/** The order that a txid would belong to, or null if it can't be one of ours. */
export const orderIdOf = (txid: string | null) =>
  txid && OUR_TXID.test(txid) ? txid.replace(OUR_TXID, "$1-$2-$3-$4-$5") : null;
