use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// Each has a switch in Settings. A muted category is still listed, and is not pushed.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum NotificationCategory {
    Jobs,
    Hire,
    Messages,
    Bookings,
    Reminders,
    Business,
    Community,
}

/// The screen that a notification opens.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum NotificationTarget {
    Job {
        id: Uuid,
    },
    /// `id` is the job's.
    Applicants {
        id: Uuid,
    },
    MyApplications,
    Booking {
        id: Uuid,
    },
    HireRequest {
        id: Uuid,
    },
    Thread {
        id: Uuid,
    },
    /// `id` is the reviewed user's.
    ProfileReviews {
        id: Uuid,
    },
    Project {
        id: Uuid,
    },
    CallSheet {
        id: Uuid,
    },
    Deliverables,
    KhataClient {
        id: Uuid,
    },
    Reminders,
    Quotation {
        id: Uuid,
    },
    Agreement {
        id: Uuid,
    },
    BookingRequest {
        id: Uuid,
    },
    Listing {
        id: Uuid,
    },
    Post {
        id: Uuid,
    },
    Verification,
    Ticket {
        id: Uuid,
    },
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: Uuid,
    pub category: NotificationCategory,
    pub kind: String,
    /// In the user's language, like `body`.
    pub title: String,
    pub body: String,
    pub target: NotificationTarget,
    pub is_read: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct UnreadNotificationCount {
    pub count: i64,
}
