.venue-map {
  display: block;
  max-width: 100%;
  overflow: visible;
  background: var(--white);
  user-select: none;
}

.venue-map * {
  vector-effect: non-scaling-stroke;
  stroke-width: 1.5px;
}

.venue-map .movable {
  cursor: move;
  touch-action: none;
  /* A browser would draw its ring in the map's units, around the shape's whole box. */
  outline: none;
}

.venue-map .movable:focus-visible {
  stroke: var(--ink);
  stroke-width: 4px;
}

.venue-map .corner {
  fill: var(--white);
  stroke: var(--blue);
  stroke-width: 2px;
}

.venue-map .corner:focus {
  fill: var(--blue);
}

.venue-map .midpoint {
  cursor: copy;
  stroke: transparent;
  stroke-width: 10px;
}
