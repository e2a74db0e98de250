export const chat = {
  search: "Search chats",
  noThreadsTitle: "No chats yet",
  noThreadsMessage: "Tap Message on a profile, a job or a listing to start one.",
  findCrew: "Find crew",
  noMessagesTitle: "Say hello",
  noMessagesMessage: "Agree the date, venue and fee here. Never share an OTP with anyone.",
  messagePlaceholder: "Message",
  send: "Send",
  sendPhoto: "Send a photo",
  photo: "Photo",
  photoRemoved: "This photo was removed",
  tapToRetry: "Not sent. Tap to try again",
  copyOrShare: "Copy or share",
  loadEarlier: "Load earlier messages",
  jumpToNewest: "Go to the newest message",
  payPerEvent: "{{amount}} per event",
  youBlocked: "You blocked this account.",
  safetyAlert: "Safety alert",
  peerRoles: {
    freelancer: "Freelancer",
    studio: "Studio",
  },
  statuses: {
    pending: "Sending",
    failed: "Not sent",
    sent: "Sent",
    read: "Read",
  },
  safety: {
    advance_payment: {
      title: "Be careful with advances",
      message: "Pay only someone you know, or after you see the gear. A real job never charges a fee.",
    },
    code_request: {
      title: "Never share a code",
      message: "Anyone with your OTP can take over your account.",
    },
  },
  errors: {
    thread_closed: "You can’t send messages in this chat.",
  },
};
