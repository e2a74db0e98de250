export const support = {
  title: "Help and support",
  segments: {
    answers: "Answers",
    tickets: "My questions",
  },
  ticket: "Your question",
  newTicket: "Ask support",
  subject: "What is it about?",
  body: "Your message",
  bodyHint: "Write in any language. Never include a code or a password.",
  send: "Send",
  reply: "Reply",
  close: "It’s solved",
  staff: "Lamha support",
  you: "You",
  statuses: {
    open: "Waiting",
    answered: "Answered",
    closed: "Closed",
  },
  nextSteps: {
    open: "You’ll get a notification when we reply.",
    answered: "Reply if you need anything more.",
    closed: "A reply opens it again.",
  },
  empty: {
    title: "No questions yet",
    message: "Ask us anything, and our reply appears here.",
  },
  answers: {
    offline: {
      question: "What works without a signal?",
      answer:
        "Your Calendar, Khata, projects, call sheets and shot lists open offline. You can add Khata entries, write quotations and tick shots. They sync by themselves when the signal returns.",
    },
    findWork: {
      question: "How do I get more work?",
      answer:
        "Add portfolio photos and a day rate, and mark your free dates under Availability in your profile. Studios that search Free Crew see only the people who marked that day.",
    },
    freeCrew: {
      question: "How do I find crew for today?",
      answer:
        "Open Hire, switch on Free Crew and choose the date. The nearest free people come first. Open a profile and send a hire request.",
    },
    payments: {
      question: "Does money pass through Lamha?",
      answer:
        "No. You pay each other directly, and the Khata only keeps the record. Add your payment details to your profile to show them on reminders and accepted quotations.",
    },
    correction: {
      question: "How do I correct a Khata entry?",
      answer:
        "Open the client, tap the entry, and edit or delete it. The balance changes at once, and the old entry stays in the history.",
    },
    quotation: {
      question: "Does my client need the app?",
      answer:
        "No. A quotation or agreement link opens in any browser, where your client can accept or sign. Anyone who has the link can do so, so send it only to them.",
    },
    safety: {
      question: "Someone asked for my OTP or an advance",
      answer:
        "Never share a code, and don’t pay a stranger before you have seen the gear or the work. Report and block the person from the chat’s menu.",
    },
    newPhone: {
      question: "I lost or changed my phone",
      answer:
        "Sign in with the same number or e-mail address, and everything that had synced comes back. Then sign out your other devices in Settings.",
    },
  },
  errors: {},
};
