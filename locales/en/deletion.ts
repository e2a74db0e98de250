export const deletion = {
  warning: "This cannot be undone.",
  erased: {
    heading: "What is deleted",
    text: "Your profile, contact details, photos, jobs, listings and posts, and your Khata, projects, quotations and agreements. Your links stop working. Upcoming bookings are cancelled, and the other side is told.",
  },
  retained: {
    heading: "What remains",
    text: "Your messages and reviews, without your name. Other people keep their own Khata, documents and past bookings. For 90 days, clients can open what they accepted or signed, and our staff can see copies of reported content.",
  },
  confirm: "Delete my account forever",
  deleted: "Your account is deleted",
  backup: "Save a backup first",
  enterCode: "Enter the code to confirm",
  sendTo: "Send the code to",
  errors: {},
};
