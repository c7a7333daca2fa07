// The cache's entries as version 0.1.0 wrote them. Never add a field here.

export function storedBy010(owner: string) {
  const show = {
    eventName: "Maré Antiga",
    eventStatus: "on_sale",
    imageUrl: null,
    venueName: "Arena Sul",
    city: "São Paulo",
    timeZone: "America/Sao_Paulo",
    startsAt: "2027-03-13T00:00:00.000Z",
    sectorName: "Floor",
  };
  const order = {
    id: "0195a000-0000-7000-8000-000000000001",
    buyerId: owner,
    sellerId: "0195a000-0000-7000-8000-000000000002",
    listingId: "0195a000-0000-7000-8000-000000000003",
    eventId: "mare-antiga",
    dateId: "fri",
    sectorId: "floor",
    ticketType: "Full",
    show,
    qty: 2,
    unitPriceCents: 150_00,
    feeCents: 30_00,
    totalCents: 330_00,
    deliveryEmail: "ana@example.com",
    status: "paid",
    timeline: [
      { status: "reserved", at: "2027-03-01T12:00:00.000Z", cause: "reservation" },
      { status: "paid", at: "2027-03-01T12:02:00.000Z", cause: "payment" },
    ],
    paymentRef: "0195a000000070008000000000000001",
    paymentUrl: null,
    reservedUntil: "2027-03-01T12:15:00.000Z",
    deliveredAt: null,
    deliveryNote: null,
    reportReason: null,
    payoutStatus: "none",
    payoutWaitsFor: null,
    refundStatus: "none",
    refundWaitsFor: null,
    refundCents: 0,
    createdAt: "2027-03-01T12:00:00.000Z",
  };
  const polygon = [
    { x: 0, y: 0 },
    { x: 900, y: 0 },
    { x: 900, y: 400 },
  ];
  const event = {
    id: "mare-antiga",
    name: show.eventName,
    venueId: "arena-sul",
    imageUrl: null,
    dates: [{ id: "fri", startsAt: show.startsAt }],
    ticketTypes: ["Full"],
    status: "on_sale",
    venue: {
      id: "arena-sul",
      name: show.venueName,
      city: show.city,
      timeZone: show.timeZone,
      mapImageUrl: "https://example.com/arena-sul.png",
      mapWidth: 1000,
      mapHeight: 800,
      sectors: [{ id: "floor", name: "Floor", polygon }],
    },
    offers: [{ dateId: "fri", sectorId: "floor", available: 1, lowestPriceCents: 99_00 }],
  };
  const me = {
    id: owner,
    name: "Ana Antiga",
    email: "ana@example.com",
    phone: "+5511987654321",
    instagram: null,
    pixKeyType: null,
    pixKey: null,
    createdAt: "2027-02-01T12:00:00.000Z",
    deletedAt: null,
    salesToSend: 0,
    ordersToConfirm: 0,
    nextToConfirm: null,
    hasFailedTransfer: false,
  };

  const entry = (data: unknown) => ({
    owner,
    savedAt: 1803902520000,
    keep: true,
    size: 1500,
    data,
  });
  return {
    order,
    entries: {
      me: entry(me),
      "orders/buyer/upcoming": entry({ items: [order], nextCursor: null }),
      "orders/buyer/past": entry({ items: [], nextCursor: null }),
      "event/mare-antiga": entry(event),
    },
  };
}
