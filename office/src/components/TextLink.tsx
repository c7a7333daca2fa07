import { Anchor } from "@mantine/core";
import type { ReactNode } from "react";
import { Link } from "react-router";
import { shortId } from "@/lib/format";
import { words } from "@/lib/words";

export const TextLink = ({ to, children }: { to: string; children: ReactNode }) => (
  <Anchor component={Link} to={to} fw={600} className="typed">
    {children}
  </Anchor>
);

export const OrderLink = ({ id }: { id: string }) => (
  <Anchor component={Link} to={`/orders/${id}`} fw={600}>
    {shortId(id)}
  </Anchor>
);

export const PersonLink = ({ id, name }: { id: string; name: string | null }) => (
  <TextLink to={`/people/${id}`}>{name ?? words.deletedAccount}</TextLink>
);
