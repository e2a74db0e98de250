pub use super::{
    queries::{list_reminder_ids, load_reminders},
    types::ReminderRecord,
};
