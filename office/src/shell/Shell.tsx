import { AppShell, Modal } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { Outlet, ScrollRestoration } from "react-router";
import { Loaded } from "@/components/Loaded";
import { useIsSignedOut, useOperator } from "@/lib/reads";
import { Entrance } from "@/pages/entrance/Entrance";
import { SignInForm } from "@/pages/entrance/SignInForm";
import { entranceTexts } from "@/pages/entrance/texts";
import { SideBar } from "./SideBar";
import { TopBar } from "./TopBar";

export function Shell() {
  const operator = useOperator();
  const isSignedOut = useIsSignedOut();
  const [isMenuOpen, menu] = useDisclosure();

  if (!operator.data) {
    return (
      <Entrance title={entranceTexts.signIn}>
        {isSignedOut ? <SignInForm /> : <Loaded read={operator}>{() => null}</Loaded>}
      </Entrance>
    );
  }
  return (
    <AppShell
      layout="alt"
      padding="lg"
      header={{ height: 56 }}
      navbar={{ width: 200, breakpoint: "sm", collapsed: { mobile: !isMenuOpen } }}
    >
      <SideBar onChoose={menu.close} />
      <TopBar operator={operator.data} isMenuOpen={isMenuOpen} onToggleMenu={menu.toggle} />
      <AppShell.Main>
        <Outlet />
      </AppShell.Main>
      <ScrollRestoration />
      {/* It covers the page and doesn't replace it, so that a half-filled form survives. */}
      <Modal
        opened={isSignedOut}
        onClose={() => {}}
        withCloseButton={false}
        title={entranceTexts.ended}
        zIndex={1000}
        overlayProps={{ color: "var(--ink)", backgroundOpacity: 1, bg: "var(--ink)" }}
      >
        <SignInForm />
      </Modal>
    </AppShell>
  );
}
