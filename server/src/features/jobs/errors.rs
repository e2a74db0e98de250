use crate::error::Refusal;

pub const JOB_CANCELLED: Refusal = Refusal::conflict("job_cancelled", "the job is cancelled");
pub const JOB_ENDED: Refusal = Refusal::conflict("job_ended", "the job has no future event");
pub const JOB_NOT_OPEN: Refusal = Refusal::conflict("job_not_open", "the job takes no applications");
pub const JOB_TERMS_FIXED: Refusal = Refusal::conflict(
    "job_terms_fixed",
    "the pay, the city and the set of events cannot change while crew are booked",
);
pub const HEADCOUNT_BELOW_BOOKED: Refusal = Refusal::conflict(
    "headcount_below_booked",
    "a role's headcount is below its number of accepted applications",
)
.on_field("roles");
pub const ROLE_FILLED: Refusal = Refusal::conflict("role_filled", "the job has no opening for this role");
pub const ALREADY_APPLIED: Refusal = Refusal::conflict("already_applied", "the user has applied to this job");
pub const APPLICATION_NOT_PENDING: Refusal = Refusal::conflict(
    "application_not_pending",
    "the application is accepted, rejected or withdrawn",
);
