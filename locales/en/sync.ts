export const sync = {
  status: { pending: "Waiting to sync", rejected: "Needs attention" },
  download: {
    title: "Getting your records",
    message: "This happens once. After that they open without a signal.",
    paused: "It will carry on when you’re back online.",
  },
  issues: {
    title: "Needs attention",
    notice_one: "{{count}} change couldn’t be saved to your account.",
    notice_other: "{{count}} changes couldn’t be saved to your account.",
    review: "Review",
    introduction: "These changes are only on this phone. Fix each one, or discard it.",
    emptyTitle: "Nothing needs attention",
    emptyMessage: "A change that can’t be saved to your account will wait for you here.",
    open: "Open",
    sendAgain: "Send again",
    discard: "Discard",
    discardTitle: "Discard this change?",
    discardMessage: "It will be removed from this phone. This can’t be undone.",
    entities: {
      client: "Client",
      ledgerEntry: "Khata entry",
      quotation: "Quotation",
      checklistItem: "Checklist tick",
    },
    deletion: "Deletion",
    correction: "Correction",
  },
  signOut: {
    title_one: "{{count}} change hasn’t synced",
    title_other: "{{count}} changes haven’t synced",
    message:
      "Signing out erases what is only on this phone. To keep it, connect to the internet and let it sync first.",
    confirm: "Sign out anyway",
  },
  errors: {
    sync_epoch_changed:
      "A backup was restored before this change synced. Send it again if you still need it.",
  },
};
