export const store = {
  title: 'Check supplies',
  filters: {all: 'Everything', compatible: 'Fits my accounts'},
  kinds: {
    checkPaper: 'Check paper',
    depositSlips: 'Deposit slips',
    envelopes: 'Envelopes',
  },
  packSizes: {
    checkPaper: '{{count}} checks',
    depositSlips: '{{count}} slips',
    envelopes: '{{count}} envelopes',
  },
  products: {
    'paper-business-3': {
      name: 'Business checks, 3\u00a0per\u00a0page',
      description: 'Blank, perforated paper for checks 8½ inches wide.',
    },
    'paper-business-1': {
      name: 'Business checks with stubs',
      description: 'Blank paper with one check on top and two stubs below.',
    },
    'paper-personal-3': {
      name: 'Personal checks, 3\u00a0per\u00a0page',
      description: 'Blank, perforated paper for 6-inch checks with side stubs.',
    },
    'paper-personal-1': {
      name: 'Personal checks, 1\u00a0per\u00a0page',
      description: 'Blank paper with one 6-inch check at the top.',
    },
    'slips-business': {
      name: 'Business deposit slips',
      description: 'Blank, perforated paper for three slips 8½ inches wide.',
    },
    'slips-personal': {
      name: 'Personal deposit slips',
      description: 'Blank, perforated paper for three 6-inch slips.',
    },
    'envelopes-business': {
      name: 'Business envelopes',
      description: 'Size #8, with windows for your address and the payee’s.',
    },
    'envelopes-personal': {
      name: 'Personal envelopes',
      description: 'For 6-inch checks, with windows for both addresses.',
    },
  },
  fitsAccount_one: 'Fits your account: {{name}}',
  fitsAccount_other: 'Fits {{count}} of your accounts',
  add: 'Add',
  addProduct: 'Add {{name}} to cart',
  increase: 'One more: {{name}}',
  decrease: 'One fewer: {{name}}',
  remove: 'Remove {{name}}',
  quantity: 'Quantity {{count}}',
  viewCart: 'View cart ({{count}}) · {{total}}',
  browse: 'Browse supplies',
  total: 'Total',
  itemLine: '{{qty}} × {{price}}',
  cart: {
    title: 'Cart',
    checkOut: 'Check out · {{total}}',
    emptyTitle: 'Your cart is empty',
    emptyMessage: 'Add check paper, deposit slips or envelopes.',
  },
  invoicing: {
    title: 'You pay by invoice',
    message:
      'Nothing is charged in the app. We email you an invoice, with any shipping and sales tax, and ship once it’s paid.',
  },
  offline: {
    title: 'You’re offline',
    message: 'Your cart is saved. You can check out once you’re connected.',
  },
  noServer: {
    title: 'No server address',
    message:
      'Orders go through a Checkwright server. Your cart is saved until you set its address.',
    action: 'Open Backup & Sync',
  },
  unconfirmed: {
    title: 'Your order isn’t confirmed yet',
    message:
      'We didn’t hear back from the server. It’s safe to place the order again: you won’t get two.',
  },
  checkout: {
    title: 'Checkout',
    shipTo: 'Ship to',
    shipToFooter: 'We ship within the United States.',
    name: 'Name',
    line1: 'Street address',
    line2: 'Apartment or suite (optional)',
    city: 'City',
    state: 'State',
    zip: 'ZIP code',
    invoiceTo: 'Send the invoice to',
    email: 'Email',
    yourOrder: 'Your order',
    submit: 'Place order · {{total}}',
  },
  orders: {
    title: 'Your orders',
    number: 'Order {{number}}',
    refresh: 'Refresh orders',
    emptyTitle: 'No orders yet',
    emptyMessage: 'Supplies that you order appear here with their status.',
    receivedTitle: 'Order received',
    receivedMessage: 'Thank you. Nothing has been charged yet.',
    earlierAttemptTitle: 'Your first attempt had gone through',
    earlierAttemptMessage:
      'That order stands as shown below, without your later changes. Anything you added since is still in your cart.',
    refreshFailed: 'Couldn’t check for updates',
    untracked:
      'Placed with an earlier pairing code, so this status no longer updates.',
    statuses: {pending: 'Pending', paid: 'Paid', failed: 'Failed'},
    explanations: {
      pending: 'We email the invoice to {{email}}, and ship once it’s paid.',
      paid: 'We received your payment.',
      failed: 'This order wasn’t paid and won’t ship.',
    },
  },
  validation: {
    email: 'Enter an email address, like name@example.com',
    state: 'Use two letters, like IL',
    zip: 'Use five digits, like 62701',
  },
  errors: {
    emptyCart: 'Your cart is empty. Look in Your orders for the latest one.',
    placedWithOtherCode:
      'Your first attempt had gone through, with your earlier pairing code. Its invoice will come by email.',
    tooManyPendingOrders:
      'You have too many unpaid orders to place another. Pay an open invoice first.',
  },
} as const;
