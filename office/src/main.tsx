import "@fontsource/inter/latin-400.css";
import "@fontsource/inter/latin-600.css";
import "@fontsource/inter/latin-700.css";
import "@mantine/core/styles.css";
import "@mantine/notifications/styles.css";
import "./shell/office.css";
import { MantineProvider } from "@mantine/core";
import { Notifications } from "@mantine/notifications";
import { QueryClientProvider } from "@tanstack/react-query";
import { createRoot } from "react-dom/client";
import { RouterProvider } from "react-router/dom";
import { language } from "./lib/language";
import { queryClient } from "./lib/reads";
import { router } from "./routes";
import { theme, tokenVariables } from "./shell/theme";

document.documentElement.lang = language;

createRoot(document.getElementById("root")!).render(
  <MantineProvider theme={theme} cssVariablesResolver={tokenVariables} forceColorScheme="light">
    <QueryClientProvider client={queryClient}>
      <Notifications position="bottom-right" />
      <RouterProvider router={router} />
    </QueryClientProvider>
  </MantineProvider>,
);
