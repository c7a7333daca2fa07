export { renderPaymentPage, type PaymentPage } from "./render";
export { PAYMENT_SCRIPT } from "./script";
