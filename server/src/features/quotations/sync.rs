use super::editing;
pub use super::{
    queries::read::{list_quotation_ids, load_quotations},
    types::{QuotationPayload, QuotationRecord},
};
use crate::{
    error::ApiResult,
    features::sync::{Effect, Operation, OperationKind},
    http::AuthenticatedUser,
    write_transaction::WriteTransaction,
};

pub async fn apply_quotation_operation(
    transaction: &mut WriteTransaction,
    user: &AuthenticatedUser,
    operation: &Operation,
) -> ApiResult<Effect> {
    match operation.op {
        OperationKind::Upsert => editing::save_quotation(transaction, user, operation).await,
        OperationKind::Delete => editing::delete_quotation(transaction, user.id, operation).await,
    }
}
