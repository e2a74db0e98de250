use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{RestoreContext, Row};
use crate::{
    domain::Currency,
    error::ApiResult,
    features::{
        gear::types::{GearCategory, GearInput},
        media::types::MediaPurpose,
        notifications::NotificationTarget,
        profiles::packages::types::PackageInput,
        reminders::ReminderKind,
    },
    http::validation::validate_input,
    limits::MAX_DESCRIPTION_LENGTH,
};

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct Reminder {
    id: Uuid,
    kind: ReminderKind,
    source_id: Option<Uuid>,
    source_date: Option<NaiveDate>,
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    subject: String,
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    custom_text: Option<String>,
    target: NotificationTarget,
    fire_at: DateTime<Utc>,
    is_sent: bool,
    is_deleted: bool,
}

impl Row for Reminder {
    const COLUMNS: &'static str = "id, kind, source_id, source_date, subject, custom_text, target, fire_at, \
        is_sent, is_deleted";

    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()> {
        context.map_ids([&mut self.id]);
        context.map_ids(&mut self.source_id);
        match &mut self.target {
            NotificationTarget::Booking { id }
            | NotificationTarget::Project { id }
            | NotificationTarget::CallSheet { id }
            | NotificationTarget::KhataClient { id } => context.map_ids([id]),
            NotificationTarget::Deliverables => {}
            target => *target = NotificationTarget::Reminders,
        }
        // Otherwise everything that fell due since the backup would fire at once.
        self.is_sent |= self.fire_at <= context.now;
        Ok(())
    }
}

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct Gear {
    id: Uuid,
    category: GearCategory,
    name: String,
    serial: Option<String>,
    purchase_date: Option<NaiveDate>,
    value: i64,
    currency: Currency,
    photo_id: Option<Uuid>,
    created_at: DateTime<Utc>,
}

impl Row for Gear {
    const COLUMNS: &'static str = "id, category, name, serial, purchase_date, value, currency, photo_id, \
        created_at";

    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()> {
        context.map_ids([&mut self.id]);
        self.photo_id = context.find_media_id(self.photo_id, MediaPurpose::Gear);
        validate_input(&GearInput {
            category: self.category,
            purchase_date: self.purchase_date,
            value: self.value,
            photo_id: self.photo_id,
            name: self.name.clone(),
            serial: self.serial.clone(),
        })
    }
}

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct Package {
    id: Uuid,
    title: String,
    price: i64,
    currency: Currency,
    items: Vec<String>,
    created_at: DateTime<Utc>,
}

impl Row for Package {
    const COLUMNS: &'static str = "id, title, price, currency, items, created_at";

    fn prepare(&mut self, context: &RestoreContext) -> ApiResult<()> {
        context.map_ids([&mut self.id]);
        validate_input(&PackageInput {
            price: self.price,
            title: self.title.clone(),
            items: self.items.clone(),
        })
    }
}
