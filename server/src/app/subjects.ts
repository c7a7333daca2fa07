import { accountsSubject } from "../accounts";
import { alertsSubject } from "../alerts";
import { booksSubject } from "../books";
import { catalogueSubject } from "../catalogue";
import { listingsSubject } from "../listings";
import { messagesSubject } from "../messages";
import { moderationSubject } from "../moderation";
import { noticesSubject } from "../notices";
import { operatorSubject } from "../operator";
import { ordersSubject } from "../orders";
import { pagesSubject } from "../pages";
import { paymentsSubject } from "../payments";
import { signInSubject } from "../sign-in";
import { transfersSubject } from "../transfers";

export const SUBJECTS = [
  signInSubject,
  noticesSubject,
  catalogueSubject,
  listingsSubject,
  ordersSubject,
  paymentsSubject,
  transfersSubject,
  alertsSubject,
  messagesSubject,
  accountsSubject,
  pagesSubject,
  booksSubject,
  moderationSubject,
  operatorSubject,
];
