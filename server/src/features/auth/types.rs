use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    domain::{Country, Language},
    features::profiles::types::Account,
};

/// A code works only for the purpose that it was issued for.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum CodePurpose {
    SignIn,
    AddContact,
    ClientSignIn,
    StaffSignIn,
    DeleteAccount,
}

impl CodePurpose {
    pub const fn as_str(self) -> &'static str {
        match self {
            Self::SignIn => "sign_in",
            Self::AddContact => "add_contact",
            Self::ClientSignIn => "client_sign_in",
            Self::StaffSignIn => "staff_sign_in",
            Self::DeleteAccount => "delete_account",
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInMethods {
    pub is_sms_available: bool,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct CodeRequest {
    /// A phone number or an e-mail address.
    pub identifier: String,
    /// Applies to a phone number without a country code.
    pub country: Option<Country>,
    pub language: Option<Language>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CodeReceipt {
    /// The normalised identifier, to send back with the code.
    pub identifier: String,
    pub resend_after_seconds: i64,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct CodeVerification {
    pub identifier: String,
    pub code: String,
    /// Saved as the account's language.
    pub language: Option<Language>,
}

#[derive(Serialize, ToSchema)]
pub struct SignInResult {
    pub token: String,
    pub user: Account,
}
