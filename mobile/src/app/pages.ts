import WalletPage from "./(buy)/wallet/page";
import CheckoutPage from "./(buy)/checkout/page";
import PaymentPage from "./(buy)/payment/page";
import OrderPage from "./(buy)/order/page";
import MyListingsPage from "./(sell)/my-listings/page";
import ListingEditorPage from "./(sell)/listing-editor/page";
import SalesPage from "./(sell)/sales/page";
import SalePage from "./(sell)/sale/page";
import PayoutSettingsPage from "./(sell)/payout-settings/page";
import AccountPage from "./(account)/account/page";
import DeleteAccountPage from "./(account)/delete-account/page";
import AlertsPage from "./(account)/alerts/page";
import NoticesPage from "./(account)/notices/page";
import { needsAccount } from "./account-gate";

// Every screen but Home and Event, by its route's name. A browser fetches these later.

export { default as SignIn } from "./(account)/sign-in/page";
export { default as SignUp } from "./(account)/sign-up/page";
export { default as ForgotPassword } from "./(account)/forgot-password/page";
export { default as ResetPassword } from "./(account)/reset-password/page";
export { default as ConfirmEmail } from "./(account)/confirm-email/page";
export { default as AccountDeleted } from "./(account)/account-deleted/page";
export { default as Help } from "./(account)/help/page";
export { PrivacyPage as Privacy, TermsPage as Terms } from "./(account)/legal/page";

export const Wallet = needsAccount(WalletPage);
export const Checkout = needsAccount(CheckoutPage);
export const Payment = needsAccount(PaymentPage);
export const Order = needsAccount(OrderPage);
export const MyListings = needsAccount(MyListingsPage);
export const ListingEditor = needsAccount(ListingEditorPage);
export const Sales = needsAccount(SalesPage);
export const Sale = needsAccount(SalePage);
export const PayoutSettings = needsAccount(PayoutSettingsPage);
export const Notices = needsAccount(NoticesPage);
export const Alerts = needsAccount(AlertsPage);
export const Account = needsAccount(AccountPage);
export const DeleteAccount = needsAccount(DeleteAccountPage);
