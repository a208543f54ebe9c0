export const faq = {
  price: {
    question: 'How is the price worked out?',
    answer:
      'The courier weighs your laundry at your door. You pay the laundry’s price for at least {{minWeight}}, plus pickup and return from {{baseFee}}. Per-item services are counted instead, with no minimum. If the result is more than {{approvalPercent}}% away from your estimate, we ask you first.',
  },
  payment: {
    question: 'When do I pay?',
    answer: 'In the app, right after weighing. The courier waits until the payment goes through and never takes cash.',
  },
  cancellation: {
    question: 'Can I cancel an order?',
    answer: 'Yes, at no cost, until the courier has picked it up. Open the order and cancel it there.',
  },
  damage: {
    question: 'What if something is damaged or lost?',
    answer:
      'Open the order, choose “Report a problem” and add photos. On an insured order you can make a claim within 3 days of delivery. Refunds and payouts go to your balance.',
  },
  topup: {
    question: 'My bank transfer is not in my balance',
    answer:
      'Our team confirms each transfer by its reference. If it expires after 24 hours and you did pay, contact us with the reference and we will add it.',
  },
  acceptance: {
    question: 'How long do I have to accept an order?',
    answer: '15 minutes. After that it is declined for you. Turn off “Open for orders” when you cannot take any.',
  },
  partnerEarnings: {
    question: 'When do I get paid?',
    answer: 'The full price of your service goes to your balance when the order is delivered to the customer.',
  },
  courierEarnings: {
    question: 'How much do I earn?',
    answer: 'Each job earns half of the order’s pickup and return fee. It goes to your balance when you finish.',
  },
  absentCustomer: {
    question: 'What if the customer is not there?',
    answer:
      'Mark that you have arrived, then call or chat. You can cancel a pickup after 10 minutes. For a return, record the failed attempt, keep the bag and agree on a new time.',
  },
  wrongWeight: {
    question: 'I entered the wrong weight',
    answer: 'Open the job and weigh again. You can correct it until the customer starts to pay.',
  },
  withdrawal: {
    question: 'How do I withdraw my balance?',
    answer:
      'Open Wallet or Earnings, choose Withdraw and enter your bank account. We hold the amount and tell you when it has been transferred.',
  },
  resetCode: {
    question: 'Someone without an e-mail forgot their password',
    answer:
      'Find them in People, call the number on the account and issue a reset code. They enter it under “Forgot password?”.',
  },
  codes: {
    question: 'Why don’t I get a sign-in code by SMS?',
    answer: 'Codes come by e-mail only. Add an e-mail address in your profile to get them.',
  },
};
