import {
  AppShell,
  Burger,
  Button,
  Group,
  Kbd,
  Menu,
  Text,
  TextInput,
  useMatches,
} from "@mantine/core";
import { useHotkeys } from "@mantine/hooks";
import { LANGUAGES, type Language } from "@repasse/domain";
import type { Operator } from "@repasse/domain/operator";
import { IconChevronDown, IconSearch, IconUser } from "@tabler/icons-react";
import { useRef, type FormEvent } from "react";
import { useLocation, useNavigate } from "react-router";
import { call, withQuery } from "@/lib/api";
import { language, LANGUAGE_NAMES, pickNames, switchLanguage } from "@/lib/language";
import { describeError } from "@/lib/problems";
import { announce } from "@/lib/useAction";

const texts = pickNames({
  search: ["Search an order, e-mail, show or Pix id", "Busque pedido, e-mail, show ou id do Pix"],
  menu: ["Menu", "Menu"],
  signOut: ["Sign out", "Sair"],
});

const report = (error: unknown) => announce(describeError(error));

// The server keeps the language too, for the operator's mail.
const chooseLanguage = (chosen: Language) =>
  call("PATCH", "/me", { language: chosen }).then(() => switchLanguage(chosen), report);

// Loading the page again drops all that was read.
const signOut = () => call("POST", "/sign-out").then(() => location.assign("/office"), report);

interface Props {
  operator: Operator;
  isMenuOpen: boolean;
  onToggleMenu: () => void;
}

export function TopBar({ operator, isMenuOpen, onToggleMenu }: Props) {
  const navigate = useNavigate();
  const { pathname, search: queryString } = useLocation();
  const searched = pathname === "/search" ? new URLSearchParams(queryString).get("q") : null;
  const isWide = useMatches({ base: false, sm: true });
  const field = useRef<HTMLInputElement>(null);
  useHotkeys([["mod+K", () => field.current?.select()]], []);

  function search(event: FormEvent) {
    event.preventDefault();
    const q = field.current?.value.trim();
    if (q) void navigate(withQuery("/search", { q }));
  }

  return (
    <AppShell.Header>
      <Group h="100%" px="lg" wrap="nowrap">
        <Burger
          hiddenFrom="sm"
          size="sm"
          opened={isMenuOpen}
          onClick={onToggleMenu}
          aria-label={texts.menu}
        />
        <form role="search" onSubmit={search} style={{ flex: "0 1 480px" }}>
          <TextInput
            key={`${pathname} ${searched}`}
            ref={field}
            defaultValue={searched ?? ""}
            aria-label={texts.search}
            placeholder={texts.search}
            maxLength={2000}
            leftSection={<IconSearch size={16} />}
            rightSection={
              <Kbd size="xs" visibleFrom="sm">
                Ctrl K
              </Kbd>
            }
            rightSectionWidth={isWide ? 64 : 0}
            rightSectionPointerEvents="none"
          />
        </form>
        <Menu position="bottom-end" withInitialFocusPlaceholder={false} withinPortal={false}>
          <Menu.Target>
            <Button
              variant="subtle"
              ml="auto"
              flex="none"
              px="xs"
              aria-label={operator.name}
              leftSection={<IconUser size={18} />}
              rightSection={<IconChevronDown size={16} />}
            >
              <Text span inherit visibleFrom="sm">
                {operator.name}
              </Text>
            </Button>
          </Menu.Target>
          <Menu.Dropdown>
            <Menu.Label>{operator.email}</Menu.Label>
            {LANGUAGES.filter((other) => other !== language).map((other) => (
              <Menu.Item key={other} lang={other} onClick={() => chooseLanguage(other)}>
                {LANGUAGE_NAMES[other]}
              </Menu.Item>
            ))}
            <Menu.Item onClick={signOut}>{texts.signOut}</Menu.Item>
          </Menu.Dropdown>
        </Menu>
      </Group>
    </AppShell.Header>
  );
}
