use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// What an image is for, which decides who can read it.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum MediaPurpose {
    Logo,
    Portfolio,
    Listing,
    Post,
    Chat,
    Signature,
    Gear,
    Verification,
}

impl MediaPurpose {
    pub const fn is_public(self) -> bool {
        matches!(self, Self::Logo | Self::Portfolio | Self::Listing | Self::Post)
    }
}

#[derive(Clone, Copy, Debug)]
pub enum ImageSize {
    Full,
    Thumbnail,
}

/// The multipart body of an upload.
#[derive(ToSchema)]
pub struct MediaUpload {
    pub purpose: MediaPurpose,
    #[schema(value_type = String, format = Binary)]
    pub file: Vec<u8>,
}

#[derive(Serialize, ToSchema)]
pub struct UploadedMedia {
    pub id: Uuid,
    pub url: String,
    pub width: u32,
    pub height: u32,
}
