export const verification = {
  title: "Verification",
  summary: {
    status: "Checked by the Lamha team",
    title: "Show people it’s really you",
    detail: "A badge appears beside your name everywhere in Lamha.",
  },
  statuses: {
    none: "Not started",
    pending: "In review",
    verified: "Verified",
    rejected: "Not approved",
  },
  identity: {
    title: "Identity",
    benefit: "Tells studios, crew and buyers that we have seen your ID.",
    start: "Verify my identity",
    documents: {
      PK: "Add both sides of your CNIC, or the photo page of your passport.",
      IN: "Add your driving licence, voter ID, PAN card, passport or masked Aadhaar.",
      other: "Add your passport, driving licence or national ID card.",
    },
  },
  studio: {
    title: "Verified Studio",
    benefit: "Tells crew and clients that your studio or shop is a real business.",
    start: "Verify my studio",
    documents: {
      PK: "Add your NTN certificate, rent agreement or a utility bill, and a photo of your signboard.",
      IN: "Add your GST, Udyam or shop registration certificate, and a photo of your signboard.",
      other: "Add your business registration or licence, and a photo of your signboard.",
    },
  },
  inReview: "We have your documents. You’ll get a notification when they have been checked.",
  renameReview: "You changed your name, so the badge is hidden until we have checked the new one.",
  reasons: {
    unreadable: "We couldn’t read the photo. Take it again in good light.",
    name_mismatch: "The name on the document doesn’t match your profile.",
    wrong_document: "We can’t accept this kind of document.",
    expired: "The document has expired. Send a current one.",
    revoked: "The Lamha team removed this badge. Write to support to ask why.",
  },
  resubmit: "Send new documents",
  photos: "Photos of your documents",
  photosHint: "Up to 4. Keep all four corners in the picture.",
  privacy: "Only the Lamha team sees these. They are deleted 30 days after the decision.",
  send: "Send for review",
  sent: "Sent for review",
  errors: {
    already_verified: "You already have this badge.",
  },
};
