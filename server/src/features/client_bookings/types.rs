use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    domain::{Currency, Language},
    features::{
        bookings::{BookingStatus, Event},
        quotations::types::QuotationStatus,
    },
    limits::{MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum BookingRequestStatus {
    New,
    Accepted,
    Declined,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingRequest {
    pub id: Uuid,
    #[serde(skip)]
    pub client_user_id: Uuid,
    pub client_name: String,
    /// Confirmed by a code, like `email`. At least one of the two is set.
    pub phone: Option<String>,
    pub email: Option<String>,
    pub language: Language,
    /// The booking's event once there is one, because the owner can move it.
    pub event: Event,
    pub package_title: String,
    pub message: String,
    pub status: BookingRequestStatus,
    pub reply: String,
    pub booking_id: Option<Uuid>,
    pub booking_status: Option<BookingStatus>,
    /// Whether the client has reviewed the booking.
    pub is_reviewed: bool,
    /// The owner's Khata client, set on acceptance.
    pub client_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct BookingRequestInput {
    /// Made with the form, so a second submission creates nothing.
    pub id: Uuid,
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub name: String,
    pub language: Language,
    #[garde(dive)]
    pub event: Event,
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    pub package: String,
    #[garde(length(chars, max = MAX_MESSAGE_LENGTH))]
    pub message: String,
}

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct BookingRequestFilter {
    pub status: Option<BookingRequestStatus>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct NewBookingRequestCount {
    /// Unanswered requests whose date has not passed.
    pub count: i64,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct BookingRequestAcceptance {
    pub save_anyway: bool,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
pub struct BookingRequestRefusal {
    /// Shown to the client. Can be empty.
    #[garde(length(chars, max = MAX_MESSAGE_LENGTH))]
    pub reply: String,
}

/// A quotation with a link, as the client's own page lists it.
#[derive(Debug)]
pub struct ClientQuotation {
    pub token: String,
    pub number: i32,
    pub title: String,
    pub total: i64,
    pub currency: Currency,
    pub status: QuotationStatus,
    pub valid_until: NaiveDate,
}

/// An agreement with a link, as the client's own page lists it.
#[derive(Debug)]
pub struct ClientAgreement {
    pub token: String,
    pub title: String,
    pub is_signed: bool,
}
