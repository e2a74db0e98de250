pub use super::{
    queries::{list_deliverable_ids, load_deliverables},
    types::DeliverableRecord,
};
