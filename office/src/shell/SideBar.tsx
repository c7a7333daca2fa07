import { AppShell, Box, Text } from "@mantine/core";
import type { AttentionCount } from "@repasse/domain/operator";
import {
  IconChartBar,
  IconFileText,
  IconInbox,
  IconMap,
  IconMusic,
  IconShield,
  IconShoppingBag,
  IconUsers,
} from "@tabler/icons-react";
import { NavLink } from "react-router";
import { isDemo } from "@/lib/api";
import { language, pickNames } from "@/lib/language";
import { useRead } from "@/lib/reads";
import { words } from "@/lib/words";
import { Logo } from "./Logo";

const texts = pickNames({
  zone: [
    "Times are Brasília's. A show's are its venue's.",
    "Horários de Brasília. Os dos shows são os do local.",
  ],
  demo: ["Demo: the money is not real.", "Demonstração: o dinheiro não é real."],
});

const SECTIONS = [
  ["/", words.toDo, IconInbox],
  ["/orders", words.orders, IconShoppingBag],
  ["/people", words.people, IconUsers],
  ["/shows", words.shows, IconMusic],
  ["/venues", words.venues, IconMap],
  ["/books", words.books, IconChartBar],
  ["/content", words.content, IconFileText],
  ["/team", words.team, IconShield],
] as const;

export function SideBar({ onChoose }: { onChoose: () => void }) {
  const waiting = useRead<AttentionCount>("/attention/count").data?.total;
  const compact = { notation: "compact", maximumFractionDigits: 0 } as const;
  return (
    <AppShell.Navbar className="side-bar" p={12}>
      <Box mb="md" mt={2} ml={4}>
        <Logo onDark />
      </Box>
      {SECTIONS.map(([path, name, Icon]) => (
        <NavLink key={path} to={path} end={path === "/"} onClick={onChoose}>
          <Icon size={18} />
          {name}
          {path === "/" && !!waiting && (
            <span className="count">{waiting.toLocaleString(language, compact)}</span>
          )}
        </NavLink>
      ))}
      <Text size="xs" mt="auto" p={8}>
        {texts.zone} {isDemo() && texts.demo}
      </Text>
    </AppShell.Navbar>
  );
}
