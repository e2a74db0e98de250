import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import type { NotificationTarget } from "@/api/notifications";

/** Returns a function that opens the screen of a notification's target. */
export function useOpenNotificationTarget(): (target: NotificationTarget) => void {
  const { navigate } = useNavigation();

  return useCallback(
    (target) => {
      switch (target.type) {
        case "job":
          return navigate("Job", { jobId: target.id });
        case "applicants":
          return navigate("Applicants", { jobId: target.id });
        case "myApplications":
          return navigate("MyApplications");
        case "booking":
          return navigate("Booking", { bookingId: target.id });
        case "hireRequest":
          return navigate("HireRequest", { hireRequestId: target.id });
        case "thread":
          return navigate("Thread", { threadId: target.id });
        case "profileReviews":
          return navigate("PublicProfile", { section: "reviews", userId: target.id });
        case "project":
          return navigate("Project", { projectId: target.id });
        case "callSheet":
          return navigate("CallSheet", { eventId: target.id });
        case "deliverables":
          return navigate("Deliverables");
        case "khataClient":
          return navigate("KhataClient", { clientId: target.id });
        case "reminders":
          return navigate("Reminders");
        case "quotation":
          return navigate("Quotation", { quotationId: target.id });
        case "agreement":
          return navigate("Agreement", { agreementId: target.id });
        case "bookingRequest":
          return navigate("BookingRequest", { clientBookingId: target.id });
        case "listing":
          return navigate("Listing", { listingId: target.id });
        case "post":
          return navigate("Post", { postId: target.id });
        case "verification":
          return navigate("Verification");
        case "ticket":
          return navigate("Ticket", { ticketId: target.id });
        default:
          // A newer server may send a target that this version has no screen for.
          target satisfies never;
      }
    },
    [navigate],
  );
}
