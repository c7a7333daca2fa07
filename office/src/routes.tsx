import { createBrowserRouter } from "react-router";
import { BooksPage } from "./pages/books/page";
import { ContentPage } from "./pages/content/page";
import { JoinPage } from "./pages/entrance/JoinPage";
import { OrdersPage } from "./pages/order/OrdersPage";
import { OrderPage } from "./pages/order/page";
import { PersonPage } from "./pages/people/page";
import { PeoplePage } from "./pages/people/PeoplePage";
import { SearchPage } from "./pages/search/page";
import { ShowPage } from "./pages/shows/page";
import { ShowsPage } from "./pages/shows/ShowsPage";
import { TeamPage } from "./pages/team/page";
import { ToDoPage } from "./pages/todo/page";
import { VenuePage } from "./pages/venues/page";
import { VenuesPage } from "./pages/venues/VenuesPage";
import { BrokenPage, MissingPage } from "./shell/DeadEnds";
import { Shell } from "./shell/Shell";

// No id begins with an underscore, so `_new` hides no record.
const pages = [
  { index: true, Component: ToDoPage },
  { path: "search", Component: SearchPage },
  { path: "orders", Component: OrdersPage },
  { path: "orders/:id", Component: OrderPage },
  { path: "people", Component: PeoplePage },
  { path: "people/:id", Component: PersonPage },
  { path: "shows", Component: ShowsPage },
  { path: "shows/:id", Component: ShowPage },
  { path: "shows/_new", Component: ShowPage },
  { path: "venues", Component: VenuesPage },
  { path: "venues/:id", Component: VenuePage },
  { path: "venues/_new", Component: VenuePage },
  { path: "books", Component: BooksPage },
  { path: "content", Component: ContentPage },
  { path: "team", Component: TeamPage },
  { path: "*", Component: MissingPage },
];

export const router = createBrowserRouter(
  [
    { path: "join", Component: JoinPage },
    { Component: Shell, children: [{ ErrorBoundary: BrokenPage, children: pages }] },
  ],
  { basename: "/office" },
);
