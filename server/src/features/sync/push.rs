use std::collections::HashSet;

use super::{
    Effect, Operation,
    entities::apply_operation,
    queries,
    types::{OperationResult, Outcome, Rejection},
};
use crate::{
    error::ApiResult, http::AuthenticatedUser, state::AppState, write_transaction::WriteTransaction,
};

pub async fn push_operations(
    state: &AppState,
    user: &AuthenticatedUser,
    operations: Vec<Operation>,
) -> ApiResult<Vec<OperationResult>> {
    let mut results = Vec::with_capacity(operations.len());
    let mut rejected_ids = HashSet::new();
    let mut skipped_ids = HashSet::new();
    for mut operation in operations {
        let is_blocked = skipped_ids.contains(&operation.record_id)
            || operation
                .depends_on
                .iter()
                .any(|id| rejected_ids.contains(id) || skipped_ids.contains(id));
        if is_blocked {
            skipped_ids.insert(operation.record_id);
            continue;
        }
        operation.updated_at = operation.updated_at.min(state.now());
        let outcome = push_operation(state, user, &operation).await?;
        if matches!(outcome, Outcome::Rejected { .. }) {
            rejected_ids.insert(operation.record_id);
        }
        results.push(OperationResult {
            id: operation.id,
            outcome,
        });
    }
    Ok(results)
}

/// Applies `operation` at most once, in its own transaction.
async fn push_operation(
    state: &AppState,
    user: &AuthenticatedUser,
    operation: &Operation,
) -> ApiResult<Outcome> {
    let mut transaction = WriteTransaction::begin(state).await?;
    // The insert waits for a concurrent request that carries the same operation.
    if !queries::insert_outcome(&mut transaction, user.id, operation.id, &Outcome::Applied).await? {
        return Ok(queries::get_outcome(&mut transaction, user.id, operation.id).await?);
    }

    let outcome = match apply_operation(&mut transaction, user, operation).await {
        Ok(Effect::Applied) => Outcome::Applied,
        Ok(Effect::Superseded) => {
            queries::update_outcome(&mut transaction, user.id, operation.id, &Outcome::Superseded).await?;
            Outcome::Superseded
        }
        Err(error) if error.get_status().is_client_error() => {
            drop(transaction);
            let body = error.into_body();
            let rejection = Rejection {
                code: body.code.to_owned(),
                fields: body.fields,
            };
            let mut connection = state.pool.acquire().await?;
            queries::insert_outcome(
                &mut connection,
                user.id,
                operation.id,
                &Outcome::Rejected { rejection },
            )
            .await?;
            return Ok(queries::get_outcome(&mut connection, user.id, operation.id).await?);
        }
        Err(error) => return Err(error),
    };
    transaction.commit().await?;
    Ok(outcome)
}
