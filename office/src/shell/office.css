.side-bar {
  background: var(--ink);
  color: var(--mutedOnDark);
  border: 0;
  overflow-y: auto;
}

.side-bar a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 40px;
  padding: 0 12px;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  text-decoration: none;
}

.side-bar a:hover {
  color: var(--white);
}

.side-bar a[aria-current] {
  background: var(--orange);
  color: var(--ink);
  font-weight: 600;
}

.side-bar .count {
  margin-left: auto;
  padding: 1px 8px;
  border-radius: 999px;
  background: var(--orange);
  color: var(--ink);
  font-size: 0.75rem;
  font-weight: 700;
}

.side-bar a[aria-current] .count {
  background: var(--ink);
  color: var(--orange);
}

.logo-mark {
  display: grid;
  place-items: center;
  flex: none;
  width: 28px;
  height: 28px;
  border-radius: 14px 14px 14px 4px;
  background: var(--orange);
  color: var(--ink);
}

.toast {
  background: var(--ink);
}

.toast * {
  color: var(--white);
}

/* What people typed keeps its lines, wraps anywhere, and can't reorder the text around it. */
.typed {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  unicode-bidi: isolate;
}

.data-table thead {
  background: var(--strip);
  color: var(--muted);
  font-size: 0.75rem;
}

.data-table .figure {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
